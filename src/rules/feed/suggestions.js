// `lists` is keyed by country code, with GLOBAL for everywhere else and KIDS for a child's profile.
export const suggestionListFor = (lists, { isKid, region }) =>
  isKid ? 'KIDS' : lists[region] ? region : 'GLOBAL';
