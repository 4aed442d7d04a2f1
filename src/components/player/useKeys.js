// Phones have no player shortcuts.
export function useKeys() {}
