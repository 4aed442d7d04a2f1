import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { FETCHES_AT_ONCE } from '../config/limits';
import { NO_FOLDER } from '../rules/feedList';
import { parseList, refuseLargeList } from '../utils/listParser';
import { writeOpml } from '../utils/opmlWriter';
import { asProblem } from '../utils/problem';

// Pages are heavy and YouTube limits them, so a list of handles is resolved only so far.
const NAMES_RESOLVED_MAX = 200;

// Import and export of subscription lists. `report` is { profileName, problem } or the counts of an import.
export function createTransferStore({ services, pass, presence, profiles, library, channels, refresh }) {
  const store = createStore(() => ({ progress: null, report: null }));
  const breathe = () => new Promise((resolve) => services.clock.after(0, resolve));

  // Only a name is taken from the file. The address that is fetched is our own.
  async function idOf({ kind, value }) {
    if (kind === 'user') return (await services.platform.userFeed(value)).channelId;
    return (await services.platform.channelPage(kind, value)).id;
  }

  async function resolve(entries) {
    const keyOf = ({ link }) => `${link.kind}/${link.value}`;
    const named = uniqBy(
      entries.filter(({ link }) => link.kind !== 'channel'),
      keyOf,
    ).slice(0, NAMES_RESOLVED_MAX);
    const ids = new Map();
    let isRefused = false;
    await pLimit(FETCHES_AT_ONCE).map(named, async (entry) => {
      if (isRefused || !presence.get().isOnline) return;
      const id = await idOf(entry.link).catch((error) => void (isRefused ||= error.code === 'refused'));
      ids.set(keyOf(entry), id);
      store.setState({ progress: { done: ids.size, total: named.length } });
    });
    return entries.map((entry) => ({
      ...entry,
      id: entry.link.kind === 'channel' ? entry.link.value : ids.get(keyOf(entry)),
    }));
  }

  async function importFile(profileId, file) {
    refuseLargeList(file.size);
    const text = await file.readText();
    await breathe();
    const { entries, notChannels } = parseList(text);
    await breathe();
    const known = (await resolve(entries)).filter((entry) => entry.id);
    const wanted = uniqBy(known, 'id').filter(({ id }) => !library.follows(profileId, id));
    const added = channels.subscribe(profileId, wanted);
    if (added.length) refresh.run({ only: added.map(({ id }) => id) });
    return {
      added: added.length,
      duplicates: known.length - wanted.length,
      notChannels,
      unresolved: entries.length - known.length,
      overLimit: wanted.length - added.length,
    };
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
    importInto: pass.guarded((profileId) =>
      pass.during(async () => {
        if (store.getState().progress) return;
        const profileName = profiles.get(profileId).name;
        try {
          const file = await services.files.pick();
          if (!file) return;
          store.setState({ progress: { done: 0, total: 0 }, report: null });
          store.setState({ progress: null, report: { profileName, ...(await importFile(profileId, file)) } });
        } catch (error) {
          store.setState({
            progress: null,
            report: { profileName, problem: asProblem(error, 'listUnreadable') },
          });
        }
      }),
    ),
    // Gives whether the file was handed to the system.
    exportFrom: pass.guarded((profileId) =>
      pass.during(async () => {
        const name = profiles
          .get(profileId)
          .name.replace(/[^\p{L}\p{N}]+/gu, '-')
          .replace(/^-|-$/g, '');
        const fileName = [name, 'subscriptions.opml'].filter(Boolean).join('-');
        return services.files.share(fileName, opmlOf(profileId)).then(
          () => true,
          () => false,
        );
      }),
    ),
  };
}
