// A browser has no output picker to offer.
export const AirPlayButton = () => null;
