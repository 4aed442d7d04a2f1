import { PLAYER_STATE } from '../../config/platform';
import { isFlag, isNumber, isText, listOf, oneOf, optional, parseJson, shape } from '../validators';

const MESSAGE_MAX = 2000;
const isSeconds = (value) => isNumber(value) && value >= 0;

const hasEnvelope = shape({ playSession: isText, type: isText });

const BODIES = new Map([
  ['ready', shape({})],
  ['unreachable', shape({})],
  ['error', shape({ code: optional(isNumber) })],
  ['captions', shape({ captions: oneOf(['on', 'off', 'none']) })],
  [
    'sample',
    shape({
      state: oneOf(Object.values(PLAYER_STATE)),
      time: isSeconds,
      duration: isSeconds,
      videoId: optional(isText),
      isLive: optional(isFlag),
      isMoving: optional(isFlag),
      playedMs: optional(isSeconds),
      isStopped: optional(isFlag),
      rate: optional(isNumber),
      rates: optional(listOf(isNumber)),
      quality: optional(isText),
    }),
  ],
]);

// Gives a message from the player page, or null for anything else.
export function parsePlayerMessage(text) {
  const message = isText(text) && text.length <= MESSAGE_MAX ? parseJson(text) : undefined;
  return hasEnvelope(message) && BODIES.get(message.type)?.(message) ? message : null;
}
