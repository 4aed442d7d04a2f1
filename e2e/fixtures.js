const base = require('@playwright/test');
const { serve } = require('../dev/serve');
const { createStandIn } = require('../dev/standIn');
const { personAt } = require('./person');

// Each test has its own stand-in and an empty library, and fails on any error or warning in the console.
exports.test = base.test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  standIn: async ({}, provide) => provide(createStandIn()),
  async me({ page, standIn }, provide) {
    const site = await serve(standIn.answer);
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      // Chromium logs each 404, which is how YouTube says "no members-only videos", and any same-origin sandbox.
      const isExpected = /Failed to load resource|can escape its sandboxing/.test(message.text());
      if (['error', 'warning'].includes(message.type()) && !isExpected) complaints.push(message.text());
    });
    await page.goto(site.url);
    await provide(personAt(page));
    await site.close();
    base.expect(complaints).toEqual([]);
  },
});
exports.expect = base.expect;
