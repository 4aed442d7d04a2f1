import { ACCENT_NAMES } from '../../config/theme';
import { isFlag, isNumber, isText, listOf, oneOf, shape } from '../../utils/validators';
import { DEFAULT_BUTTONS } from '../player/playerButtons';

// The first of each is the default.
export const CHOICES = {
  defaultView: ['unwatched', 'later', 'history', 'all'],
  sort: ['newest', 'oldest'],
  grouping: ['none', 'channel', 'folder'],
  layout: ['rows', 'grid', 'large'],
  accent: ACCENT_NAMES,
  style: ['list', 'pictures'],
};

const isMinutes = (value) => isNumber(value) && value >= 0;

const PREFERENCES = {
  hideShorts: { initial: true, isValid: isFlag },
  hideMembersOnly: { initial: true, isValid: isFlag },
  // 0 is no limit, and a weekend with null has the weekdays' limit.
  dailyMinutes: { initial: 0, isValid: isMinutes },
  weekendMinutes: { initial: null, isValid: isMinutes },
  // In minutes since midnight.
  allowedHours: { initial: null, isValid: shape({ from: isMinutes, to: isMinutes }) },
  speed: { initial: 1, isValid: (value) => isNumber(value) && value > 0 },
  captions: { initial: false, isValid: isFlag },
  hideStreams: { initial: false, isValid: isFlag },
  hideSaved: { initial: false, isValid: isFlag },
  collapsedGroups: { initial: [], isValid: listOf(isText) },
  buttons: { initial: DEFAULT_BUTTONS, isValid: listOf(shape({ kind: isText, visible: isFlag })) },
  ...Object.fromEntries(
    Object.entries(CHOICES).map(([name, choices]) => [
      name,
      { initial: choices[0], isValid: oneOf(choices) },
    ]),
  ),
};

// Anyone may change these from their own Feed or Player. The rest are behind the parent check.
export const OWN_PREFERENCES = ['sort', 'grouping', 'layout', 'collapsedGroups', 'speed', 'captions'];

export const preferencesOf = (records) =>
  Object.fromEntries(
    Object.entries(PREFERENCES).map(([name, { initial, isValid }]) => {
      const value = records.get(name)?.value;
      return [name, isValid(value) ? value : initial];
    }),
  );
