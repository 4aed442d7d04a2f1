import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';
import { FETCHES_AT_ONCE, LARGE_IMPORT, NAMES_RESOLVED_MAX } from '../../config/limits';
import { NO_FOLDER } from '../../rules/feed/feedList';
import { refuseLargeList } from '../../utils/lists/listGuards';
import { parseList } from '../../utils/lists/listParser';
import { writeOpml } from '../../utils/lists/opmlWriter';
import { REFUSED } from '../family/parentSessionStore';

const NO_SUCH_CHANNEL = ['notFound', 'noChannel', 'channelGone'];

// Import and export of subscription lists. A `report` has the profile, and then a `problem`, or: the ids that were
// `added`, the number of `duplicates`, what was `leftOut` ({ name, reason }), and the channels `overLimit`, which are
// followed as soon as there is Premium.
export function createTransferStore({
  services,
  makeStore,
  log,
  parentSession,
  appStatus,
  longWork,
  profiles,
  premium,
  library,
  channels,
  marks,
  refresh,
  views,
}) {
  const store = makeStore({ progress: null, report: null });
  let fetching = Promise.resolve();

  // Only a name is taken from the file. The address that is fetched is our own.
  async function idOf({ kind, value }) {
    if (kind === 'user') return (await services.platform.userFeed(value)).channelId;
    return (await services.platform.channelPage(kind, value)).id;
  }

  // Pages are heavy and YouTube limits them, so a list of names is looked up only so far.
  async function resolve(entries) {
    const keyOf = ({ link }) => `${link.kind}/${link.value}`;
    const named = uniqBy(
      entries.filter(({ link }) => link.kind !== 'channel'),
      keyOf,
    ).slice(0, NAMES_RESOLVED_MAX);
    const ids = new Map();
    let isRefused = false;
    await pLimit(FETCHES_AT_ONCE).map(named, async (entry) => {
      if (isRefused || !appStatus.get().isOnline) return;
      try {
        ids.set(keyOf(entry), { id: await idOf(entry.link) });
      } catch (error) {
        const { code } = log.asProblem(error, 'appError');
        isRefused ||= code === 'refused';
        ids.set(keyOf(entry), NO_SUCH_CHANNEL.includes(code) ? { reason: 'notFound' } : undefined);
      }
      store.setState({ progress: { done: ids.size, total: named.length } });
    });
    return entries.map((entry) => ({
      ...entry,
      ...(entry.link.kind === 'channel' ? { id: entry.link.value } : ids.get(keyOf(entry))),
    }));
  }

  function follow(profileId, wanted) {
    const added = profiles.get(profileId)
      ? channels.subscribe(
          profileId,
          wanted.filter(({ id }) => !library.follows(profileId, id)),
        )
      : [];
    const ids = added.map(({ id }) => id);
    if (ids.length) fetching = refresh.run({ only: ids });
    return { added: ids, overLimit: wanted.filter(({ id }) => !library.follows(profileId, id)) };
  }

  async function importFile(profileId, file) {
    refuseLargeList(file.size);
    const text = await file.readText();
    await longWork.pause();
    const { entries, leftOut } = parseList(text);
    await longWork.pause();
    const [known, unknown] = partition(await resolve(entries), 'id');
    const followed = follow(profileId, uniqBy(known, 'id'));
    await longWork.pause();
    const unresolved = unknown.map(({ title, link, reason = 'notLookedUp' }) => ({
      name: title || link.value,
      reason,
    }));
    return {
      ...followed,
      duplicates: known.length - followed.added.length - followed.overLimit.length,
      leftOut: [...leftOut, ...unresolved],
    };
  }

  premium.store.subscribe(({ isPremium }) => {
    const { report } = store.getState();
    if (!isPremium || !report?.overLimit?.length) return;
    const { added, overLimit } = follow(report.profileId, report.overLimit);
    store.setState({ report: { ...report, added: [...report.added, ...added], overLimit } });
  });

  function offersMarking() {
    const { report } = store.getState();
    return (
      report?.added?.length >= LARGE_IMPORT && report.profileId === profiles.activeId() && !profiles.isChild()
    );
  }

  function opmlOf(profileId) {
    const all = library.channelsOf(profileId);
    const groups = [...library.foldersOf(profileId), { id: NO_FOLDER, name: '' }].map(({ id, name }) => ({
      name,
      channels: all.filter((channel) => channel.folderId === id),
    }));
    return writeOpml(profiles.get(profileId).name, groups);
  }

  const dismissReport = () => store.setState({ report: null });
  profiles.onSwitch(dismissReport);

  return {
    store,
    dismissReport,
    offersMarking,
    // Waits for the imported channels' videos, since those are what is to be marked.
    async markImportedWatched() {
      const { report } = store.getState();
      if (!offersMarking()) return;
      store.setState({ progress: { isFetching: true }, report: null });
      await fetching;
      store.setState({ progress: null });
      const imported = new Set(report.added);
      const isMarked = (video) => imported.has(video.channelId) && !marks.stateOf(video).watchLater;
      if (report.profileId === profiles.activeId())
        marks.setWatched(views.unwatched().filter(isMarked), true);
    },
    async importInto(profileId) {
      if (!channels.mayEdit(profileId)) return REFUSED;
      if (store.getState().progress) return undefined;
      const about = { profileId, profileName: profiles.get(profileId).name };
      try {
        const file = await parentSession.duringSystemSheet(services.files.pick);
        if (!file) return undefined;
        store.setState({ progress: { done: 0, total: 0 }, report: null });
        return store.setState({
          progress: null,
          report: { ...about, ...(await importFile(profileId, file)) },
        });
      } catch (error) {
        return store.setState({
          progress: null,
          report: { ...about, problem: log.asProblem(error, 'listUnreadable') },
        });
      }
    },
    // Gives whether the file was handed to the system.
    exportFrom: parentSession.guarded((profileId) =>
      parentSession.duringSystemSheet(async () => {
        const name = profiles
          .get(profileId)
          .name.replace(/[^\p{L}\p{N}]+/gu, '-')
          .replace(/^-|-$/g, '');
        const fileName = [name, 'subscriptions.opml'].filter(Boolean).join('-');
        return services.files.share(fileName, opmlOf(profileId), 'text/xml').then(
          () => true,
          () => false,
        );
      }),
    ),
  };
}
