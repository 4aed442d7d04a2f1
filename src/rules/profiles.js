import { ACCENT_NAMES } from '../config/theme';
import { cleanLine, compareText, fold, lengthOf } from '../utils/text';

const FIRST_PROFILE_ID = 'me';

export const oldestFirst = (a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id);

export const firstAdultOf = (profiles) => profiles.find((profile) => !profile.isKid);

export const isLastAdult = (profile, profiles) =>
  !profile.isKid && profiles.every((other) => other.isKid || other.id === profile.id);

// Its id and fields follow from the profiles alone, so two devices that each make one end with the same one.
export function defaultAdult(profiles, name) {
  const isTaken = (id) => profiles.some((profile) => profile.id === id);
  let id = FIRST_PROFILE_ID;
  for (let number = 2; isTaken(id); number++) id = `${FIRST_PROFILE_ID}-${number}`;
  return { id, name, avatarColor: ACCENT_NAMES[0], isKid: false, createdAt: 0 };
}

// For profiles and folders. Gives the code of what is wrong with a name, or null.
export function nameFault(name, max, takenNames) {
  const clean = cleanLine(name);
  if (!clean) return 'nameEmpty';
  if (lengthOf(clean) > max) return 'nameTooLong';
  return takenNames.some((taken) => fold(taken) === fold(clean)) ? 'nameTaken' : null;
}
