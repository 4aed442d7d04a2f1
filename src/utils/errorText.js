import { LOG_FRAMES_MAX, LOG_LINE_MAX } from '../config/limits';

const FRAME = /^\s+at |^[^\s@]*@\S+:\d+/;
const QUOTED = /(["'`“]).*\1|["“].*/g;
const ADDRESS = /\w+:\/\/\S+/g;
// Anything with a digit, and anything as long as a video's id or a recovery code.
const SECRET = /[\w-]*\d[\w-]*|[\w-]{11,}/g;

// An error with its stack. A message can quote whatever was being read, such as a PIN, a title or a video's id,
// so all that could be data is left out of it.
export function describeError(error) {
  const [message] = String(error?.message ?? error)
    .slice(0, LOG_LINE_MAX)
    .split('\n');
  const frames = String(error?.stack ?? '')
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => FRAME.test(line))
    .slice(0, LOG_FRAMES_MAX)
    .map((line) => `  ${line.trim().slice(0, LOG_LINE_MAX)}`);
  const plain = message.replace(QUOTED, '…').replace(ADDRESS, '…').replace(SECRET, '…');
  return [`${error?.name ?? 'Error'}: ${plain}`, ...frames].join('\n');
}
