import { ACCENT_NAMES } from '../config/theme';
import { isFlag, isText, listOf, oneOf, shape } from '../utils/shape';
import { DEFAULT_BUTTONS } from './playerButtons';

// The first of each is the default.
export const CHOICES = {
  defaultView: ['unwatched', 'later', 'history', 'all'],
  sort: ['newest', 'oldest'],
  grouping: ['none', 'channel', 'folder'],
  layout: ['rows', 'grid', 'large'],
  accent: ACCENT_NAMES,
};

const PREFERENCES = {
  hideShorts: { initial: true, isValid: isFlag },
  hideMembersOnly: { initial: true, isValid: isFlag },
  collapsedGroups: { initial: [], isValid: listOf(isText) },
  buttons: { initial: DEFAULT_BUTTONS, isValid: listOf(shape({ kind: isText, visible: isFlag })) },
  ...Object.fromEntries(
    Object.entries(CHOICES).map(([name, choices]) => [
      name,
      { initial: choices[0], isValid: oneOf(choices) },
    ]),
  ),
};

// Anyone may change these from their own Feed. The rest are behind the parent check.
export const FEED_PREFERENCES = ['sort', 'grouping', 'layout', 'collapsedGroups'];

export const preferencesOf = (records) =>
  Object.fromEntries(
    Object.entries(PREFERENCES).map(([name, { initial, isValid }]) => {
      const value = records.get(name)?.value;
      return [name, isValid(value) ? value : initial];
    }),
  );
