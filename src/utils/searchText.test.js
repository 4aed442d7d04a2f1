import * as fc from 'fast-check';
import { bytesOf, finderOf, pack } from './searchText';
import { fold } from './text';

// The digits and letters are those that the other characters' escapes are made of.
const text = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'0124uac5sS %,\n—字🙂ж'), minLength: 1, maxLength }).map(fold);

test('packed text holds a phrase exactly when the text does', () => {
  fc.assert(
    fc.property(text(12), text(3), fc.boolean(), (words, needle, isLatin) => {
      const whole = words + (isLatin ? 'x'.repeat(100) : '');
      expect(finderOf(needle)(pack(whole))).toBe(whole.includes(needle));
    }),
    { seed: 5, numRuns: 3000 },
  );
});

test('Latin text with an emoji takes about a byte a character, and no text takes more than two', () => {
  const latin = `🙂 ${'a quiet walk by the river '.repeat(40)}`;
  expect(bytesOf(pack(latin))).toBe(latin.length + 10);
  expect(bytesOf(pack('字'.repeat(500)))).toBe(1000);
});
