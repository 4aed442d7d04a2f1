const { makeChannel } = require('../dev/standIn/channels');
const { expect, test } = require('./fixtures');
const { opmlOf } = require('./person');

async function longFeed(me, standIn, count = 5) {
  const titles = Array.from({ length: 15 }, (item, index) => `Video ${index}`);
  standIn.channels = Array.from({ length: count }, (item, index) =>
    makeChannel({ handle: `c${index}x`, title: `Channel ${index}`, titles, hoursApart: 9, now: Date.now() }),
  );
  await me.openSettings();
  await me.buy();
  await me.importList(opmlOf({ '': standIn.channels }));
  await me.press('import-close');
  await me.press('tab-feed');
  await expect(me.at('view-picker')).toContainText(`(${count * 14})`, { timeout: 60000 });
}

async function scrollTo(me, top) {
  await me.at('feed-list').evaluate((list, offset) => (list.scrollTop = offset), top);
  await me.page.waitForTimeout(500);
}
const topRow = (me) =>
  me.rows().evaluateAll((rows) => {
    const edge = document.querySelector('[data-testid="feed-list"]').getBoundingClientRect().top;
    const [{ id, top }] = rows
      .map((row) => ({
        id: row.dataset.testid.slice(6),
        top: Math.round(row.getBoundingClientRect().top - edge),
        bottom: row.getBoundingClientRect().bottom,
      }))
      .filter((row) => row.bottom > edge)
      .sort((a, b) => a.top - b.top);
    return { id, top };
  });

