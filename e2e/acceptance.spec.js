const fs = require('node:fs');
const { expect, test } = require('./fixtures');
const { opmlOf } = require('./person');

test('check 1: a video link previews its channel, and Follow fills Unwatched', async ({ me }) => {
  await me.press('welcome-paste');
  await me.type('add-input', 'Look at this: youtu.be/slowloaf001?si=abc.');
  await expect(me.at('add-preview')).toContainText('Slow Loaf');
  await expect(me.at('add-preview')).toContainText('Rye bread for impatient people');
  await me.press('add-follow');
  await expect.poll(me.rowIds).toEqual(['slowloaf000', 'slowloaf001', 'slowloaf003']);
  await me.page.reload();
  await expect(me.at('view-picker')).toContainText('Unwatched (3)');
});

test('check 2: a sixth channel shows the Paywall and is not added', async ({ me }) => {
  await me.follow('benchnotes', 'slowloaf', 'smallorbit', 'paperfox', 'fourchords');
  await me.lookUp('@nightferry');
  await me.press('add-follow');
  await expect(me.at('paywall')).toBeVisible();
  await me.press('tab-channels');
  await expect(me.page.getByText('5 of 5')).toBeVisible();
  await expect(me.page.locator('[data-testid^="channel-"]')).toHaveCount(5);
});

test('check 3: a video played to its end leaves Unwatched and is in History as watched', async ({ me }) => {
  await me.follow('slowloaf');
  await me.play('slowloaf000');
  await me.inPlayer((player) => player.seekTo(898));
  await expect(me.at('end-card')).toContainText('Watched');
  await me.press('player-close');
  await expect.poll(me.rowIds).toEqual(['slowloaf001', 'slowloaf003']);
  await me.page.reload();
  await me.view('history');
  await expect(me.at('video-slowloaf000')).toContainText('Watched');
});

test('check 4: stopped at 4:12, a video reopens there', async ({ me }) => {
  await me.follow('slowloaf');
  await me.play('slowloaf000');
  await me.inPlayer((player) => [player.seekTo(252), player.pauseVideo()]);
  await expect(me.at('progress-slowloaf000')).toBeAttached();
  await me.press('player-close');
  await me.page.reload();
  await me.play('slowloaf000');
  expect(await me.inPlayer((player) => player.playerVars.start)).toBe(252);
  await me.tap(me.button('Start over'));
  await expect.poll(me.time).toBeLessThan(20);
});

test('check 5: "12:30" in a description seeks to 750 s', async ({ me }) => {
  await me.follow('slowloaf');
  await me.play('slowloaf000');
  await me.inPlayer((player) => player.pauseVideo());
  await me.tap(me.at('player').getByText('12:30', { exact: true }));
  await expect.poll(me.time).toBe(750);
  await expect(me.at('chapter-750')).toHaveAttribute('aria-current', 'true');
});

test('check 6: a Short is hidden in one profile and visible in another', async ({ me }) => {
  await me.follow('slowloaf');
  await me.openSettings();
  await me.buy();
  await me.addProfile('B', { handles: ['slowloaf'] });
  await me.switchTo('B');
  await me.openSettings();
  await me.press('settings-hide-shorts');
  await me.press('tab-feed');
  await expect(me.at('video-slowloaf002')).toBeVisible();
  await me.switchTo('Me');
  await expect.poll(me.rowIds).toEqual(['slowloaf000', 'slowloaf001', 'slowloaf003']);
});

test('check 7: in a kid profile a wrong sum is refused and the right one opens the switcher', async ({
  me,
}) => {
  await me.handToChild();
  await me.press('tab-profiles');
  await me.type('parent-input', String((await me.sum()) + 1));
  await expect(me.at('parent-check')).toContainText('That is not right');
  await expect(me.at('switcher')).toHaveCount(0);
  await me.passCheck();
  await expect(me.at('switcher')).toBeVisible();
  await expect(me.page.getByText('There was 1 wrong try')).toBeVisible();
});

