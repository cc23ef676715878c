import { z } from 'zod';

import { DEFAULT_SETTINGS, INSTRUMENTS, MAX_TEMPO, MIN_TEMPO } from '../../config/settings';
import { SETTINGS_STORAGE_KEY } from '../../config/storage';
import type { KeyValueStorage } from '../services';

const settingsSchema = z.object({
  tempo: z.int().min(MIN_TEMPO).max(MAX_TEMPO).catch(DEFAULT_SETTINGS.tempo),
  sound: z.enum(['strings', 'pure']).catch(DEFAULT_SETTINGS.sound),
  cantusInstrument: z.enum(INSTRUMENTS).catch(DEFAULT_SETTINGS.cantusInstrument),
  lineInstrument: z.enum(INSTRUMENTS).catch(DEFAULT_SETTINGS.lineInstrument),
  plays: z.enum(['both', 'cantus', 'line']).catch(DEFAULT_SETTINGS.plays),
  emphasize: z.enum(['none', 'cantus', 'line']).catch(DEFAULT_SETTINGS.emphasize),
  showLater: z.boolean().catch(DEFAULT_SETTINGS.showLater),
  showFigures: z.boolean().catch(DEFAULT_SETTINGS.showFigures),
  soundOnWrite: z.boolean().catch(DEFAULT_SETTINGS.soundOnWrite),
  /** The Library's banner leaves out files whose `setAsideAt` is not after this time. */
  quarantineDismissedAt: z.string().catch(DEFAULT_SETTINGS.quarantineDismissedAt),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type Instrument = Settings['lineInstrument'];

/** Each missing or invalid value takes its own default, and unreadable storage gives them all. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem(SETTINGS_STORAGE_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
