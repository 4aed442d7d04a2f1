import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

const NON_ASCII = /[^\0-\x7f]+/g;
const foldRun = (run) =>
  deburr(run.normalize('NFD'))
    .normalize('NFC')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');

// In Latin text most runs are one accent or dash, and the same few.
const foldCharacter = memoize(foldRun);

// For search: no case, no accents, and the straight quotes that a phone's keyboard may not type.
export const fold = (text) =>
  text.toLowerCase().replace(NON_ASCII, (run) => (run.length > 1 ? foldRun(run) : foldCharacter(run)));

export const lengthOf = (text) => [...text].length;

export const clip = (text, max) => (text.length <= max ? text : [...text].slice(0, max).join(''));

const LONE_SURROGATE = /^[\ud800-\udfff]$/;

// One line that any file can hold: no control characters, no half of a character.
export const cleanLine = (text) =>
  [...text]
    .filter((character) => !LONE_SURROGATE.test(character))
    .join('')
    .replace(/[\s\0-\x1f\x7f\ufffe\uffff]+/g, ' ')
    .trim();

export const cleanName = (text, max) => clip(cleanLine(text), max).trim();

export const initialOf = (name) => ([...name][0] ?? '').toUpperCase();

export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

// FNV-1a. The names of stored shards depend on it, so it must never change.
export function hashOf(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

// JSON that is safe inside a script element.
export const scriptJson = (value) =>
  JSON.stringify(value).replace(
    /[<\u2028\u2029]/g,
    (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const foldedTitles = new WeakMap();
export const foldedTitleOf = (video) =>
  foldedTitles.get(video) ?? foldedTitles.set(video, fold(video.title)).get(video);

export const searchWordsOf = (query) => [...new Set(fold(query).split(/\s+/).filter(Boolean))];
