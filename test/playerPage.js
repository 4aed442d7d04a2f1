import fs from 'node:fs';
import vm from 'node:vm';
import { PLAYER_SCRIPT } from '../src/utils/player/playerScript';
import { settle } from './phone';

const STAND_IN = fs
  .readFileSync(require.resolve('../dev/standIn/player'), 'utf8')
  .replace('module.exports =', '');

// Runs the real player page, with the stand-in's player in it, for the session that the phone has open.
// While `isSuspended`, the app hears nothing from it.
export function loadPlayerPage(phone, { playsInBackground = false } = {}) {
  const { player } = phone.app;
  const { id, ...playSession } = player.store.getState().playSession;
  const { clock } = phone;
  const isOpen = () => page.isSuspended || phone.app.player.store.getState().playSession?.id === id;
  const later = (action) => Promise.resolve().then(action);
  const listeners = {};
  const element = () => ({ replaceWith() {}, setAttribute() {}, removeAttribute() {}, getAttribute() {} });
  const document = {
    hidden: false,
    body: { inert: playSession.isKid, classList: { toggle: (name, isOn) => (page.isCovered = isOn) } },
    head: { appendChild() {} },
    createElement: element,
    getElementById: element,
    querySelector: element,
    addEventListener: (name, listener) => (listeners[name] = listener),
  };
  const every = (action, ms) => clock.after(ms, () => isOpen() && [action(), every(action, ms)]);
  const window = vm.createContext({
    document,
    config: { ...playSession, playSession: id, playsInBackground },
    performance: { now: clock.steadyNow },
    Date: { now: clock.now },
    setTimeout: (action, ms, ...args) => clock.after(ms, () => action(...args)),
    clearTimeout: (cancel) => cancel?.(),
    setInterval: every,
    addEventListener() {},
    ReactNativeWebView: { postMessage: (text) => page.isSuspended || later(() => player.receive(text)) },
  });
  window.window = window;
  const page = {
    document,
    isSuspended: false,
    setHidden(isHidden) {
      document.hidden = isHidden;
      listeners.visibilitychange();
    },
  };
  const videos = { [playSession.videoId]: phone.standIn.video(playSession.videoId) };
  vm.runInContext(`${PLAYER_SCRIPT};(${STAND_IN.replace(/;\s*$/, '')})(${JSON.stringify(videos)})`, window);
  player.connect((message) => later(() => window.obey(message)));
  return Object.assign(page, { player: window.standIn });
}

export async function openInPage(phone, id, options) {
  phone.app.player.open(phone.video(id));
  await settle();
  const page = loadPlayerPage(phone, options);
  await phone.clock.advance(100);
  return page;
}
