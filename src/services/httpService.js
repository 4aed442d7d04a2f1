import { Axios } from 'axios';
import once from 'lodash/once';
import { FETCH_TIMEOUT_MS } from '../config/limits';
import { Problem } from '../utils/problem';

// Without axios's defaults, which it would merge afresh into each of a thousand requests.
const client = once(
  () =>
    new Axios({
      adapter: 'xhr',
      timeout: FETCH_TIMEOUT_MS,
      responseType: 'text',
      withCredentials: false,
      withXSRFToken: false,
    }),
);

// Gives { status, text, url, date } for any answer, `url` being where redirects led. Throws a Problem for none.
export async function getText(url, { maxBytes, headers }) {
  const controller = new AbortController();
  const response = await client()
    .get(url, {
      headers,
      signal: controller.signal,
      onDownloadProgress: ({ loaded, total }) =>
        Math.max(loaded, total ?? 0) > maxBytes && controller.abort(),
    })
    .catch(() => {
      throw new Problem(controller.signal.aborted ? 'tooLarge' : 'unreachable');
    });
  const text = response.data ?? '';
  if (text.length > maxBytes) throw new Problem('tooLarge');
  return {
    status: response.status,
    text,
    url: response.request?.responseURL || url,
    date: response.headers.date,
  };
}
