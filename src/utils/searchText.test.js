import * as fc from 'fast-check';
import { bytesOf, finderOf, pack } from './searchText';
import { fold } from './text';

// The digits and letters are those that the packed form is made of.
const text = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...'0124uac5sSnN %,\n—é字🙂ж'), minLength, maxLength });

test('packed text holds a phrase exactly when the text does', () => {
  fc.assert(
    fc.property(fc.array(text(0, 12)), text(1, 3).map(fold), fc.boolean(), (texts, needle, isLatin) => {
      const entries = [...texts, isLatin ? 'x'.repeat(1000) : ''].map((words, index) => [index, words]);
      expect(finderOf(needle)(pack(entries))).toEqual(
        entries.filter(([, words]) => fold(words).includes(needle)).map(([id]) => id),
      );
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('Latin text with an emoji takes about a byte a character, and no text takes more than two', () => {
  const latin = `🙂 ${'a quiet walk by the river '.repeat(40)}`;
  expect(bytesOf(pack([['id', latin]]))).toBe(latin.length + 10);
  expect(bytesOf(pack([['id', '字'.repeat(500)]]))).toBe(1000);
});
