const AxeBuilder = require('@axe-core/playwright').default;
const { expect, test } = require('./fixtures');
const { opmlOf } = require('./person');

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [1024, 768],
];

// Visits every screen and scans it. With SCREENSHOTS=<folder> it also saves a picture of each.
async function tour(me, standIn, look) {
  const { page } = me;
  await expect(me.at('welcome-paste')).toBeVisible();
  await look('01-welcome');
  await me.press('welcome-suggested');
  await look('02-suggested');
  await me.press('tab-feed');
  await me.lookUp('@benchnotes');
  await look('03-preview');
  await me.press('add-follow');
  await me.press('tab-settings');
  await look('04-check');
  await me.passCheck();
  await me.press('settings-premium');
  await look('05-paywall');
  await me.press('tab-settings');
  await me.buy();
  const named = (...handles) => handles.map(standIn.channel);
  await me.importList(
    opmlOf({
      Science: named('smallorbit', 'plainproofs'),
      Home: named('slowloaf', 'balconyfarm', 'closeddown'),
    }),
  );
  await look('06-settings');
  await me.at('import-report').getByRole('button').click();
  await me.press('settings-buttons');
  await look('07-buttons');
  await me.press('tab-settings');
  await me.press('settings-privacy');
  await look('08-privacy');
  await me.press('tab-settings');
  await me.addProfile('Ada', { isKid: true, handles: ['tidepoolclub', 'paperfox'] });
  await me.press('settings-profiles');
  await me.press('edit-Ada');
  await look('09-profile');
  await me.press('profile-edit');
  await look('10-profile-form');
  await me.press('tab-settings');
  await me.press('settings-pin');
  await look('11-pin');
  await me.press('tab-settings');
  await me.setPin('0420');
  await me.press('tab-channels');
  await look('12-channels');
  await me.button('New folder').click();
  await look('13-dialog');
  await me.button('Cancel').click();
  await me.press('tab-feed');
  const [first] = await me.rowIds();
  await me.play(first);
  await me.inPlayer((player) => player.seekTo(300));
  await look('14-player');
  await me.press('player-close');
  await look('15-feed');
  await me.press(`menu-${first}`);
  await look('16-menu');
  await me.press('menu-later');
  await me.choose('layout', 'grid');
  await me.choose('grouping', 'folder');
  await look('17-grid');
  await me.choose('layout', 'large');
  await look('18-large');
  await me.view('history');
  await me.at('feed-search').fill('zebra');
  await look('19-no-match');
  await me.press('tab-profiles');
  await look('20-pin-check');
  await me.passCheck('0420');
  await look('21-switcher');
  await me.press('switch-Ada');
  await me.play('tidepool000');
  await me.press('own-play');
  await look('22-kid-player');
  await me.inPlayer((player) => [player.seekTo(899), player.playVideo()]);
  await expect(me.at('end-card')).toBeVisible();
  await look('23-end');
  await expect(page.getByRole('tab')).toHaveCount(4);
}

for (const [width, height] of SIZES) {
  for (const colorScheme of ['light', 'dark']) {
    test(`every screen fits ${width}x${height} and passes an accessibility scan, ${colorScheme}`, async ({
      me,
      page,
      standIn,
    }) => {
      test.slow();
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await page.reload();
      await tour(me, standIn, async (name) => {
        // Sheets slide and pictures load.
        await page.waitForTimeout(400);
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: `${process.env.SCREENSHOTS}/${width}-${colorScheme}-${name}.png` });
        const scan = new AxeBuilder({ page })
          .setLegacyMode()
          .options({ iframes: false })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
        const found = (await scan.analyze()).violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html.replace(/class="[^"]*"/, '').slice(0, 200)}`,
        );
        expect.soft(found, name).toEqual([]);
        expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(width);
      });
    });
  }
}
