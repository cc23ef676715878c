import { getItem } from './collections';

/** What a decoder puts in place of bytes that are not valid in its encoding. */
export const REPLACEMENT_CHARACTER = '\ufffd';

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "1 fault" or "3 faults". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "A, B and C". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${getItem(items, -1)}`;
}

/** Prefixes "a" or "an". A leading "u" takes "a", as in "a unison". */
export function addArticle(noun: string): string {
  return `${/^[aeio]/i.test(noun) ? 'an' : 'a'} ${noun}`;
}

/** Replaces control characters, lone surrogates and non-characters, which XML cannot hold. */
export function replaceUnprintable(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ' ');
}
