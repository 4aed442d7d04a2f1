import { cleanLine, fold, lengthOf } from '../../utils/text';

// A letter, digit, punctuation or symbol, but none of those that are drawn as blanks.
const VISIBLE = /(?![\u115f\u1160\u2800\u3164\uffa0])[\p{L}\p{N}\p{P}\p{S}]/u;

// For profiles and folders. Gives the code of what is wrong with a name, or null.
export function nameFault(name, max, takenNames) {
  const clean = cleanLine(name);
  if (!VISIBLE.test(clean)) return 'nameEmpty';
  if (lengthOf(clean) > max) return 'nameTooLong';
  return takenNames.some((taken) => fold(taken) === fold(clean)) ? 'nameTaken' : null;
}
