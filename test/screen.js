import '../src/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '../src/navigation/Root';
import { settle } from './phone';

// Screen transitions run on these timers. The app's own run on the phone's fake clock.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

export async function doing(action) {
  await act(async () => {
    await action();
    await settle();
  });
  await act(async () => jest.advanceTimersByTime(1000));
}

export async function show(phone) {
  render(<Root app={phone.app} relaunch={() => {}} />);
  await doing(() => {});
  return phone;
}

export const has = (id) => screen.queryAllByTestId(id).length > 0;
let touchTime = 0;
// A tap, `afterMs` after the one before.
export const tap = (element, afterMs = 1000) =>
  void fireEvent.press(element, { nativeEvent: { timestamp: (touchTime += afterMs) } });
// A handler may wait for the next thing that a test does, so its promise is not awaited.
export const press = (id, afterMs) => doing(() => tap(screen.getByTestId(id), afterMs));
export const pressText = (text) => doing(() => tap(screen.getByText(text)));
export const rowIds = () =>
  screen
    .queryAllByTestId(/^video-/)
    .map((row) => row.props.testID.slice(6))
    .sort();

export async function type(id, text, { submits = true } = {}) {
  await doing(() => fireEvent.changeText(screen.getByTestId(id), text));
  if (submits) await doing(() => fireEvent(screen.getByTestId(id), 'submitEditing'));
}

export function sum() {
  const [a, b] = screen.getByTestId('parent-question').props.children.match(/\d+/g).map(Number);
  return a + b;
}
export const passSum = () => type('parent-input', String(sum()));

// The player's WebView, and what its page would post.
export const embed = () => screen.getByTestId('embed', { includeHiddenElements: true }).props;
export const pageConfig = () => JSON.parse(embed().source.html.match(/const config = (.*);/)[1]);
export function post(fields) {
  const data = JSON.stringify({
    playSession: pageConfig().playSession,
    type: 'sample',
    state: 1,
    duration: 900,
    time: 0,
    ...fields,
  });
  return doing(() => embed().onMessage({ nativeEvent: { data } }));
}
export function lastCommand() {
  const [script] = require('react-native-webview').injectJavaScript.mock.calls.at(-1);
  const { command, value } = JSON.parse(script.match(/^window\.obey\((.*)\); true;$/)[1]);
  return [command, value];
}
