const { expect, test } = require('./fixtures');

const ID = 'slowloaf000';
const count = (me, number) => expect(me.at('view-picker')).toContainText(`(${number})`);

async function watch(me, standIn, script) {
  Object.assign(standIn.video(ID), script);
  await me.follow('slowloaf');
  await me.play(ID);
}

test('beside the list, the row leaves while the same player runs on through a resize', async ({
  me,
  page,
  standIn,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await watch(me, standIn);
  await expect(me.at(`video-${ID}`)).toContainText('Playing');
  const tops = await me
    .rows()
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top).sort((a, b) => a - b));
  expect(tops[2] - tops[1]).toBeCloseTo(tops[1] - tops[0], 0);
  await me.inPlayer((player) => (player.isSame = true));
  await page.setViewportSize({ width: 390, height: 844 });
  await page.setViewportSize({ width: 844, height: 390 });
  await me.inPlayer((player) => player.seekTo(890.5));
  await expect(me.at(`video-${ID}`)).toHaveCount(0);
  expect(await me.inPlayer((player) => [player.isSame, player.state])).toEqual([true, 1]);
  await me.press('button-next');
  await expect(me.at('video-slowloaf001')).toContainText('Playing');
});

test('a long ad, a swapped video and a live stream mark nothing', async ({ me, standIn }) => {
  standIn.video('slowloaf001').live = 'unflagged';
  await watch(me, standIn, { ads: [{ atSec: 0, durationSec: 200 }] });
  await me.inPlayer((player) => (player.ad.time = 197));
  await expect.poll(() => me.inPlayer((player) => player.ad)).toBeNull();
  await me.inPlayer((player) => player.seekTo(252));
  await expect(me.at(`progress-${ID}`)).toBeAttached();
  await me.page.waitForTimeout(1100);
  await me.inPlayer((player) => setTimeout(() => player.swap('slowloaf003')));
  await me.press('back-to-video');
  expect(await me.inPlayer((player) => player.playerVars.start)).toBeCloseTo(253, -1);
  await me.press('button-next');
  await expect(me.at('player')).toContainText('Slow Loaf · Live');
  await me.press('player-close');
  await count(me, 3);
  await expect(me.at(`video-${ID}`)).toContainText('15:00');
  await expect(me.at('video-slowloaf001')).toContainText('Live');
});

test('skips during an ad count from the saved place, and a chapter tapped while loading is taken', async ({
  me,
  page,
  standIn,
}) => {
  await watch(me, standIn);
  await me.inPlayer((player) => [player.seekTo(252), player.pauseVideo()]);
  await me.press('player-close');
  standIn.video(ID).ads = [{ atSec: 0, durationSec: 30 }];
  await me.play(ID);
  await me.press('button-forward');
  await me.inPlayer((player) => player.endAd());
  await expect.poll(me.time).toBeGreaterThanOrEqual(262);
  await me.press('player-close');

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/iframe_api', (route) => held.then(() => route.continue()));
  await me.press('video-slowloaf001');
  await me.press('chapter-750');
  release();
  await expect.poll(me.time).toBeGreaterThanOrEqual(750);
});

test('after Undo the end marks afresh, and going back from it keeps the mark and the place', async ({
  me,
  standIn,
}) => {
  await watch(me, standIn);
  await me.press('player-watched');
  await me.press('undo');
  await count(me, 3);
  await me.inPlayer((player) => player.seekTo(892));
  await count(me, 2);
  await me.inPlayer((player) => [player.seekTo(252), player.pauseVideo()]);
  await me.press('player-close');
  await count(me, 2);
  await me.view('history');
  await me.play(ID);
  expect(await me.inPlayer((player) => player.playerVars.start)).toBe(252);
});

