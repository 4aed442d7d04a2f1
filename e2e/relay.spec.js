const { execFile } = require('node:child_process');
const http = require('node:http');
const { promisify } = require('node:util');
const { expect, test } = require('@playwright/test');
const { createRelay } = require('../dev/relay');
const { serve } = require('../dev/serve');
const { createStandIn } = require('../dev/standIn');
const { personAt } = require('./person');

const listen = (handler) =>
  new Promise((resolve) => {
    const server = http
      .createServer(handler)
      .listen(0, '127.0.0.1', () =>
        resolve(Object.assign(server, { url: `http://127.0.0.1:${server.address().port}` })),
      );
  });

test('the app works through the relay', async ({ page }) => {
  const upstream = await serve(createStandIn().answer);
  const site = await serve(createRelay(`${upstream.url}/platform`));
  await page.goto(site.url);
  const me = personAt(page);
  await me.follow('slowloaf');
  await me.play('slowloaf000');
  await expect(me.at('description')).toContainText('Rye bread');
  await Promise.all([site.close(), upstream.close()]);
});

test('the relay takes only GETs for platform paths from loopback names, and follows no redirect away', async ({
  request,
}) => {
  const strayed = [];
  const elsewhere = await listen((incoming, response) => response.end(String(strayed.push(incoming.url))));
  const redirects = { '/c/moved': '/@name', '/c/away': `${elsewhere.url}/@name` };
  const upstream = await listen(({ url, headers }, response) =>
    redirects[url]
      ? response.writeHead(302, { location: redirects[url] }).end()
      : response.end(`${url} ${headers.cookie}`),
  );
  const site = await serve(createRelay(upstream.url));
  const ask = (path, options) => request.fetch(`${site.url}/platform${path}`, options);

  expect(await (await ask('/c/moved', { headers: { cookie: 'mine=1' } })).text()).toBe('/@name SOCS=CAE=');
  const refused = [
    ask('/c/away'),
    ask('/youtubei/v1/player'),
    ask('/redirect?q=x'),
    ask('/@name', { headers: { host: 'site.test' } }),
    ask('/@name', { method: 'POST' }),
  ];
  expect((await Promise.all(refused)).map((answer) => answer.status())).toEqual([403, 403, 403, 403, 405]);
  expect(strayed).toEqual([]);
  await site.close();
  [upstream, elsewhere].forEach((server) => server.close());
});

test('the live check reads every kind of answer from the stand-in, and has no address of its own', async () => {
  const standIn = createStandIn();
  const site = await serve(standIn.answer);
  const run = (...args) =>
    promisify(execFile)(process.execPath, [require.resolve('../dev/checkLive'), ...args]).catch(
      (error) => error,
    );
  const address = `${site.url}/platform`;
  expect((await run(address, '@slowloaf')).stdout.match(/^ok /gm)).toHaveLength(12);
  standIn.channel('slowloaf').uploads = '<html>New design</html>';
  expect(await run(address, '@slowloaf')).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('FAIL Videos tab'),
  });
  expect((await run()).code).toBe(2);
  await site.close();
});
