import { doubtAbout } from '../../rules/feed/refresh';
import { memoLast } from '../../utils/memo';

// The active profile's channels that may have uploads which the app does not hold, each with its cause.
export function createDoubts({ services, appStatus, profiles, library, channelInfo }) {
  const channels = () => library.channelsOf(profiles.activeId());
  const revision = () => channelInfo.store.getState().revision;

  const listAt = memoLast((all) => {
    const subscriptions = library.subscriptionsOf(profiles.activeId());
    const causeOf = (id) =>
      doubtAbout(
        { channel: channelInfo.get(id), status: library.statusOf(id), subscription: subscriptions.get(id) },
        services.clock.now(),
      );
    return all.map(({ id, name }) => ({ id, name, cause: causeOf(id) })).filter(({ cause }) => cause);
  });
  const lostAt = memoLast((all) => all.filter(({ id }) => channelInfo.get(id).hasLostUploads));
  // Channels that uploaded more than any list reaches back to. That is said until a person dismisses it.
  const lost = () => lostAt(channels(), revision());

  return {
    list: () => listAt(channels(), revision(), library.refreshable(), appStatus.get().ticks),
    lost,
    dismissLost() {
      lost().forEach(({ id }) => channelInfo.update(id, { hasLostUploads: undefined }));
      channelInfo.announce();
    },
  };
}
