import { parseChapters, splitDescription } from './descriptionParser';
import { buildPlayerPage } from './playerPage';
import { fold } from './text';

test.each(['T L', 'T - L', '00:T L', '[T] L', '(T) L', '• T L', 'L T', 'L - T'])(
  'chapters written as "%s"',
  (form) => {
    const line = (time, label) => form.replace('T', time).replace('L', label);
    expect(parseChapters(`Hello\r\n${line('00:00', 'Intro')}\r\n${line('12:30', 'Setup')}`)).toEqual([
      { startSec: 0, label: 'Intro' },
      { startSec: 750, label: 'Setup' },
    ]);
  },
);

test.each(['12:30 Setup', '0:00 Intro', '0:10 Intro\n1:00 Next', '0:00 Intro\n59:00 Past the end'])(
  '"%s" has no chapter list',
  (text) => expect(parseChapters(text, 900)).toEqual([]),
);

test('every timestamp inside the video seeks, and only web links open', () => {
  const text = 'See 12:30, 1:02:03 and 0:05. At 7:30 pm: (https://a.test/x?t=1:20). javascript:alert(1)';
  const parts = splitDescription(text, 900);
  expect(parts.map((part) => part.seconds ?? part.url).filter(Boolean)).toEqual([
    750,
    5,
    'https://a.test/x?t=1:20',
  ]);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test('nothing can close the player page’s script', () => {
  expect(buildPlayerPage({ language: '</script><script>alert(1)' }).match(/<\/script>/g)).toHaveLength(1);
});

test('folding drops case and accents, and keeps other scripts apart', () => {
  expect(fold('CRÈME Bru\u0302lée Straße Łódź İ It’s')).toBe("creme brulee strasse lodz i it's");
  expect(fold('한국').includes(fold('하'))).toBe(false);
});
