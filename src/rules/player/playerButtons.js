const BUTTON_KINDS = [
  'captions',
  'quality',
  'back',
  'forward',
  'speed',
  'later',
  'share',
  'open',
  'next',
  'pip',
  'tv',
];

// Quality leads into the embed's own menu, which a child cannot touch.
const NEVER_FOR_KIDS = ['share', 'open', 'quality'];

export const DEFAULT_BUTTONS = BUTTON_KINDS.map((kind) => ({ kind, visible: true }));

// The buttons that this profile can have on this device, in its order. Kinds that it never placed come last.
export function arrangeButtons(stored, { isKid, hasPip }) {
  const kinds = new Set([...stored.map(({ kind }) => kind), ...BUTTON_KINDS]);
  return [...kinds]
    .filter(
      (kind) =>
        BUTTON_KINDS.includes(kind) &&
        !(isKid && NEVER_FOR_KIDS.includes(kind)) &&
        (hasPip || kind !== 'pip'),
    )
    .map((kind) => ({ kind, visible: stored.find((button) => button.kind === kind)?.visible ?? true }));
}

// Buttons that this device lacks keep their setting for a device that has them.
export const withArrangement = (stored, arranged) => [
  ...arranged,
  ...stored.filter(({ kind }) => !arranged.some((button) => button.kind === kind)),
];

export function moveButton(buttons, from, to) {
  const moved = buttons.filter((button, index) => index !== from);
  moved.splice(to, 0, buttons[from]);
  return moved;
}
