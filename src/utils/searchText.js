import sumBy from 'lodash/sumBy';
import { fold } from './text';

// Folded text has no capitals, and this one is in no escape.
const BETWEEN = 'N';

// An engine keeps a string at two bytes a character if it has even one emoji or dash, as most descriptions do.
// With those escaped it can keep it at one, and does so once the string has been parsed anew.
const narrow = (folded) => folded.replace(/[^\0-$&-\x7f]+/g, escape);
const parsedAnew = (text) => JSON.parse(JSON.stringify(text));

function startsInsideEscape(text, place) {
  for (let back = 1; back <= 5; back++) {
    if (text[place - back] === '%') return back < (text[place - back + 1] === 'u' ? 6 : 3);
  }
  return false;
}

// Folds [id, text] pairs into one string, in whichever form takes less memory.
export function pack(entries) {
  const wide = entries.map(([, text]) => fold(text));
  const narrowed = wide.map(narrow);
  const isNarrow = sumBy(narrowed, 'length') < 2 * sumBy(wide, 'length');
  const texts = isNarrow ? narrowed : wide;
  let end = 0;
  return {
    ids: entries.map(([id]) => id),
    ends: texts.map((text) => (end += text.length + BETWEEN.length)),
    text: parsedAnew(texts.join(BETWEEN)),
    isNarrow,
  };
}

export const bytesOf = ({ text, isNarrow }) => (isNarrow ? text.length : 2 * text.length);

// One entry of packed text, packed alone.
export function entryOf({ ids, ends, text, isNarrow }, id) {
  const entry = ids.indexOf(id);
  const own = entry < 0 ? '' : text.slice(ends[entry - 1] ?? 0, ends[entry]);
  return { ids: [id], ends: [own.length], text: own, isNarrow };
}

export const needleOf = (query) => fold(query.trim());

// Gives a function that lists the ids whose packed text holds a folded phrase.
export function finderOf(needle) {
  const narrowed = narrow(needle);
  return ({ ids, ends, text, isNarrow }) => {
    const phrase = isNarrow ? narrowed : needle;
    const found = [];
    let entry = 0;
    let place = phrase ? text.indexOf(phrase) : -1;
    while (place >= 0) {
      const isMatch = !isNarrow || !startsInsideEscape(text, place);
      while (ends[entry] <= place) entry++;
      if (isMatch) found.push(ids[entry]);
      place = text.indexOf(phrase, isMatch ? ends[entry] : place + 1);
    }
    return found;
  };
}
