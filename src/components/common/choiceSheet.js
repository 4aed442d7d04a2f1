import { CHOICES } from '../../rules/family/preferences';

export const choiceLabel = (t, name, value) => t(`${name === 'defaultView' ? 'view' : name}.${value}`);

// The sheet for one preference, in the Feed and in Settings alike.
export const choiceSheet = (t, name, current, choose, values = CHOICES[name]) => ({
  title: t(`preference.${name}`),
  options: values.map((value) => ({
    testID: `${name}-${value}`,
    title: choiceLabel(t, name, value),
    isSelected: value === current,
    onPress: () => choose(value),
  })),
});
