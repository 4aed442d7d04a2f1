const PATHS =
  /^\/(feeds\/videos\.xml|iframe_api|watch|results|(@[^/]+|(channel|c|user)\/[^/]+|(?!redirect$|attribution_link$)[\w%.-]+)(\/(featured|videos|streams))?)$/;
const REDIRECTS_MAX = 3;
const BYTES_MAX = 8 * 1024 * 1024;
const HEADERS = {
  'User-Agent':
    'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36',
  Cookie: 'SOCS=CAE=',
};

async function bodyOf(response) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > BYTES_MAX) throw new Error('Too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

// Fetches YouTube's feeds, pages and player script for the browser build. Nothing of the browser's request
// but its path goes on, and no redirect leads off `upstream`.
exports.createRelay = (upstream = 'https://www.youtube.com') => {
  const isAllowed = (url) =>
    url.href.startsWith(`${upstream}/`) && PATHS.test(url.origin.concat(url.pathname).slice(upstream.length));
  return async (path) => {
    try {
      let url = new URL(upstream + path);
      for (let hops = 0; hops <= REDIRECTS_MAX && isAllowed(url); hops++) {
        const response = await fetch(url, {
          headers: HEADERS,
          redirect: 'manual',
          signal: AbortSignal.timeout(15000),
        });
        const location = response.headers.get('location');
        if (!location)
          return {
            status: response.status,
            type: response.headers.get('content-type')?.split(';')[0],
            date: response.headers.get('date'),
            body: await bodyOf(response),
          };
        url = new URL(location, url);
      }
      return { status: 403 };
    } catch {
      return { status: 502 };
    }
  };
};
