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

// FNV-1a. Stored shard names depend on it.
export function hashOf(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

const encoder = new TextEncoder();
let bytes = new Uint8Array(0);
let words;

// A hash for long text, taken four bytes at a step.
export function fingerprintOf(text) {
  if (bytes.length < 4 * (text.length + 1)) {
    words = new Int32Array(text.length + 1);
    bytes = new Uint8Array(words.buffer);
  }
  const { written } = encoder.encodeInto(text, bytes);
  bytes.fill(0, written, written + 3);
  let hash = written;
  for (let index = 0; 4 * index < written; index++) {
    hash = Math.imul(hash ^ words[index], 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}

// JSON that is safe inside a script element.
export const scriptJson = (value) =>
  JSON.stringify(value).replace(
    /[<\u2028\u2029]/g,
    (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
