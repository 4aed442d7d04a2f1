const AxeBuilder = require('@axe-core/playwright').default;
const { KIDS } = require('../src/data/suggestedChannels.json');
const { expect, test } = require('./fixtures');
const { opmlOf } = require('./person');

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [1024, 768],
];

// Visits every screen and scans it. With SCREENSHOTS=<folder> it also saves a picture of each, and with
// LARGE_TEXT=1 the text is at 200%.
async function tour(me, standIn, look) {
  const { page } = me;
  await expect(me.at('welcome-paste')).toBeVisible();
  await look('01-welcome');
  await me.press('welcome-suggested');
  await me.tap(page.getByRole('checkbox').first());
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
  await me.press('import-close');
  const [download] = await Promise.all([page.waitForEvent('download'), me.press('settings-backup')]);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), me.press('settings-restore')]);
  await chooser.setFiles(await download.path());
  await look('06-restore');
  await me.press('restore-close');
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
  await me.press('profile-limit');
  for (const id of ['limit-5', 'weekend-differs', 'weekend-5']) await me.press(id);
  await look('09-limit');
  await me.press('back');
  await me.press('profile-muted');
  await me.type('muted-input', 'prank');
  await look('09-muted');
  await me.press('back');
  await me.press('profile-edit');
  await look('10-profile-form');
  await me.press('tab-settings');
  await me.press('settings-pin');
  await look('11-pin');
  await me.type('pin-new', '0420');
  await me.type('pin-repeat', '0420');
  await look('11-recovery');
  await me.press('recovery-done');
  await me.press('settings-log');
  await look('11-log');
  await me.press('tab-channels');
  await look('12-channels');
  await me.tap(me.button('New folder'));
  await look('13-dialog');
  await me.tap(me.button('Cancel'));
  await me.press('folder-Home');
  await look('13-folder');
  await me.press('back');
  await me.press(`channel-${standIn.channel('balconyfarm').id}`);
  await look('13-channel');
  await me.press('tab-feed');
  standIn.channel('slowloaf').feed = 500;
  await me.refresh();
  const [first] = await me.rowIds();
  await me.play(first);
  await me.inPlayer((player) => player.seekTo(300));
  await look('14-player');
  await me.press('player-close');
  await look('15-feed');
  await me.press('feed-incomplete');
  await look('15-doubts');
  await page.keyboard.press('Escape');
  await me.press(`menu-${first}`);
  await look('16-menu');
  await me.press('menu-later');
  await me.choose('layout', 'grid');
  await me.choose('grouping', 'folder');
  await look('17-grid');
  await me.choose('layout', 'large');
  await look('18-large');
  await me.view('later');
  await look('18-later');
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
  await me.press('player-close');
  await me.press('tab-settings');
  await me.passCheck('0420');
  for (const id of ['settings-profiles', 'edit-Ada', 'profile-activity']) await me.press(id);
  await look('24-activity');
}

async function childTour(me, standIn, look) {
  const { page } = me;
  await me.press('welcome-child');
  await me.passCheck();
  await look('30-paywall');
  await me.press('buy-yearly');
  await me.press('sandbox-approve');
  await me.at('profile-name').fill('Mia');
  await me.press('style-pictures');
  await look('31-who');
  await me.press('setup-next');
  for (const { id } of KIDS.slice(0, 4)) await me.press(`tick-${id}`);
  await look('32-channels');
  await me.press('setup-next');
  await look('33-time');
  await me.press('limit-5');
  await look('34-pin');
  await me.press('pin-skip');
  await look('35-hand-over');
  await me.press('setup-next');
  await me.tap(me.rows().first());
  await me.playing();
  await me.press('own-play');
  await look('36-player', { isForChild: true });
  await me.inPlayer((player) => [player.seekTo(1e4), player.playVideo()]);
  await expect(me.at('end-card')).toBeVisible();
  await look('37-end', { isForChild: true });
  await me.press('end-home');
  await look('38-home', { isForChild: true });
  await me.press(`channel-${KIDS[0].id}`);
  await look('39-channel', { isForChild: true });
  await page.context().setOffline(true);
  await me.tap(me.rows().first());
  await look('40-failure', { isForChild: true });
  await me.press('end-home');
  await look('41-offline', { isForChild: true });
  standIn.now = () => new Date().setUTCHours(47);
  await page.context().setOffline(false);
  await me.press('tab-profiles');
  await me.passCheck();
  await me.tap(me.button('Manage profiles'));
  for (const id of ['edit-Mia', 'profile-limit', 'hours-limited']) await me.press(id);
  await page.reload();
  await expect(me.at('times-up')).toBeVisible();
  await look('42-times-up', { isForChild: true });
}

const smallTargets = (page, least) =>
  page
    .getByRole('button')
    .evaluateAll(
      (buttons, size) =>
        buttons
          .filter(
            (button) =>
              !button.closest('[inert]') && Math.min(button.offsetWidth, button.offsetHeight) < size,
          )
          .map((button) => button.ariaLabel ?? button.textContent),
      least,
    );

// React Native makes text larger by the system's factor, up to each text's own limit. A browser has no such setting.
const enlargeText = (page) =>
  page.evaluate(() => {
    for (const element of document.querySelectorAll(
      '[dir="auto"]:not([aria-hidden], [data-enlarged]), input:not([data-enlarged])',
    )) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor =
        parseFloat(fontSize) < 12 || element.closest('[role="tab"], [data-testid="view-picker"]') ? 1.4 : 2;
      Object.assign(element.style, {
        fontSize: `${factor * parseFloat(fontSize)}px`,
        lineHeight: `${factor * parseFloat(lineHeight)}px`,
      });
      element.dataset.enlarged = '';
    }
  });

const CASES = [tour, childTour].flatMap((walk) =>
  SIZES.flatMap((size) => ['light', 'dark'].map((colorScheme) => [walk, size, colorScheme])),
);

for (const [walk, [width, height], colorScheme] of CASES) {
  test(`${walk.name}: every screen fits ${width}x${height} and passes an accessibility scan, ${colorScheme}`, async ({
    me,
    page,
    standIn,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.reload();
    await walk(me, standIn, async (name, { isForChild } = {}) => {
      // Sheets slide and pictures load.
      const settle = () => page.waitForTimeout(400);
      await settle();
      if (process.env.LARGE_TEXT) await enlargeText(page).then(settle);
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
      if (isForChild) expect.soft(await smallTargets(page, 64), name).toEqual([]);
    });
  });
}