test('on its side, a phone gives the Player the header’s and the tabs’ room, and full screen always has a way out', async ({
  me,
  page,
  standIn,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  standIn.player = 'hang';
  await me.follow('slowloaf');
  await me.press(`video-${ID}`);
  await expect(me.at('tab-feed')).toHaveCount(0);
  await expect(me.at('button-forward')).toBeInViewport({ ratio: 1 });
  await me.press('player-full-screen');
  await me.press('leave-full-screen');
  await me.press('player-close');
  await expect(me.at('tab-feed')).toBeVisible();
});

for (const isUnstarted of [false, true]) {
  test(`a child reaches an ad’s Skip and nothing else (unstarted: ${isUnstarted})`, async ({
    me,
    page,
    standIn,
  }) => {
    standIn.video('tidepool000').ads = [{ atSec: 0, durationSec: 200, isUnstarted }];
    await me.handToChild();
    await me.press('video-tidepool000');
    await expect(me.at('beside-skip')).toBeVisible();
    await expect(me.at('cover')).toHaveCount(0);
    const { x, y, width, height } = await me.at('embed').boundingBox();
    const isEmbedAt = (across, down) =>
      page.evaluate(
        (point) => document.elementFromPoint(...point).tagName === 'IFRAME',
        [x + across * width, y + down * height],
      );
    expect(
      await Promise.all([
        isEmbedAt(0.05, 0.05),
        isEmbedAt(0.95, 0.05),
        isEmbedAt(0.3, 0.65),
        isEmbedAt(0.95, 0.8),
      ]),
    ).toEqual([false, false, false, true]);
    await me.settled();
    await page.mouse.click(x + width - 20, y + height - 40);
    await expect(me.at('beside-skip')).toHaveCount(0);
    expect([await me.inPlayer((player) => [player.ad, player.touches]), await isEmbedAt(0.95, 0.6)]).toEqual([
      [null, 1],
      false,
    ]);
  });
}

for (const [script, text] of [
  [{ error: 100 }, 'Removed or private'],
  [{ error: 150 }, 'only on YouTube'],
  [{ isUpcoming: true }, 'Not started yet'],
]) {
  test(`a video that cannot play says "${text}"`, async ({ me, standIn }) => {
    Object.assign(standIn.video(ID), script);
    await me.follow('slowloaf');
    await me.press(`video-${ID}`);
    await expect(me.at('failure-card')).toContainText(text);
    await count(me, 3);
  });
}

test('the end card undoes and replays', async ({ me, standIn }) => {
  await watch(me, standIn);
  await me.inPlayer((player) => player.seekTo(900));
  await me.press('end-undo');
  await count(me, 3);
  await me.tap(me.button('Replay'));
  await expect(me.at('end-card')).toHaveCount(0);
  await me.playing();
  expect(await me.time()).toBeLessThan(20);
});

test('each button and key does its job', async ({ me, page, standIn, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  standIn.video('slowloaf001').hasCaptions = false;
  await watch(me, standIn);
  const player = (name) => expect.poll(() => me.inPlayer((found, field) => found[field], name));
  await page.keyboard.press('Space');
  await player('state').toBe(2);
  await me.inPlayer((found) => found.seekTo(100));
  for (const [action, time] of [
    [() => me.press('button-forward'), 110],
    [() => page.keyboard.press('ArrowRight'), 120],
    [() => me.press('button-back'), 110],
    [() => page.keyboard.press('ArrowLeft'), 100],
  ]) {
    await action();
    await player('time').toBe(time);
  }
  await me.press('button-captions');
  await player('captions').toBe('en');
  await me.tap(me.button('Turn captions off'));
  await player('captions').toBeNull();
  await me.press('button-speed');
  await me.tap(page.getByRole('radio', { name: '1.5×' }));
  await player('rate').toBe(1.5);
  await me.press('button-quality');
  await expect(page.getByText('Quality is 720p')).toBeVisible();
  await me.press('button-later');
  await expect(page.getByText('Saved to Watch Later')).toBeVisible();
  await me.press('button-share');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`https://www.youtube.com/watch?v=${ID}`);
  await page.evaluate(() => (window.open = (url) => (window.opened = url)) && null);
  await me.press('button-open');
  expect(await page.evaluate(() => window.opened)).toBe(`https://www.youtube.com/watch?v=${ID}`);
  await expect(me.at('button-pip')).toHaveCount(0);

  await me.press('button-tv');
  await expect(me.at('tab-feed')).toHaveCount(0);
  await me.settled();
  await me.at('zone1').dblclick({ position: { x: 60, y: 100 } });
  await player('time').toBe(110);
  await me.tap(me.at('zone0'), { position: { x: 60, y: 100 } });
  await player('state').toBe(1);
  await expect(me.at('own-play')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await me.press('button-next');
  await me.press('button-captions');
  await expect(page.getByText('This video has no captions')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(me.at('player')).toHaveCount(0);
});

test('an arrangement survives a restart and is one profile’s own', async ({ me, page }) => {
  const bar = () =>
    page
      .locator('[data-testid^="button-"]')
      .evaluateAll((all) => all.slice(0, 4).map((one) => one.dataset.testid.slice(7)));
  await me.handToChild();
  await me.switchTo('Me');
  await me.openSettings();
  await me.press('settings-buttons');
  await me.tap(page.getByRole('switch', { name: 'Show Quality' }));
  await me.tap(me.button('Move Speed up'));
  await page.waitForTimeout(600);
  const [from, to] = [await me.at('drag-back').boundingBox(), await me.at('drag-captions').boundingBox()];
  await page.mouse.move(from.x + 20, from.y + 20);
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(to.x + 20, to.y, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(me.button('Move Back 10 s up')).toBeDisabled();
  await page.reload();
  await me.play('benchnot000');
  expect(await bar()).toEqual(['back', 'captions', 'speed', 'forward']);
  await me.switchTo('Ada');
  await me.play('tidepool000');
  expect(await bar()).toEqual(['captions', 'back', 'forward', 'speed']);
});

test('a child cannot touch or focus the embed, and has controls of their own', async ({ me, page }) => {
  await me.handToChild();
  await me.play('tidepool000');
  expect(
    await me.inPlayer((player) => [player.playerVars.controls, player.frame.getAttribute('sandbox')]),
  ).toEqual([0, expect.not.stringMatching(/popups|top-nav/)]);
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.tagName)).not.toBe('IFRAME');
  }
  await me.tap(me.at('zone0'), { position: { x: 30, y: 10 } });
  await expect(me.at('cover')).toBeVisible();
  await me.press('seek-bar');
  await expect.poll(me.time).toBeCloseTo(450, -1);
  await me.inPlayer((player) => setTimeout(() => player.swap('benchnot000')));
  await expect(me.at('failure-card')).toContainText('A different video');
  await expect(me.at('embed')).toHaveCount(0);
});
