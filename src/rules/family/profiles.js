import { ACCENT_NAMES } from '../../config/theme';
import { compareText } from '../../utils/text';

export const FIRST_PROFILE_ID = 'me';

export const oldestFirst = (a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id);

export const firstAdultOf = (profiles) => profiles.find((profile) => !profile.isKid);

export const isLastAdult = (profile, profiles) =>
  !profile.isKid && profiles.every((other) => other.isKid || other.id === profile.id);

// Its id follows from those that were ever taken, so two devices that each make one end with the same one.
export function defaultAdult(isTaken, name) {
  let id = FIRST_PROFILE_ID;
  for (let number = 2; isTaken(id); number++) id = `${FIRST_PROFILE_ID}-${number}`;
  return { id, name, avatarColor: ACCENT_NAMES[0], isKid: false, createdAt: 0 };
}
