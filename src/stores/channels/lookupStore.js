import { withinLimit } from '../../rules/family/plan';
import { Problem } from '../../utils/problem';
import { parseInput } from '../../utils/youtube/linkParser';
import { REFUSED } from '../family/parentSessionStore';

const IDLE = { isBusy: false, isChosen: false, preview: null, results: null, problem: null, linkKind: null };
const NO_CHANNEL = ['notFound', 'noChannel'];

// Add Channel: from what was pasted or typed to a preview or search results, and from a preview to a follow.
export function createLookupStore({
  services,
  makeStore,
  log,
  appStatus,
  premium,
  library,
  channels,
  channelInfo,
  refresh,
  doubts,
  feed,
  profiles,
  views,
  overlay,
}) {
  const store = makeStore(IDLE);
  let lookups = 0;

  const pageOf = async ({ kind, value }) =>
    kind === 'video'
      ? (await services.platform.watchPage(value)).channel
      : services.platform.channelPage(kind, value);

  // Either the page or the feed proves a channel. With only the page, `feed` is null.
  async function previewOf(link) {
    if (link.kind !== 'channel') {
      const channel = await pageOf(link);
      const found = await services.platform.feed(channel.id).catch(() => null);
      return { ...channel, title: found?.title || channel.title, feed: found };
    }
    const [found, page] = await Promise.allSettled([services.platform.feed(link.value), pageOf(link)]);
    if (!found.value && !page.value) throw found.reason.code === 'notFound' ? page.reason : found.reason;
    const title = found.value?.title || page.value?.title || link.value;
    return { id: link.value, title, avatarUrl: page.value?.avatarUrl ?? '', feed: found.value ?? null };
  }

  async function outcomeOf(link) {
    if (!link) throw new Problem('noChannel');
    if (link.kind === 'unsupported') return { problem: 'noChannel', linkKind: link.value };
    if (!appStatus.get().isOnline) throw new Problem('offline');
    return link.kind === 'search'
      ? { results: await services.platform.search(link.value) }
      : { preview: await previewOf(link) };
  }

  function problemOf(error) {
    const { code } = log.asProblem(error, 'appError');
    if (code === 'unreachable' && !appStatus.get().isOnline) return 'offline';
    return NO_CHANNEL.includes(code) ? 'noChannel' : code;
  }

  // `kept` is what stays meanwhile, such as the results that a preview was chosen from.
  async function look(profileId, link, kept) {
    if (!channels.mayEdit(profileId)) return REFUSED;
    const lookup = ++lookups;
    store.setState({ ...IDLE, ...kept, isBusy: true });
    const outcome = await outcomeOf(link).catch((error) => ({ problem: problemOf(error) }));
    return lookup === lookups && store.setState({ ...IDLE, ...kept, ...outcome });
  }

  // Otherwise a follow that adds no row would look as if it had failed. An empty list says so itself.
  function tellIfQuiet(id, title) {
    if (doubts.list().some((doubt) => doubt.id === id)) return;
    const hasNews = views.ofChannel(id).some((video) => library.isNew(profiles.activeId(), video));
    if (hasNews || !views.hasRecent()) return;
    overlay.toast({
      key: 'toast.quiet',
      values: { title },
      link: { key: 'view.all', go: feed.showAll },
    });
  }

  return {
    store,
    find: (profileId, text) => look(profileId, parseInput(text)),
    open: (profileId, channelId) =>
      look(
        profileId,
        { kind: 'channel', value: channelId },
        { results: store.getState().results, isChosen: true },
      ),
    closeChosen() {
      lookups++;
      store.setState(({ results }) => ({ ...IDLE, results }));
    },
    noteEmptyClipboard: () => store.setState({ problem: 'clipboardEmpty' }),
    reset() {
      lookups++;
      store.setState(IDLE);
    },
    // Channels that were ticked with no preview, for one profile or several. Gives the same as `follow`.
    followMany(profileIds, wanted) {
      if (!profileIds.every(channels.mayEdit)) return REFUSED;
      if (withinLimit(wanted, library.followed(), premium.isActive()).length < wanted.length)
        return 'needsPremium';
      profileIds.forEach((id) =>
        channels.subscribe(
          id,
          wanted.filter((channel) => !library.follows(id, channel.id)),
        ),
      );
      if (profileIds.includes(profiles.activeId())) feed.showUnwatched();
      refresh.runForUnfetched();
      return 'followed';
    },
    // Gives 'followed', 'needsPremium' or 'refused'. `alsoFor` are other profiles that get the channel too.
    follow(profileId, { id, title, avatarUrl, feed: found }, folder, alsoFor = []) {
      if (!channels.mayEdit(profileId)) return REFUSED;
      if (!library.follows(profileId, id) && !channels.subscribe(profileId, [{ id, title, folder }]).length)
        return 'needsPremium';
      alsoFor
        .filter((other) => channels.mayEdit(other) && !library.follows(other, id))
        .forEach((other) => channels.subscribe(other, [{ id, title }]));
      if (avatarUrl) channelInfo.update(id, { avatarUrl });
      const isActive = profileId === profiles.activeId();
      if (isActive) feed.showUnwatched();
      if (found) refresh.acceptFirstFeed(id, found).then(() => isActive && tellIfQuiet(id, title));
      else refresh.run({ only: [id] });
      return 'followed';
    },
  };
}
