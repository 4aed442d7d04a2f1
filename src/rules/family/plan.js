import { ENTITLEMENT_GRACE_MS, FREE_CHANNELS } from '../../config/limits';
import { compareText } from '../../utils/text';
import { firstAdultOf } from './profiles';

export const FREE = { tier: 'free' };

// The store's last word holds for a week after it was given, and for good if it was "lifetime".
export const isPremium = (entitlement, now) =>
  entitlement.tier === 'premium' &&
  (entitlement.source === 'lifetime' || now < entitlement.checkedAt + ENTITLEMENT_GRACE_MS);

export const needsPremium = (profile, profiles, premium) =>
  !premium && profile.id !== firstAdultOf(profiles)?.id;

// The free limit, for Follow and import alike: which of `wanted` fit. `followed` spans all profiles.
export function withinLimit(wanted, followed, premium) {
  let room = premium ? Infinity : FREE_CHANNELS - followed.size;
  return wanted.filter((channel) => followed.has(channel.id) || room-- > 0);
}

// Without Premium, only the first adult's oldest channels refresh.
export const freeChannelIds = (firstAdultSubscriptions) =>
  [...firstAdultSubscriptions]
    .sort(([aId, a], [bId, b]) => a.addedAt - b.addedAt || compareText(aId, bId))
    .slice(0, FREE_CHANNELS)
    .map(([id]) => id);

// In whole percent, rounded down, or 0 if the prices do not show one.
export function yearlySavingOf(products) {
  const [monthly, yearly] = ['monthly', 'yearly'].map(
    (id) => products.find((product) => product.id === id)?.amount,
  );
  return monthly && yearly ? Math.max(0, Math.floor(100 - (100 * yearly) / (12 * monthly))) : 0;
}
