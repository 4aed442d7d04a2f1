import { ACCENT_NAMES, AVATAR_ICONS } from '../../config/theme';
import { hashOf } from '../../utils/text';

const CHILD_ICONS = AVATAR_ICONS.slice(1);

// A profile that has not chosen a picture still gets one that tells a child from an adult.
export function avatarIconOf({ id = '', avatarIcon, isKid }) {
  if (AVATAR_ICONS.includes(avatarIcon)) return avatarIcon;
  return isKid ? CHILD_ICONS[hashOf(id) % CHILD_ICONS.length] : AVATAR_ICONS[0];
}

// For a new profile: a colour and a picture that the others do not have, while there are any.
export const unusedLook = (profiles) => ({
  avatarColor: ACCENT_NAMES[profiles.length % ACCENT_NAMES.length],
  avatarIcon:
    CHILD_ICONS.find((icon) => !profiles.some((profile) => avatarIconOf(profile) === icon)) ?? CHILD_ICONS[0],
});
