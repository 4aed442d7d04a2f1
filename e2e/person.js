const { expect } = require('@playwright/test');

// What a person does with the app, in the words of its screens.
exports.personAt = (page) => {
  const at = (id) => page.getByTestId(id);
  // The app ignores a tap that comes within 400 ms of the last.
  let tappedAt = 0;
  let actions = 0;
  const settled = () => page.waitForTimeout(Math.max(0, tappedAt + 420 - Date.now()));
  async function tap(target, options) {
    await settled();
    await target.click(options);
    tappedAt = Date.now();
    actions++;
  }
  // Screens further back in a stack stay in the page, hidden.
  const press = (id) => tap(at(id).filter({ visible: true }));
  const button = (name) => page.getByRole('button', { name, exact: true });
  const frame = async () => (await at('embed').elementHandle()).contentFrame();

  async function type(id, text) {
    await at(id).fill(text);
    await at(id).press('Enter');
  }
  async function sum() {
    await expect(at('parent-question')).toContainText('+');
    const [a, b] = (await at('parent-question').innerText()).match(/\d+/g).map(Number);
    return a + b;
  }
  const passCheck = async (pin) =>
    pin ? at('parent-input').fill(pin) : type('parent-input', String(await sum()));

  const person = {
    page,
    at,
    tap,
    settled,
    press,
    button,
    type,
    sum,
    passCheck,
    // How many taps and swipes there have been.
    actions: () => actions,
    async swipe(videoId, from, to) {
      const y = (await at(`video-${videoId}`).boundingBox()).y + 30;
      await page.mouse.move(from, y);
      await page.mouse.down();
      await page.mouse.move(to, y, { steps: 12 });
      await page.mouse.up();
      tappedAt = Date.now();
      actions++;
    },
    rows: () => page.locator('[data-testid^="video-"]'),
    // The list reuses its elements, so their order on screen is not their order in the page.
    rowIds: () =>
      person.rows().evaluateAll((rows) =>
        rows
          .map((row) => [row.getBoundingClientRect(), row.dataset.testid.slice(6)])
          .sort(([a], [b]) => a.top - b.top || a.left - b.left)
          .map(([, id]) => id),
      ),
    // Runs `action` on the stand-in player.
    async inPlayer(action, value) {
      const player = await (await frame()).waitForFunction(() => window.standIn);
      return player.evaluate(action, value);
    },
    time: () => person.inPlayer((player) => player.time),
    playing: () => expect.poll(() => person.inPlayer((player) => player.state)).toBe(1),
    async play(videoId) {
      await press(`video-${videoId}`);
      await person.playing();
    },
    async lookUp(text) {
      await press('add-channel');
      await type('add-input', text);
      await expect(at('add-preview')).toBeVisible();
    },
    async follow(...handles) {
      for (const handle of handles) {
        await person.lookUp(`@${handle}`);
        await press('add-follow');
        await expect(at('add-input')).toHaveCount(0);
      }
    },
    async view(name) {
      await press('view-picker');
      await press(`view-${name}`);
    },
    async choose(name, value) {
      await press(`feed-${name}`);
      await press(`${name}-${value}`);
    },
    async menu(videoId, item) {
      await press(`menu-${videoId}`);
      await press(`menu-${item}`);
    },
    async refresh() {
      await press('feed-refresh');
      await expect(at('feed-refresh')).toHaveAttribute('aria-busy', 'false');
    },
    async openSettings(pin) {
      await press('tab-settings');
      await passCheck(pin);
      await expect(at('settings')).toBeVisible();
    },
    // These start and end on the first page of Settings.
    async buy(product = 'lifetime') {
      await press('settings-premium');
      await press(`buy-${product}`);
      await press('sandbox-approve');
      await expect(at('paywall')).toContainText('Premium is active');
      await press('tab-settings');
    },
    async addProfile(name, { isKid = false, handles = [] } = {}) {
      await press('settings-profiles');
      await press('profile-add');
      await at('profile-name').fill(name);
      if (isKid) await press('profile-kid');
      await press('profile-save');
      if (isKid) await press('pin-skip');
      await press(`edit-${name}`);
      await press('profile-channels');
      for (const handle of handles) {
        await press('managed-add');
        await type('add-input', `@${handle}`);
        await press('add-follow');
        await expect(at('add-input')).toHaveCount(0);
      }
      await press('tab-settings');
    },
    async setPin(pin) {
      await press('settings-pin');
      await type('pin-new', pin);
      await type('pin-repeat', pin);
      const code = await at('recovery-code').innerText();
      await press('recovery-done');
      await expect(at('recovery-code')).toHaveCount(0);
      return code;
    },
    async importList(text, name = 'list.opml') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('settings-import')]);
      await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
      await expect(at('import-report')).toBeVisible();
    },
    async switchTo(name, pin) {
      await press('tab-profiles');
      await passCheck(pin);
      await press(`switch-${name}`);
      await expect(at('switcher')).toHaveCount(0);
    },
    // An adult with Premium and a child, Ada, who may watch Tide Pool Club. Ends in Ada's Feed.
    async handToChild(pin) {
      await person.follow('benchnotes');
      await person.openSettings();
      await person.buy();
      await person.addProfile('Ada', { isKid: true, handles: ['tidepoolclub'] });
      const code = pin && (await person.setPin(pin));
      await person.switchTo('Ada', pin);
      return code;
    },
  };
  return person;
};

// `groups` maps a folder's name, or '' for none, to channels.
exports.opmlOf = (groups) => {
  const outline = ({ id, title }) =>
    `<outline text="${title}" xmlUrl="https://www.youtube.com/feeds/videos.xml?channel_id=${id}"/>`;
  const group = ([name, channels]) =>
    name
      ? `<outline text="${name}">${channels.map(outline).join('')}</outline>`
      : channels.map(outline).join('');
  return `<opml version="1.0"><body>${Object.entries(groups).map(group).join('')}</body></opml>`;
};
