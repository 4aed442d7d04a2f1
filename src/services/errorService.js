/* global HermesInternal */
export const errorService = {
  print(error) {
    // eslint-disable-next-line no-console -- Only in a development build.
    if (__DEV__) console.warn(error);
  },
  watchUncaught(onError) {
    const systemHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      onError(error);
      systemHandler(error, isFatal);
    });
    // React Native tracks rejections itself in a development build, and not at all in a release.
    if (!__DEV__)
      HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (id, error) => onError(error),
      });
    return () => ErrorUtils.setGlobalHandler(systemHandler);
  },
};
