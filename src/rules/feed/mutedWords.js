import { fold, foldedTitleOf } from '../../utils/text';

// Thai, Lao, Tibetan, Myanmar, Khmer, kana and Chinese characters, which are written without spaces.
const UNSPACED =
  /[\u0e00-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{3134f}]/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|[\p{S}\p{M}#]/gu;

// Each character of a script with no spaces is a word of its own, and so is each symbol. Punctuation is none.
const wordsOf = (folded) =>
  folded
    .replace(UNSPACED, ' $& ')
    .replace(/\ufe0f/g, '')
    .match(WORD) ?? [];

// The form in which two phrases are the same. Empty for one with no word in it.
export const mutedKeyOf = (phrase) => wordsOf(fold(phrase)).join(' ');

// Splitting a title into words is the slow part, so the plain cases are settled first.
function hasPhrase(title, { words, whole }) {
  for (const word of words) if (!title.includes(word)) return false;
  return ` ${title} `.includes(whole) || ` ${wordsOf(title).join(' ')} `.includes(whole);
}

// Gives a test of whether a video's title has any of the phrases, as whole words, or null if there are none.
export function mutedTestFor(phrases) {
  const keys = phrases
    .map(mutedKeyOf)
    .filter(Boolean)
    .map((key) => ({ words: key.split(' '), whole: ` ${key} ` }));
  if (!keys.length) return null;
  return (video) => {
    const title = foldedTitleOf(video);
    return keys.some((key) => hasPhrase(title, key));
  };
}
