const ADDRESS = 'https://platform.test/feed';
let request;

// What axios uses of the XMLHttpRequest that React Native gives it.
global.XMLHttpRequest = class extends EventTarget {
  onloadend = null;
  headers = {};
  open = () => (request = this);
  setRequestHeader = (name, value) => (this.headers[name] = value);
  getAllResponseHeaders = () => 'Date: Fri, 15 Jan 2027 12:00:00 GMT';
  send = jest.fn();
  abort = jest.fn();
};
const { getText } = require('./httpService');

function ask(action) {
  const answer = getText(ADDRESS, { maxBytes: 100, headers: { Cookie: 'SOCS=CAE=' } });
  action();
  return answer.catch((problem) => problem.code);
}
const answerWith = (fields) => () => Object.assign(request, fields).onloadend();

test('any status is an answer, text stays text, and no stored cookie is sent', async () => {
  const answer = await ask(answerWith({ status: 404, responseText: '{"a":1}', responseURL: `${ADDRESS}2` }));
  expect(answer).toEqual({
    status: 404,
    text: '{"a":1}',
    url: `${ADDRESS}2`,
    date: 'Fri, 15 Jan 2027 12:00:00 GMT',
  });
  expect(request).toMatchObject({ timeout: 15000, withCredentials: false, headers: { Cookie: 'SOCS=CAE=' } });
});

test('no answer is "unreachable"', async () => {
  expect([await ask(() => request.ontimeout()), await ask(() => request.onerror())]).toEqual([
    'unreachable',
    'unreachable',
  ]);
});

test('a download is stopped once it passes the limit, and refused if it arrives whole', async () => {
  const progress = Object.assign(new Event('progress'), { loaded: 101 });
  expect(await ask(() => request.dispatchEvent(progress))).toBe('tooLarge');
  expect(request.abort).toHaveBeenCalled();
  expect(await ask(answerWith({ status: 200, responseText: 'x'.repeat(101) }))).toBe('tooLarge');
});
