// Extracts the outlines and metrics that the engraver needs into src/core/engraving/glyphs.json.
// All values are in staff spaces, with y pointing down.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { create as createFont, type Font } from '@cantoo/fontkit';
import metadata from '@vexflow-fonts/bravura/metadata.json';

const OUTPUT_PATH = 'src/core/engraving/glyphs.json';

/** SMuFL fixes one em at four staff spaces. */
const MUSIC_EM_SIZE = 4;
const DIGIT_EM_SIZE = 1.05;

const CODE_POINTS = {
  gClef: 0xe050,
  gClef8vb: 0xe052,
  fClef: 0xe062,
  timeSigCutCommon: 0xe08b,
  noteheadWhole: 0xe0a2,
  noteheadHalf: 0xe0a3,
  noteheadBlack: 0xe0a4,
  noteHalfUp: 0xe1d3,
  noteQuarterUp: 0xe1d5,
  note8thUp: 0xe1d7,
  flag8thUp: 0xe240,
  flag8thDown: 0xe241,
  accidentalFlat: 0xe260,
  accidentalNatural: 0xe261,
  accidentalSharp: 0xe262,
  restWhole: 0xe4e3,
  restHalf: 0xe4e4,
  restQuarter: 0xe4e5,
  rest8th: 0xe4e6,
};

function openFont(packagePath: string): Font {
  return createFont(readFileSync(path.join('node_modules', packagePath))) as Font;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 1000) / 1000;
}

const SVG_COMMANDS = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

function extractGlyph(font: Font, codePoint: number, emSize: number) {
  const scale = emSize / font.unitsPerEm;
  const glyph = font.glyphForCodePoint(codePoint);
  assert(glyph, `font has no glyph for codePoint ${codePoint}`);
  const outline = glyph.path.scale(scale, -scale);
  return {
    path: outline.commands
      .map(({ command, args }) => SVG_COMMANDS[command] + args.map(roundCoordinate).join(' '))
      .join(''),
    width: roundCoordinate(glyph.advanceWidth * scale),
    top: roundCoordinate(outline.bbox.minY),
    bottom: roundCoordinate(outline.bbox.maxY),
  };
}

function extractDigits(font: Font) {
  return [...'0123456789'].map((digit) => extractGlyph(font, digit.charCodeAt(0), DIGIT_EM_SIZE));
}

const bravura = openFont('@vexflow-fonts/bravura/bravura.otf');
const defaults = metadata.engravingDefaults;
const output = {
  metrics: {
    staffLineThickness: defaults.staffLineThickness,
    stemThickness: defaults.stemThickness,
    stemAnchorDistance: metadata.glyphsWithAnchors.noteheadBlack.stemUpSE[1],
    beamThickness: defaults.beamThickness,
    ledgerLineThickness: defaults.legerLineThickness,
    ledgerLineExtension: defaults.legerLineExtension,
    thinBarlineThickness: defaults.thinBarlineThickness,
    thickBarlineThickness: defaults.thickBarlineThickness,
    barlineSeparation: defaults.barlineSeparation,
    tieEndpointThickness: defaults.tieEndpointThickness,
    tieMidpointThickness: defaults.tieMidpointThickness,
  },
  music: Object.fromEntries(
    Object.entries(CODE_POINTS).map(([name, codePoint]) => [
      name,
      extractGlyph(bravura, codePoint, MUSIC_EM_SIZE),
    ]),
  ),
  figureDigits: extractDigits(openFont('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf')),
  barNumberDigits: extractDigits(
    openFont(
      '@expo-google-fonts/source-serif-4/400Regular_Italic/SourceSerif4_400Regular_Italic.ttf',
    ),
  ),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);
