import { LOCK_OUT_MS, PIN_MAX, PIN_MIN, SUM_MAX, SUM_MIN, TRIES_BEFORE_WAIT } from '../../config/limits';

export const NO_TRIES = { wrong: 0, waitMs: 0 };

// A try is spent before it is judged, so killing the app at the right moment gains nothing.
export function spendTry({ wrong }) {
  return { wrong: wrong + 1, waitMs: (wrong + 1) % TRIES_BEFORE_WAIT === 0 ? LOCK_OUT_MS : 0 };
}

export function makeSum(randomBelow, previous) {
  const span = SUM_MAX - SUM_MIN + 1;
  const a = SUM_MIN + randomBelow(span);
  const b = randomBelow(span);
  // Never the same total twice running, or a refused answer would teach something.
  const shift = previous && a + SUM_MIN + b === previous.a + previous.b ? 1 : 0;
  return { a, b: SUM_MIN + ((b + shift) % span) };
}

export const isRightSum = ({ a, b }, answer) => answer.normalize('NFKC').trim() === String(a + b);

export const isValidPin = (pin) => /^\d+$/.test(pin) && pin.length >= PIN_MIN && pin.length <= PIN_MAX;

// No 0, 1, I, L, O or U: nothing that handwriting confuses.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export function makeRecoveryCode(randomBelow) {
  const block = () =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomBelow(CODE_ALPHABET.length)]).join('');
  return [block(), block(), block()].join('-');
}

export const plainRecoveryCode = (typed) => typed.toUpperCase().replace(/[^A-Z\d]/g, '');
