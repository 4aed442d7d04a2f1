const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.\d+\.\d+\.\d+)$/;
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFIX = '/platform';

// Answers /platform/… with `answer(path, { base })`, which gives { status, type, body, date }, and leaves the rest to
// `otherwise`. Expo's server also listens on the network, for phones, so callers are checked here.
exports.mountPlatform = (answer, otherwise) => async (request, response, next) => {
  if (!request.url.startsWith(`${PREFIX}/`)) return otherwise(request, response, next);
  const { host } = request.headers;
  if (!LOOPBACK_ADDRESS.test(request.socket.remoteAddress) || !LOOPBACK_HOST.test(host))
    return response.writeHead(403).end();
  if (request.method !== 'GET') return response.writeHead(405).end();
  const {
    status = 200,
    type = 'text/html',
    body = '',
    date,
  } = await answer(request.url.slice(PREFIX.length), { base: `http://${host}${PREFIX}` });
  // YouTube's pages are data here, and must never run as this origin's own.
  const headers = {
    'Content-Type': `${type}; charset=utf-8`,
    ...(date && { Date: date }),
    'Cache-Control': 'no-store',
    'Content-Security-Policy': 'sandbox',
  };
  return response.writeHead(status, headers).end(body);
};
