const { feed } = require('../dev/standIn/markup');
const { expect, test } = require('./fixtures');
const { personAt } = require('./person');

test('the app contacts no host but the platform’s', async ({ me, page, standIn }) => {
  const asked = [];
  page.context().on('request', (request) => asked.push(new URL(request.url())));
  await page.reload();
  const channel = standIn.channel('slowloaf');
  channel.feed = feed(channel, channel.videos, 'https://tracker.test');
  await me.follow('slowloaf');
  await me.play('slowloaf000');
  await me.openSettings();
  await me.buy();
  await me.press('settings-privacy');
  await expect(
    page.frameLocator('iframe[title="Privacy"]').getByText('not affiliated with any video platform'),
  ).toBeVisible();
  expect(new Set(asked.map((url) => url.hostname).filter(Boolean))).toEqual(
    new Set(['127.0.0.1', 'i.ytimg.com']),
  );
});

test('a PIN holds across a reload, browser history and a lock-out', async ({ me, page }) => {
  await me.handToChild('0420');
  await me.openSettings('0420');
  expect(await page.evaluate(() => history.length)).toBe(2);
  await page.reload();
  await expect(me.at('video-tidepool000')).toBeVisible();
  await me.press('tab-settings');
  for (let tries = 0; tries < 5; tries++) {
    await expect(me.at('parent-input')).toHaveValue('');
    await me.passCheck('1111');
  }
  await expect(me.at('parent-wait')).toBeVisible();
  await page.reload();
  await me.press('tab-profiles');
  await expect(me.at('parent-wait')).toContainText(/\d\d seconds/);
  await expect(me.at('parent-input')).toHaveCount(0);
});

test('a second tab takes over, and the first loses nothing', async ({ me, page }) => {
  await me.follow('slowloaf');
  const second = personAt(await page.context().newPage());
  await second.page.goto(page.url());
  await second.menu('slowloaf000', 'watched');
  await expect(page.getByText('Open in another tab')).toBeVisible();
  await me.tap(me.button('Use it here'));
  await expect.poll(me.rowIds).toEqual(['slowloaf001', 'slowloaf003']);
});

test('full storage is shown, and the mark is saved once there is room', async ({ me, page }) => {
  await me.follow('slowloaf');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await me.menu('slowloaf000', 'watched');
  await expect(page.getByText('Couldn’t save your latest changes')).toBeVisible();
  await page.evaluate(() => window.makeRoom() && null);
  await expect(page.getByText('Couldn’t save your latest changes')).toHaveCount(0);
  await page.reload();
  await expect.poll(me.rowIds).toEqual(['slowloaf001', 'slowloaf003']);
});

test('a backup downloads, and Welcome on a new device restores it', async ({ me, page, browser }) => {
  await me.follow('slowloaf');
  await me.menu('slowloaf000', 'watched');
  await me.openSettings();
  const [download] = await Promise.all([page.waitForEvent('download'), me.press('settings-backup')]);
  const other = personAt(await browser.newPage());
  await other.page.goto(page.url());
  const [chooser] = await Promise.all([
    other.page.waitForEvent('filechooser'),
    other.press('welcome-restore'),
  ]);
  await chooser.setFiles(await download.path());
  await expect(other.at('restore-report')).toContainText('Added 1 channel, 1 watched mark.');
  await expect.poll(other.rowIds).toEqual(['slowloaf001', 'slowloaf003']);
  await other.page.close();
});

test('sync writes one file in the picked folder, and merges it at launch', async ({ me, page }) => {
  // The origin's private file system gives a real folder handle without the system's picker.
  await page.addInitScript(() => (window.showDirectoryPicker = () => navigator.storage.getDirectory()));
  await page.reload();
  await me.follow('slowloaf');
  await me.openSettings();
  await me.press('settings-sync');
  await expect(me.at('settings-sync')).toContainText('Synced');
  await page.evaluate(async () => {
    const handle = await (
      await navigator.storage.getDirectory()
    ).getFileHandle('channel-feed-reader-sync.json');
    const file = JSON.parse(await (await handle.getFile()).text());
    file.records.push({
      recordId: 'watched/me/slowloaf001',
      modifiedAt: 1,
      deleted: false,
      watched: true,
      at: 1,
    });
    const stream = await handle.createWritable();
    await stream.write(JSON.stringify(file));
    await stream.close();
  });
  await page.reload();
  await expect.poll(me.rowIds).toEqual(['slowloaf000', 'slowloaf003']);
});
