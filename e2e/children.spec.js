const { KIDS } = require('../src/data/suggestedChannels.json');
const { expect, test } = require('./fixtures');

test('two children with five channels each are set up in at most 30 taps, typing aside', async ({
  me,
  page,
}) => {
  async function child(name, picture, style, channels) {
    await me.at('profile-name').fill(name);
    for (const id of [`look-${picture}`, `style-${style}`, 'setup-next']) await me.press(id);
    for (const { id } of channels) await me.press(`tick-${id}`);
    await me.press('setup-next');
    await me.press('limit-30');
  }
  await me.press('welcome-child');
  await me.passCheck();
  await me.press('buy-yearly');
  await me.press('sandbox-approve');
  await child('Mia', 'fish', 'list', KIDS.slice(0, 5));
  await me.type('pin-new', '0420');
  await me.at('pin-repeat').fill('0420');
  await me.tap(me.at('pin-continue'), { clickCount: 2, delay: 110 });
  await me.press('recovery-done');
  await me.press('setup-another');
  await child('Leo', 'rocket', 'pictures', KIDS.slice(5, 10));
  await me.press('setup-next');
  expect(me.actions()).toBeLessThanOrEqual(30);

  await page.reload();
  await expect(page.locator('[data-testid^="channel-"]')).toHaveCount(5);
  await me.press(`channel-${KIDS[5].id}`);
  await me.tap(me.rows().first());
  await me.playing();
  expect(await me.at('embed').boundingBox()).toMatchObject({ width: 390, height: 844 });
  await me.press('player-close');
  await me.switchTo('Mia', '0420');
  await expect(me.at('active-profile')).toContainText('Mia');
});

test('the limit stops a child, holds against the clock, and shows in the record, where a video is blocked', async ({
  me,
  page,
}) => {
  await page.clock.install();
  await page.reload();
  await me.handToChild();
  const openChildPage = async (row) => {
    await me.openSettings();
    for (const id of ['settings-profiles', 'edit-Ada', row]) await me.press(id);
  };
  await openChildPage('profile-limit');
  await me.press('limit-5');
  await me.press('tab-feed');
  await me.play('tidepool000');
  await page.clock.runFor(290000);
  await expect(me.at('player').getByTestId('time-left')).toContainText('1 min left');
  await page.clock.runFor(11000);
  await expect(me.at('times-up')).toBeVisible();
  await page.clock.fastForward('30:00:00');
  await page.reload();
  await expect(me.at('times-up')).toBeVisible();

  await openChildPage('profile-activity');
  await expect(me.at('activity-chart')).toContainText('Today: 5 min');
  await me.press('block-tidepool000');
  await me.press('tab-feed');
  await me.press('more-time');
  await me.passCheck();
  await expect.poll(me.rowIds).toEqual(['tidepool001', 'tidepool003']);
});