test('check 8: a child’s Player has no share, open or links', async ({ me }) => {
  await me.handToChild();
  await expect(me.at('video-benchnot000')).toHaveCount(0);
  await me.play('tidepool000');
  await expect(me.at('description')).toContainText('https://example.org/notes');
  await expect(me.at('button-captions')).toBeVisible();
  for (const kind of ['share', 'open', 'quality']) await expect(me.at(`button-${kind}`)).toHaveCount(0);
  await expect(me.at('player').getByRole('link')).toHaveCount(0);
});

test('check 9: three channels in two groups import, and export as an equivalent file', async ({
  me,
  standIn,
}) => {
  const [bench, loaf, orbit] = standIn.channels;
  await me.openSettings();
  await me.importList(opmlOf({ Making: [bench, loaf], Science: [orbit] }));
  await expect(me.at('import-report')).toContainText('3 added');
  const [download] = await Promise.all([me.page.waitForEvent('download'), me.press('settings-export')]);
  const exported = fs.readFileSync(await download.path(), 'utf8');
  expect(exported.match(/(?<=folder" text=")\w+|(?<=channel_id=)[\w-]+/g)).toEqual([
    'Making',
    bench.id,
    loaf.id,
    'Science',
    orbit.id,
  ]);
  await me.press('tab-channels');
  await expect(me.page.getByText('Making (2)')).toBeVisible();
  await expect(me.page.getByText('Science (1)')).toBeVisible();
});

test('check 10: offline, the saved feed shows with a banner and a mark lasts', async ({ me, page }) => {
  await me.follow('slowloaf');
  // The site stands for the installed app, so it stays reachable while the platform and the network do not.
  await page.route('**/platform/**', (route) => route.abort());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.offline }),
  );
  await page.evaluate(() => sessionStorage.setItem('offline', 'yes'));
  await page.reload();
  await expect(me.at('feed-banner')).toContainText('Offline');
  await me.press('video-slowloaf001');
  await expect(me.at('player')).toContainText("Offline – can't play");
  await me.press('player-close');
  await me.menu('slowloaf000', 'watched');
  await page.unrouteAll();
  await page.evaluate(() => [sessionStorage.clear(), dispatchEvent(new Event('online'))]);
  await expect(me.at('feed-banner')).toHaveCount(0);
  await page.reload();
  await expect.poll(me.rowIds).toEqual(['slowloaf001', 'slowloaf003']);
});

test('check 11: layout, grouping and a collapsed group survive a restart', async ({ me, standIn }) => {
  await me.openSettings();
  await me.importList(
    opmlOf({ Making: [standIn.channel('benchnotes')], Food: [standIn.channel('slowloaf')] }),
  );
  await me.press('tab-feed');
  await me.choose('layout', 'grid');
  await me.choose('grouping', 'folder');
  await me.press('group-Making');
  await expect(me.at('video-benchnot000')).toHaveCount(0);
  await me.page.reload();
  await expect(me.at('group-Making')).toHaveAttribute('aria-expanded', 'false');
  await expect.poll(me.rowIds).toEqual(['slowloaf000', 'slowloaf001', 'slowloaf003']);
  const [first, second] = [
    await me.at('video-slowloaf000').boundingBox(),
    await me.at('video-slowloaf001').boundingBox(),
  ];
  expect(second.y).toBe(first.y);
});

test('check 12: after a reinstall, Restore brings back the one-time Premium', async ({ me, page }) => {
  await me.openSettings();
  await me.buy('lifetime');
  const url = page.url();
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(url).origin,
    storageTypes: 'indexeddb',
  });
  await page.goto(url);
  await me.openSettings();
  await me.press('settings-premium');
  await expect(me.at('buy-lifetime')).toBeVisible();
  await me.press('restore');
  await expect(me.at('paywall')).toContainText('Premium is active');
  await me.press('tab-settings');
  await me.addProfile('Second');
  await me.switchTo('Second');
  await expect(page.getByText('No channels yet – add one')).toBeVisible();
});
