import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Exercise } from '../exercise/model';
import { createBaseName } from '../fileName';
import { checkExercise } from '../rules/checkExercise';
import { filterFindings } from '../rules/finding';
import type { FontLoader, ShareSheet } from '../services';
import type { Settings } from '../storage/settings';
import { exportMuseScore } from './export/exportMuseScore';
import { exportMusicXml } from './export/exportMusicXml';

/** Each format is named by its file extension. */
export type ExportFormat = 'pdf' | 'musicxml' | 'mscx';

export interface ExportRequest {
  readonly format: ExportFormat;
  readonly settings: Settings;
  /** Applies to PDF only. */
  readonly includesFindings: boolean;
}

const MIME_TYPES: Readonly<Record<ExportFormat, string>> = {
  pdf: 'application/pdf',
  musicxml: 'application/vnd.recordare.musicxml+xml',
  mscx: 'application/x-musescore+xml',
};

export class Exporter {
  constructor(
    private readonly shareSheet: ShareSheet,
    private readonly loadFontBytes: FontLoader,
  ) {}

  /** Builds the file, opens the share sheet and resolves to the file's path. */
  async exportExercise(exercise: Exercise, request: ExportRequest): Promise<string> {
    const bytes = await this.createBytes(exercise, request);
    return this.shareSheet.shareFile({
      name: `${createBaseName(exercise.title)}.${request.format}`,
      mimeType: MIME_TYPES[request.format],
      bytes,
    });
  }

  private async createBytes(
    exercise: Exercise,
    { format, settings, includesFindings }: ExportRequest,
  ): Promise<Uint8Array> {
    if (format === 'musicxml') return utf8fromStringLoose(exportMusicXml(exercise, settings.tempo));
    if (format === 'mscx') return utf8fromStringLoose(exportMuseScore(exercise, settings.tempo));
    // The PDF libraries are large, so they load on first use.
    const { exportPdf } = await import('./pdf/exportPdf');
    const findings = includesFindings
      ? filterFindings(checkExercise(exercise), settings.showLater)
      : undefined;
    return exportPdf(exercise, this.loadFontBytes, { findings, showFigures: settings.showFigures });
  }
}
