import noop from 'lodash/noop';
import once from 'lodash/once';
import { LOG_ENTRIES_MAX } from '../../config/limits';
import { describeError } from '../../utils/errorText';
import { Problem } from '../../utils/problem';
import { isNumber, isText, listOf, parseJson, shape } from '../../utils/validators';

// Apart from the library's keys and its writer, so that it works when they do not.
const KEY = 'log';
const isLog = listOf(shape({ at: isNumber, text: isText }));

// The latest unexpected errors. They stay on the device unless a person shares them.
export function createLogStore({ services, makeStore }) {
  // Quiet, since an error may be logged while a screen is being drawn.
  const store = makeStore({ entries: [] }, { isQuiet: true });
  let turn = Promise.resolve();
  let stopWatching;

  const readStored = once(async () => {
    const entries = parseJson(await services.keyValue.get(KEY));
    if (isLog(entries)) store.setState({ entries });
  });

  async function append(entry) {
    await readStored().catch(noop);
    const others = store.getState().entries.filter(({ text }) => text !== entry.text);
    const entries = [entry, ...others].slice(0, LOG_ENTRIES_MAX);
    store.setState({ entries });
    await services.keyValue.setMany([[KEY, JSON.stringify(entries)]]);
  }

  // A Problem is expected and has its own message, so it is not logged.
  function record(error) {
    if (error?.isProblem) return;
    services.errors.print(error);
    const entry = { at: services.clock.now(), text: describeError(error) };
    turn = turn.then(() => append(entry)).catch(noop);
  }

  const text = () =>
    store
      .getState()
      .entries.map((entry) => `${new Date(entry.at).toISOString()}\n${entry.text}\n`)
      .join('\n');

  return {
    store,
    record,
    // What to tell a person of any error. One that nobody expected is logged, and gets the fallback's message.
    asProblem(error, fallbackCode) {
      record(error);
      return error?.isProblem ? error : new Problem(fallbackCode);
    },
    read: () => readStored().catch(noop),
    share: () => services.files.share('channel-feed-reader-log.txt', text(), 'text/plain'),
    load: () => void (stopWatching = services.errors.watchUncaught(record)),
    stop: () => stopWatching?.(),
  };
}
