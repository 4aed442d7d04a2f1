import { createStore } from 'zustand/vanilla';
import { parseInput } from '../utils/linkParser';
import { asProblem, Problem } from '../utils/problem';
import { REFUSED } from './passStore';

const IDLE = { isBusy: false, preview: null, results: null, problem: null };
const NO_CHANNEL = ['notFound', 'noChannel'];

// Add Channel: from what was pasted or typed to a preview or search results, and from a preview to a follow.
export function createLookupStore({
  services,
  presence,
  library,
  channels,
  channelInfo,
  videos,
  refresh,
  feed,
  search,
  profiles,
  views,
  overlay,
}) {
  const store = createStore(() => IDLE);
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
    if (!presence.get().isOnline) throw new Problem('offline');
    return link.kind === 'search'
      ? { results: await services.platform.search(link.value) }
      : { preview: await previewOf(link) };
  }

  function problemOf(error) {
    const { code } = asProblem(error, 'badAnswer');
    if (code === 'unreachable' && !presence.get().isOnline) return 'offline';
    return NO_CHANNEL.includes(code) ? 'noChannel' : code;
  }

  async function look(profileId, link) {
    if (!channels.mayEdit(profileId)) return REFUSED;
    const lookup = ++lookups;
    store.setState({ ...IDLE, isBusy: true });
    const outcome = await outcomeOf(link).catch((error) => ({ problem: problemOf(error) }));
    return lookup === lookups && store.setState({ ...IDLE, ...outcome });
  }

  // Otherwise a follow that adds no row would look as if it had failed. An empty list says so itself.
  function tellIfQuiet(id, title) {
    const recent = views.recent();
    if (!recent.length || recent.some((video) => video.channelId === id)) return;
    overlay.toast({
      key: 'toast.quiet',
      values: { title },
      link: { key: 'view.all', go: () => feed.setView('all') },
    });
  }

  return {
    store,
    find: (profileId, text) => look(profileId, parseInput(text)),
    open: (profileId, channelId) => look(profileId, { kind: 'channel', value: channelId }),
    reset() {
      lookups++;
      store.setState(IDLE);
    },
    // Gives 'followed', 'needsPremium' or 'refused'.
    async follow(profileId, { id, title, avatarUrl, feed: found }, folder) {
      if (!channels.mayEdit(profileId)) return REFUSED;
      if (!library.follows(profileId, id) && !channels.subscribe(profileId, [{ id, title, folder }]).length)
        return 'needsPremium';
      if (avatarUrl) channelInfo.update(id, { avatarUrl });
      if (found) await refresh.accept(id, found, false);
      videos.publish();
      refresh.learnMembers([id]);
      if (profileId === profiles.activeId()) {
        search.close();
        feed.setView('unwatched');
        if (found) tellIfQuiet(id, title);
      }
      return 'followed';
    },
  };
}
