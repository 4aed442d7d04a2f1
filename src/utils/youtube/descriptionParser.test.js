import { buildPlayerPage } from '../player/playerPage';
import { fold } from '../text';
import { readDescription } from './descriptionParser';

const startsOf = (text, durationSec = 0) =>
  readDescription(text, durationSec).chapters.map(({ startSec }) => startSec);
const partsOf = (text, durationSec = 0) => readDescription(text, durationSec).parts;
const LIST = '0:00 Kiln\n1:10 Glaze';

test.each([
  ...['T L', 'T - L', '00:T L', '[T] L', '(T) L', '• T L', 'L T', 'L - T', 'L (T)', 'T - 59:00 L'],
  ...['🔥 (T) L', '1. T L', '1️⃣ T L', '\u200eT L', '1. \u200eT\u200e L', 'L \u200eT\u200e'],
])('chapters written as "%s"', (form) => {
  const line = (time, label) => form.replace('T', time).replace('L', label);
  expect(readDescription(`Hello\r\n${line('00:00', 'Intro')}\r\n${line('12:30', 'Setup')}`, 0)).toEqual({
    chapters: [
      { startSec: 0, label: 'Intro' },
      { startSec: 750, label: 'Setup' },
    ],
    parts: [{ text: 'Hello' }],
  });
});

test.each([
  ['0:00 Kiln\nOpen day on Saturday at 14:00\n5:00 Glaze', [0, 300]],
  ['Kiln 0:00\nGlaze 1:10\n\nOpen day on Saturday at 14:00', [0, 70]],
  ['Kiln 0:00\n\nGlaze 1:10\n\nFiring 3:00', [0, 70, 180]],
  ['0:00 Hello\n0:10 Add times here\n\n0:00 Kiln\n1:10 Glaze\n3:00 Firing', [0, 70, 180]],
  ['0:00 Kiln\n5:00 am start\n9:00 Glaze', [0, 300, 540]],
  [`3:00 is the best part\n\n${LIST}`, [0, 70]],
])('%j has chapters at %j', (text, starts) => expect(startsOf(text)).toEqual(starts));

test.each(['', '12:30 Setup', '0:00 Intro', '0:10 Intro\n1:00 Next', '0:00 Intro\n59:00 Past the end'])(
  '"%s" has no chapter list',
  (text) => expect(startsOf(text, 900)).toEqual([]),
);

test.each([
  [`Hello\n\nChapters:\n${LIST}\n\n\nBye\n`, 'Hello\n\nBye'],
  [`⏱ TIMESTAMPS ⏱\n-----\n\n${LIST}\n\nBye`, 'Bye'],
  [`In this video:\n${LIST}`, ''],
  [`A week at the kiln\n${LIST}`, 'A week at the kiln'],
  ['Chapters:\n0:00 Only one', 'Chapters:\n0:00 Only one'],
  ['0:00 Kiln\nPart two\n1:10 Glaze\n59:00 Past the end', 'Part two\n59:00 Past the end'],
])('of %j, %j is left', (text, left) => {
  expect(
    partsOf(text, 900)
      .map((part) => part.text)
      .join(''),
  ).toBe(left);
});

test.each(['1:10 Glaze (https://a.test/x?t=1:20)', '1:10 Glaze: https://a.test/x?t=1:20.'])(
  'the link in "%s" stays',
  (line) => {
    const url = 'https://a.test/x?t=1:20';
    expect(readDescription(`0:00 Kiln\n${line}`, 0)).toMatchObject({
      chapters: [{ label: 'Kiln' }, { label: 'Glaze' }],
      parts: [{ text: url, url }],
    });
  },
);

test('a line that starts with a time seeks wherever it is tapped, apart from its links', () => {
  expect(partsOf('Hello\n• 5:00 am start https://a.test and 6:00\nBye')).toEqual([
    { text: 'Hello\n' },
    { text: '• 5:00 am start ', seconds: 300 },
    { text: 'https://a.test', url: 'https://a.test' },
    { text: ' and ', seconds: 300 },
    { text: '6:00', seconds: 360 },
    { text: '\nBye' },
  ]);
});

test('every timestamp inside the video seeks, and only web links open', () => {
  const text = 'See 12:30, 1:02:03 and 0:05. At 7:30 pm: (https://a.test/x?t=1:20). javascript:alert(1)';
  const parts = partsOf(text, 900);
  expect(parts.map((part) => part.seconds ?? part.url).filter(Boolean)).toEqual([
    750,
    5,
    'https://a.test/x?t=1:20',
  ]);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test.each([
  ['(https://a.test/Kiln_(oven)).', 'https://a.test/Kiln_(oven)'],
  [`https://a.test/${'.'.repeat(3320)}x${')'.repeat(1660)}`, `https://a.test/${'.'.repeat(3320)}x`],
])('punctuation after a link is not part of it (%#)', (text, url) => {
  expect(partsOf(text).find((part) => part.url).url).toBe(url);
});

test('nothing can close the player page’s script', () => {
  expect(buildPlayerPage({ language: '</script><script>alert(1)' }).match(/<\/script>/g)).toHaveLength(1);
});

test('folding drops case and accents, and keeps other scripts apart', () => {
  expect(fold('CRÈME Bru\u0302lée Straße Łódź İ It’s')).toBe("creme brulee strasse lodz i it's");
  expect(fold('한국').includes(fold('하'))).toBe(false);
});
