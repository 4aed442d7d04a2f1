// An engine keeps a string at two bytes a character if it has even one emoji or dash, as most descriptions do.
// `escape` makes ASCII of it, at one. Folded text has no capitals, so one can stand for the space.
const narrow = (folded) => escape(folded.replace(/ /g, 'S'));

function startsInsideEscape(text, place) {
  for (let back = 1; back <= 5; back++) {
    if (text[place - back] === '%') return back < (text[place - back + 1] === 'u' ? 6 : 3);
  }
  return false;
}

// Folded text in whichever form takes less memory.
export function pack(folded) {
  const text = narrow(folded);
  return text.length < 2 * folded.length ? { text, isNarrow: true } : { text: folded, isNarrow: false };
}

// Gives a test of whether packed text holds the folded phrase.
export function finderOf(needle) {
  const narrowed = narrow(needle);
  return ({ text, isNarrow }) => {
    if (!isNarrow) return text.includes(needle);
    let place = text.indexOf(narrowed);
    while (place >= 0 && startsInsideEscape(text, place)) place = text.indexOf(narrowed, place + 1);
    return place >= 0;
  };
}

export const bytesOf = ({ text, isNarrow }) => (isNarrow ? text.length : 2 * text.length);
