import fs from 'node:fs';
import path from 'node:path';
import { parseList } from './listParser';
import { writeOpml } from './opmlWriter';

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
  ['a note above it', `My channels\n${OPML}`],
  ['megabytes of blank lines', OPML.replace('<body>', `<body>${'\n'.repeat(9000000)}`)],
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
  ['old Mac line ends', CSV.replaceAll('\n', '\r')],
  ['spaces after the commas', CSV.replace(/,(?! )/g, ', ')],
  ['a line break in the title', CSV.replace('Tom, ', 'Tom,\n')],
  ['numbered rows, the title first', `1,"Tom, Co",${idOf(1)}`],
  ['a stray tab after the id', CSV.replace(`${idOf(1)},h`, `${idOf(1)}\t,h`)],
  ['stray tabs around an id that comes last', `"Tom, Co",\t${idOf(1)}\t\n`],
  ['each row saved as one cell', CSV.replace(/.+/g, (row) => `"${row.replaceAll('"', '""')}";`)],
  ['megabytes of blank lines', CSV + '\n'.repeat(10000000)],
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
  ['listBroken', `${idOf(1)},x,"unclosed\n${idOf(2)},x,"Two"`],
  ['listBroken', opml('</outline>')],
  ['listBrokenJson', '{"subscriptions":["UC'],
  ['listBrokenJson', '{"subscriptions":[1,]}'],
  ['listUnknown', '[{"titleUrl":"https://youtu.be/abcdefghijk"}]'],
  ['listUnknown', '{\\rtf1\\ansi @kiln\\\n}'],
  ['listUnknown', ',,\n'.repeat(3000000)],
  ['listTooDeep', '['.repeat(21) + ']'.repeat(21)],
  [
    'listTooLong',
    JSON.stringify({ subscriptions: Array.from({ length: 10001 }, (item, index) => idOf(index)) }),
  ],
  ['listTooLong', Array.from({ length: 10001 }, (item, index) => `@name${index}`).join('\n')],
  ['listOverfull', '@a\n'.repeat(50001)],
  ['listOverfull', 'a,'.repeat(5000000)],
  ['listOverfull', `[${'{},'.repeat(3000000)}{}]`],
  ['listOverfull', opml('<'.repeat(10000000))],
  ['listOverfull', opml(outline(1, `description="${'a'.repeat(10000000)}"`))],
  ['listTooLarge', ' '.repeat(10 * 1024 * 1024 + 1)],
  ['listTooDeep', opml('<outline text="a">'.repeat(21) + '</outline>'.repeat(21))],
  ['listTooLong', Array.from({ length: 10001 }, (item, index) => idOf(index)).join('\n')],
])('refuses with %s (%#)', (code, text) => expect(() => parseList(text)).toThrow(code));

test.each([
  [opml(`${outline(1)}\n<outline text="Cut`), 4],
  [`${CSV}\n${idOf(2)},x,"Cut`, 4],
])('damage is reported with its line (%#)', (text, line) => {
  expect(() => parseList(text)).toThrow(expect.objectContaining({ code: 'listBroken', values: { line } }));
});

test('a list at the limits is read', () => {
  const channels = Array.from({ length: 10000 }, (item, index) => ({
    id: idOf(index),
    title: 'A & B in a C',
  }));
  expect(parseList(writeOpml('Me', [{ name: 'All', channels }])).entries).toHaveLength(10000);
  const nested = opml('<outline text="a">'.repeat(19) + outline(1) + '</outline>'.repeat(19));
  expect(summary(nested)).toHaveLength(1);
});

