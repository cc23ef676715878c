export const INSTRUMENTS = ['violin', 'viola', 'cello', 'clarinet', 'horn'] as const;

/** Half notes a minute. */
export const MIN_TEMPO = 40;
export const MAX_TEMPO = 160;

export const DEFAULT_SETTINGS = {
  tempo: 72,
  sound: 'strings',
  cantusInstrument: 'cello',
  lineInstrument: 'violin',
  plays: 'both',
  emphasize: 'none',
  showLater: true,
  showFigures: true,
  soundOnWrite: true,
  quarantineDismissedAt: '',
} as const;
