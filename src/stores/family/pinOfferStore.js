import { isFlag, shape } from '../../utils/validators';

// A PIN belongs to one device, so a child's profile that came by sync or from a backup has none here.
export function createPinOfferStore({ makeDeviceStore, profiles, parentLock, sync }) {
  const offer = makeDeviceStore('pinOffer', { wasMade: false }, shape({ wasMade: isFlag }));
  return {
    isDueFor: (profile) => profile.isKid && !parentLock.get().pin && !offer.get().wasMade,
    noteMade: () => offer.set({ wasMade: true }),
    // With no note yet, a child that cannot have come by sync was made here, and the offer was made then.
    afterLoad: () =>
      void (
        offer.has('wasMade') || offer.set({ wasMade: profiles.hasKid() && sync.status().state === 'off' })
      ),
  };
}
