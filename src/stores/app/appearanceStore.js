import { oneOf, shape } from '../../utils/validators';

export const APPEARANCES = ['system', 'light', 'dark'];

// Light or dark, for this device whoever is using it.
export function createAppearanceStore({ services, makeDeviceStore, parentSession }) {
  const saved = makeDeviceStore('appearance', { choice: 'system' }, shape({ choice: oneOf(APPEARANCES) }));
  const get = () => saved.get().choice;
  return {
    get,
    set: parentSession.guarded((choice) => {
      saved.set({ choice });
      services.screen.setAppearance(choice);
    }),
    afterLoad: () => void (get() !== 'system' && services.screen.setAppearance(get())),
  };
}
