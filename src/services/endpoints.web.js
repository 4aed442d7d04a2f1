// A browser cannot read YouTube across origins, so it asks whatever serves the site.
export const endpoints = () => ({
  base: `${window.location.origin}/platform`,
  pageHeaders: {},
  playerOrigin: window.location.origin,
});