test('a swipe marks or saves without opening the Player, and Undo brings the row back', async ({
  me,
  page,
}) => {
  await me.follow('slowloaf');
  const { swipe } = me;
  await swipe('slowloaf001', 330, 170);
  await expect.poll(me.rowIds).toEqual(['slowloaf000', 'slowloaf003']);
  await me.press('undo');
  await expect.poll(me.rowIds).toEqual(['slowloaf000', 'slowloaf001', 'slowloaf003']);
  await swipe('slowloaf003', 180, 340);
  await expect(page.getByText('Saved to Watch Later')).toBeVisible();
  await expect(me.at('player')).toHaveCount(0);
  await expect(async () => {
    await me.press('video-slowloaf003');
    await expect(me.at('player')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('nothing jumps: not for new uploads, the Player, a mark above or rotating', async ({
  me,
  page,
  standIn,
}) => {
  await longFeed(me, standIn);
  await scrollTo(me, 2050);
  const place = await topRow(me);
  standIn.channels
    .slice(0, 3)
    .forEach(({ videos }, index) =>
      videos.unshift({ id: `brandnew00${index}`, title: 'New', publishedAt: Date.now() - index * 5000 }),
    );
  await me.refresh();
  await expect(me.at('feed-new')).toContainText('3 new');
  expect(await topRow(me)).toEqual(place);

  const ids = await me.rowIds();
  const other = ids.slice(ids.indexOf(place.id) + 2).find((id) => id.slice(0, 3) !== place.id.slice(0, 3));
  await me.play(other);
  await me.press('player-close');
  expect(await topRow(me)).toEqual(place);
  await me.press(`menu-${other}`);
  await me.tap(page.getByText('Mark this channel as watched'));
  await expect.poll(() => topRow(me)).toEqual(place);

  await page.setViewportSize({ width: 1024, height: 390 });
  await expect.poll(async () => (await me.rowIds()).includes(place.id)).toBe(true);
  await page.waitForTimeout(800);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(me.at(`video-${place.id}`)).toBeInViewport();
  await me.press('feed-new');
  await expect(me.at('video-brandnew000')).toBeInViewport();
});

test('a long list draws few rows, also behind another screen, and can be scrolled to its end', async ({
  me,
  standIn,
}) => {
  await longFeed(me, standIn, 60);
  await me.press('add-channel');
  await me.press('tab-channels');
  expect(await me.rows().count()).toBeLessThan(40);
  await me.press('tab-feed');
  await me.press('feed-sort');
  await me.page.waitForTimeout(300);
  const [last] = await me.rowIds();
  await me.press('feed-sort');
  await expect(async () => {
    await scrollTo(me, 1e6);
    await expect(me.at(`video-${last}`)).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('search reads descriptions, and offers All when the view has no match', async ({ me }) => {
  await me.follow('slowloaf');
  await me.at('feed-search').fill('BAKED, from start');
  await me.tap(me.button('Show 1 match in All'));
  await expect.poll(me.rowIds).toEqual(['slowloaf005']);
});

test('channels are searched for, filed, renamed and unfollowed', async ({ me, page, standIn }) => {
  const { id } = standIn.channel('slowloaf');
  await me.press('add-channel');
  await me.type('add-input', 'loaf');
  await me.press(`choice-${id}`);
  await me.tap(page.getByText('No folder'));
  await me.tap(me.button('New folder'));
  await page.getByLabel('Folder name').fill('Food');
  await me.tap(me.button('Save'));
  await me.press('add-follow');
  await me.menu('slowloaf000', 'later');
  await me.press('tab-channels');
  await expect(page.getByText('Food (1)')).toBeVisible();
  await me.press(`options-${id}`);
  await me.tap(me.button('Rename'));
  await page.getByLabel('Name', { exact: true }).fill('<b>Bread</b>');
  await me.tap(me.button('Save'));
  await expect(me.at(`channel-${id}`)).toContainText('<b>Bread</b>');
  await me.press(`options-${id}`);
  await me.tap(me.button('Unfollow'));
  await expect(page.getByRole('dialog')).toContainText('removes 1 from Watch Later');
  await me.press('confirm');
  await expect(page.getByText('0 of 5')).toBeVisible();
});

test('a feed over 2 MB is refused, and its channel can still be followed', async ({ me, standIn }) => {
  standIn.channel('slowloaf').feed = `<feed><title>Big</title>${' '.repeat(2.1 * 1024 * 1024)}</feed>`;
  await me.lookUp('@slowloaf');
  await expect(me.at('add-preview')).toContainText('Its feed is down');
  await me.press('add-follow');
  await expect(me.page.getByRole('heading', { name: 'Nothing new that we know of' })).toBeVisible();
});

test('a day’s 60 uploads at 150 channels are sorted in 15 taps or swipes, keeping 8', async ({
  me,
  page,
  standIn,
}) => {
  standIn.channels = Array.from({ length: 150 }, (item, index) =>
    makeChannel({
      handle: `c${index}x`,
      title: `Channel ${index}`,
      titles: ['A video'],
      hoursApart: index < 60 ? 24 : 900,
      now: Date.now(),
    }),
  );
  await me.openSettings();
  await me.buy();
  await me.press('settings-hide-saved');
  await me.importList(opmlOf({ '': standIn.channels }));
  await me.press('import-close');
  await me.press('tab-feed');
  await expect(me.at('view-picker')).toContainText('(60)');
  await expect(me.rows().first()).toContainText('15:00');

  const before = me.actions();
  for (let kept = 1; kept <= 8; kept++) {
    await me.swipe((await me.rowIds())[1], 180, 340);
    await expect(me.at('view-picker')).toContainText(`(${60 - kept})`);
    await page.waitForTimeout(200);
  }
  await me.menu((await me.rowIds())[0], 'all');
  await expect(page.getByText('All caught up')).toBeVisible();
  expect(me.actions() - before).toBeLessThanOrEqual(15);
  await me.view('later');
  await expect(me.at('view-picker')).toContainText('(8)');
  await expect(me.at('list-line')).toContainText(/h \d+ min/);
});

test('a double tap on a low row’s menu marks nothing, and on Follow plays nothing', async ({
  me,
  standIn,
}) => {
  await longFeed(me, standIn);
  const doubleTap = (id) => me.tap(me.at(id), { clickCount: 2, delay: 110 });
  await doubleTap(`menu-${(await me.rowIds())[4]}`);
  await expect(me.at('menu-all')).toBeVisible();
  await expect(me.at('view-picker')).toContainText('(70)');
  await me.page.keyboard.press('Escape');
  await me.lookUp('@c1x');
  await doubleTap('add-follow');
  await me.settled();
  await expect(me.at('player')).toHaveCount(0);
});

test('a week of Shorts hides no video, and a failing channel is named', async ({ me, page, standIn }) => {
  await me.follow('slowloaf', 'benchnotes');
  const video = (id, isShort) => ({
    id,
    title: id,
    isShort,
    publishedAt: Date.now() - (isShort ? 0 : 60000),
    durationSec: 600,
  });
  standIn
    .channel('slowloaf')
    .videos.unshift(
      ...Array.from({ length: 28 }, (item, index) => video(`short0000${index + 10}`, true)),
      video('realvideo00'),
    );
  standIn.channel('benchnotes').feed = 500;
  await me.refresh();
  await expect(me.at('video-realvideo00')).toBeVisible();
  await me.menu('realvideo00', 'all');
  await expect(page.getByText('All caught up')).toHaveCount(0);
  await me.press('feed-incomplete');
  await expect(page.getByRole('dialog')).toContainText('Bench Notes');
});

test('a channel opens from a row and goes back to the same place; the Feed tab again goes to the top', async ({
  me,
  standIn,
}) => {
  await longFeed(me, standIn);
  await scrollTo(me, 2050);
  const { id } = await topRow(me);
  const ids = await me.rowIds();
  await me.menu(ids[ids.indexOf(id) + 1], 'channel');
  await expect(me.at('open-channel')).toContainText('14 unwatched');
  await me.press('back');
  await expect(me.at(`video-${id}`)).toBeInViewport();
  await me.press('tab-feed');
  await expect.poll(() => me.at('feed-list').evaluate((list) => list.scrollTop)).toBe(0);
});

test('a folder is filled by ticks, its chip narrows the Feed, and a landscape phone shows three rows', async ({
  me,
  page,
  standIn,
}) => {
  await longFeed(me, standIn);
  await me.press('tab-channels');
  await me.tap(me.button('New folder'));
  await page.getByLabel('Folder name').fill('Two');
  await me.tap(me.button('Save'));
  await me.press('folder-Two');
  for (const { id } of standIn.channels.slice(0, 2)) await me.press(`file-${id}`);
  await me.press('tab-feed');
  await page.setViewportSize({ width: 844, height: 390 });
  await me.press('chip-Two');
  await expect(me.at('chip-Two')).toContainText('(28)');
  await expect.poll(async () => new Set((await me.rowIds()).map((id) => id.slice(0, 3))).size).toBe(2);
  await expect(me.at(`video-${(await me.rowIds())[2]}`)).toBeInViewport({ ratio: 1 });
});
