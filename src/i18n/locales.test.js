import fs from 'node:fs';
import path from 'node:path';
import { ACCENT_NAMES, paletteFor } from '../config/theme';
import { en } from './locales/en';

const SOURCE = path.join(__dirname, '..');
const code = fs
  .readdirSync(SOURCE, { recursive: true })
  .filter((name) => /(?<!\.test)\.js$/.test(name) && !name.includes('locales'))
  .map((name) => fs.readFileSync(path.join(SOURCE, name), 'utf8'))
  .join('\n');
const keys = new Set(Object.keys(en).map((key) => key.replace(/_(one|other)$/, '')));

test('every key and every problem that the code names has a sentence', () => {
  const groups = [...new Set([...keys].map((key) => key.split('.')[0]))].join('|');
  const named = [...code.matchAll(new RegExp(`'((?:${groups})\\.[\\w.]+)'`, 'g'))].map(([, key]) => key);
  // These are shown elsewhere than as a problem's message, or not at all.
  const elsewhere = {
    newerData: 'fatal.newerData.title',
    notAsked: 'doubt.notAsked',
    interrupted: 'doubt.interrupted',
    postponed: 'doubt.gap',
  };
  const problems = [...code.matchAll(/new Problem\('(\w+)'/g)].map(
    ([, name]) => elsewhere[name] ?? `problem.${name}`,
  );
  expect(named.length).toBeGreaterThan(150);
  expect([...named, ...problems].filter((key) => !keys.has(key))).toEqual([]);
});

test.each(['light', 'dark'])('text keeps a contrast of 4.5 with every %s accent', (scheme) => {
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
      const part = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return total + weight * (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4);
    }, 0.05);
  for (const colors of ACCENT_NAMES.map((name) => paletteFor(scheme, name))) {
    const pairs = ['text', 'secondary', 'accent', 'danger'].flatMap((tone) => [
      [tone, 'background'],
      [tone, 'surface'],
      [tone, 'childBackground'],
    ]);
    for (const pair of [...pairs, ['onAccent', 'accent']]) {
      const [dark, light] = pair.map((name) => luminance(colors[name])).sort((a, b) => a - b);
      expect(light / dark).toBeGreaterThanOrEqual(4.5);
    }
  }
});
