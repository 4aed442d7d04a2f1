import { parseList } from './listParser';

const idOf = (number) => `UC${String(number).padStart(22, '0')}`;
const outline = (number, extra = '') =>
  `<outline text="Tom &amp; Co" ${extra} xmlUrl="https://www.youtube.com/feeds/videos.xml?channel_id=${idOf(number)}"/>`;
const opml = (body) => `<opml><head><title>x</title></head>\n<body>\n${body}\n</body></opml>`;
const summary = (text) =>
  parseList(text).entries.map(({ link, title, folder }) => [link.value, title, folder]);

const OPML = opml(
  `<outline text="YouTube Subscriptions"><outline text="Outer"><outline text="Inner">${outline(1)}</outline></outline>${outline(2)}</outline>`,
);
test.each([
  ['clean', OPML],
  ['a BOM, a declaration and CRLF', `\ufeff\n<?xml version="1.0"?>${OPML}`.replaceAll('\n', '\r\n')],
  ['bare ampersands', OPML.replaceAll('&amp;', '&')],
  [
    'other letter case',
    OPML.replaceAll('outline', 'Outline').replace(/opml|body|xmlUrl/g, (word) => word.toUpperCase()),
  ],
  [
    'HTML in an attribute',
    OPML.replace('xmlUrl', 'description="At <a href="https://a.test/">A</a>, 1 < 2" xmlUrl'),
  ],
  ['a commented-out entry', OPML.replace('<body>', `<body><!-- ${outline(3)} -->`)],
])('OPML: %s', (name, text) => {
  expect(summary(text)).toEqual([
    [idOf(1), 'Tom & Co', 'Inner'],
    [idOf(2), 'Tom & Co', ''],
  ]);
});

const CSV = `Channel Id,Channel Url,Channel Title\n${idOf(1)},http://www.youtube.com/channel/${idOf(1)},"Tom, Co"\n`;
test.each([
  ['clean', CSV],
  [
    'a translated header, a BOM and blank lines',
    `\ufeff${CSV.replace(/.*\n/, 'ID del canal,URL,Título\n\n')}\n,,\n`,
  ],
  ['semicolons under a title row', `My list, 2027\r\n${CSV.replace(/,(?! )/g, ';')}`],
  ['tabs and no header', CSV.replace(/.*\n/, '').replace(/,(?! )/g, '\t')],
])('CSV: %s', (name, text) => expect(summary(text)).toEqual([[idOf(1), 'Tom, Co', '']]));

test('custom entities are not expanded', () => {
  const text = `<!DOCTYPE opml [<!ENTITY big "boom">]>${opml(outline(1).replace('Tom', '&big;'))}`;
  expect(summary(text)[0][1]).toBe('&big; & Co');
});

test.each([
  ['listEmpty', ' \n'],
  ['listUnknown', 'Dear diary'],
  ['listNotOpml', '<html><body></body></html>'],
  ['listBroken', OPML.slice(0, -60)],
  ['listBroken', `${CSV}${idOf(2)},x,"unclosed`],
  ['listZipped', 'PK\x03\x04'],
  ['listNotUtf8', '<\0o\0p\0'],
  ['listTooLarge', ' '.repeat(10 * 1024 * 1024 + 1)],
  ['listTooDeep', opml('<outline text="a">'.repeat(21) + '</outline>'.repeat(21))],
  ['listTooLong', Array.from({ length: 10001 }, (item, index) => idOf(index)).join('\n')],
])('refuses with %s (%#)', (code, text) => expect(() => parseList(text)).toThrow(code));
