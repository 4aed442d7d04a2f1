import { mutedTestFor } from './mutedWords';

test.each([
  ['cat', 'A CAT, asleep', true],
  ['cat', 'Cat', true],
  ['cat', 'Concatenate cats', false],
  ['creme brulee', 'Crème  Brûlée at home', true],
  ['live stream', 'The live-stream', true],
  ['live stream', 'A stream, live', false],
  ['live stream', 'Olive streams', false],
  ['реакция', 'Моя РЕАКЦИЯ!', true],
  ['кот', 'Котлета', false],
  ['ネタバレ', '【注意】映画のネタバレ解説', true],
  ['剧透', '无剧透影评', true],
  ['สปอย', 'รีวิวไม่สปอยหนัง', true],
  ['asmr', '睡眠ASMR音', true],
  ['c++', 'Learning C today', false],
  ['c++', 'Modern C++', true],
  ['🔴', '🔴LIVE now', true],
  ['a.*', 'about', false],
])('"%s" mutes "%s": %s', (phrase, title, isMuted) =>
  expect(mutedTestFor([phrase])({ title })).toBe(isMuted),
);

test('punctuation alone mutes nothing', () => expect(mutedTestFor(['...'])).toBeNull());
