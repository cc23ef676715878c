import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parseXml, XmlElement, XmlError } from '@rgrove/parse-xml';
import { Unzip, UnzipInflate } from 'fflate';

import { MAX_IMPORT_FILE_BYTES } from '../../../config/limits';
import { sumBy } from '../../collections';
import { assertFileSize, InputError } from '../../InputError';

const CONTAINER_PATH = 'META-INF/container.xml';

/** Deflate expands a chunk at most a thousandfold, so the size limit is noticed within 4 MB. */
const ZIP_CHUNK_BYTES = 4096;

export function listChildren(parent: XmlElement | undefined, name?: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement =>
      child instanceof XmlElement && (name === undefined || child.name === name),
  );
}

/** Follows `names` down from `parent`, taking the first child of each name. */
export function findChild(
  parent: XmlElement | undefined,
  ...names: string[]
): XmlElement | undefined {
  return names.reduce((element, name) => listChildren(element, name)[0], parent);
}

export function findText(parent: XmlElement | undefined, ...names: string[]): string | undefined {
  return findChild(parent, ...names)?.text.trim();
}

function parseRoot(bytes: Uint8Array): XmlElement | undefined {
  const text = legacyHookDecode(bytes).trim();
  if (text === '') throw new InputError('The file is empty.');
  if (!text.startsWith('<')) return undefined;
  try {
    return parseXml(text, { ignoreUndefinedEntities: true }).root ?? undefined;
  } catch (error) {
    const location = error instanceof XmlError ? ` at line ${error.line}` : '';
    throw new InputError(`The file is cut short or damaged: its XML breaks off${location}.`);
  }
}

function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Streams the entry, because the size that an archive declares cannot be trusted. */
function extractEntry(archive: Uint8Array, entryPath: string | undefined): Uint8Array | undefined {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    if (entry.name !== entryPath) return;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
      byteCount += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += ZIP_CHUNK_BYTES) {
    const end = start + ZIP_CHUNK_BYTES;
    try {
      unzip.push(archive.subarray(start, end), end >= archive.length);
    } catch {
      throw new InputError('The compressed file is cut short or damaged.');
    }
    assertFileSize(byteCount, MAX_IMPORT_FILE_BYTES);
  }
  return chunks.length > 0 ? joinChunks(chunks) : undefined;
}

function parseArchive(archive: Uint8Array): XmlElement | undefined {
  const container = extractEntry(archive, CONTAINER_PATH);
  const scorePath =
    container && findChild(parseRoot(container), 'rootfiles', 'rootfile')?.attributes['full-path'];
  const scoreBytes = extractEntry(archive, scorePath);
  return scoreBytes && parseRoot(scoreBytes);
}

/** Returns the `score-partwise` element of a plain or compressed MusicXML file. */
export function readDocument(bytes: Uint8Array): XmlElement {
  assertFileSize(bytes.length, MAX_IMPORT_FILE_BYTES);
  const isArchive = String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
  const root = isArchive ? parseArchive(bytes) : parseRoot(bytes);
  if (root?.name === 'score-timewise') {
    throw new InputError('The file is timewise MusicXML. Save it as ordinary, partwise MusicXML.');
  }
  if (root?.name !== 'score-partwise') {
    throw new InputError(
      'The file is not MusicXML. In your notation program, export the score as MusicXML.',
    );
  }
  return root;
}