describe('what people bring', () => {
  const [A, B, C] = ['a', 'b', 'c'].map((letter) => `UC${letter.repeat(21)}A`);
  const fixture = (name) =>
    fs.readFileSync(path.join(__dirname, '../../../test/fixtures/lists', name), 'utf8');
  const [kiln, ferry, loom] = [
    [A, 'Kiln Diary'],
    [B, 'Ferry Routes'],
    [C, 'Loom Hours'],
  ].map((channel) => (folder = '') => [...channel, folder]);
  const FREETUBE = [kiln('Crafts'), ferry(), loom('Crafts')];
  const LIBRETUBE = [kiln('Crafts'), [B, '', '']];

  test.each([
    ['newpipe.json', [kiln(), ferry()], [{ name: 'A choir', reason: 'notYouTube' }]],
    ['freetube.db', FREETUBE, []],
    ['libretube.json', LIBRETUBE, []],
    ['invidious.json', [A, B].map((id) => [id, '', '']), []],
    ['takeout-2020.json', [kiln()], []],
    ['other-addresses.opml', [kiln(), ferry(), loom()], [{ name: 'A course', reason: 'playlist' }]],
    ['odd-titles.csv', [[A, '"Old Kiln" Diary', ''], [B, 'Ferry \ufffd Routes', ''], loom()], []],
    ['handles.txt', ['kilndiary', 'ferryroutes'].map((handle) => [handle, '', '']), []],
  ])('%s', (name, entries, leftOut) => {
    for (const text of [fixture(name), `\ufeff\n${fixture(name)}\n`.replaceAll('\n', '\r\n')]) {
      expect([summary(text), parseList(text).leftOut]).toEqual([entries, leftOut]);
    }
  });

  const libreTube = fixture('libretube.json');
  const profiles = fixture('freetube.db').trim().split('\n');
  test.each([
    [
      'older names',
      libreTube.replace('subs', 'localSubs').replace('groups', 'channelGroups').replace('groupName', 'name'),
      LIBRETUBE,
    ],
    ['indented', JSON.stringify(JSON.parse(libreTube), null, 2), LIBRETUBE],
    ['copied from a note', `My channels\n\`\`\`json\n${libreTube}\`\`\`\n`, LIBRETUBE],
    ['profiles in one list', `[${profiles.join()}]`, FREETUBE],
    ['a deleted profile', [...profiles, '{"$$deleted":true,"_id":"p1"}'].join('\n'), [kiln(), ferry()]],
    ['brackets in a name', libreTube.replace('Crafts', '}] \\" {'), [kiln('}] " {'), [B, '', '']]],
    [
      'values of other types',
      `{"subscriptions":[null,7,[],{"channelId":"${A}","name":7}],"groups":[null,{}]}`,
      [[A, '', '']],
    ],
  ])('JSON: %s', (name, text, entries) => expect(summary(text)).toEqual(entries));

  test.each([
    ['Kiln Diary - https://www.youtube.com/@kiln?si=1', 'Kiln Diary'],
    ['2. Kiln Diary (@kiln)', 'Kiln Diary'],
    ['[Kiln Diary](https://youtube.com/@kiln/videos)', 'Kiln Diary'],
    ['Name;Link;Seen\nKiln Diary;youtube.com/@kiln;yes', 'Kiln Diary'],
    ['Kiln Diary,https://kiln.example/,https://youtube.com/@kiln', 'Kiln Diary'],
    ['<https://youtube.com/@kiln>', ''],
    ['My channels\n\n• \u200e@kiln', ''],
  ])('the line %j', (text, title) => {
    expect(parseList(text).entries).toEqual([
      { link: { kind: 'handle', value: 'kiln' }, title, customTitle: '', folder: '' },
    ]);
  });

  test.each([
    [`${A},${B}`, [A, B]],
    ['@kiln, @ferry', ['kiln', 'ferry']],
    ['@kiln @ferry', ['kiln', 'ferry']],
    ['youtube.com/c/kiln;youtube.com/user/ferry', ['kiln', 'ferry']],
  ])('several on the line %j', (text, values) =>
    expect(summary(text).map(([value]) => value)).toEqual(values),
  );

  test('what is left out is named, by its address if it has no title', () => {
    const text = 'youtu.be/abcdefghijk\nA course: youtube.com/playlist?list=PLd\nhttps://blog.example/@kiln';
    expect(parseList(text)).toMatchObject({
      entries: [],
      leftOut: [
        { name: 'youtu.be/abcdefghijk', reason: 'video' },
        { name: 'A course', reason: 'playlist' },
        { name: 'https://blog.example/@kiln', reason: 'notYouTube' },
      ],
    });
  });

  test('an outline’s id is preferred to its name, but a playlist is not its owner', () => {
    const page = `htmlUrl="https://www.youtube.com/channel/${A}"`;
    const feed = (query) =>
      `<outline text="x" xmlUrl="https://youtube.com/feeds/videos.xml?${query}" ${page}/>`;
    const text = opml(
      `${feed('user=kiln')}${feed('playlist_id=PLd')}<outline type="link" url="youtube.com/@ferry"/>`,
    );
    expect(summary(text).map(([value]) => value)).toEqual([A, 'ferry']);
  });
});
