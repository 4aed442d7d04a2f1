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

test('an ad, a swapped video and a live stream mark nothing', async ({ me, standIn }) => {
  standIn.video('slowloaf001').live = 'unflagged';
  await watch(me, standIn, { ads: [{ atSec: 0, durationSec: 12 }] });
  await me.inPlayer((player) => (player.ad.time = 9));
  await expect.poll(() => me.inPlayer((player) => player.ad)).toBeNull();
  await me.inPlayer((player) => [player.swap('slowloaf003'), player.seekTo(1e4)]);
  await expect.poll(() => me.inPlayer((player) => player.state)).toBe(0);
  await me.press('button-next');
  await expect(me.at('player')).toContainText('Slow Loaf · Live');
  await me.press('player-close');
  await count(me, 3);
  await expect(me.at(`video-${ID}`)).toContainText('15:00');
  await expect(me.at('video-slowloaf001')).not.toContainText(':');
});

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
  await me.button('Replay').click();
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
  await me.button('Turn captions off').click();
  await player('captions').toBeNull();
  await me.press('button-speed');
  await page.getByRole('radio', { name: '1.5×' }).click();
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
  await me.at('zone1').dblclick({ position: { x: 60, y: 100 } });
  await player('time').toBe(110);
  await me.at('zone0').click({ position: { x: 60, y: 100 } });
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
  await page.getByRole('switch', { name: 'Show Quality' }).click();
  await me.button('Move Speed up').click();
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
  await me.at('zone0').click({ position: { x: 30, y: 10 } });
  await expect(me.at('cover')).toBeVisible();
  await me.press('seek-bar');
  await expect.poll(me.time).toBeCloseTo(450, -1);
  await me.inPlayer((player) => setTimeout(() => player.swap('benchnot000')));
  await expect(me.at('failure-card')).toContainText('A different video');
  await expect(me.at('embed')).toHaveCount(0);
});
