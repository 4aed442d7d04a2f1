import partition from 'lodash/partition';
import { CHANNEL_NAME_MAX, CLOCK_SLACK_MS, FOLDER_NAME_MAX } from '../../config/limits';
import { nameFault } from '../../rules/family/names';
import { withinLimit } from '../../rules/family/plan';
import { NO_FOLDER_NAME } from '../../rules/feed/feedList';
import { recordIdOf } from '../../rules/sync/records';
import { folderKeyOf, twinFolderEdits } from '../../rules/sync/twinFolders';
import { cleanLine, cleanName, fold } from '../../utils/text';
import { REFUSED } from '../family/parentSessionStore';

const isNoFolder = (name) => fold(cleanLine(name)) === NO_FOLDER_NAME;

// Changes to a profile's channels and folders. An adult edits their own freely; anything else needs the pass.
export function createChannelActions({
  services,
  serverClock,
  records,
  profiles,
  premium,
  access,
  parentSession,
  library,
}) {
  const mayEdit = (profileId) =>
    Boolean(profiles.get(profileId)) &&
    (parentSession.isOpen() ||
      (profileId === profiles.activeId() && !profiles.isChild() && !access.blockReason()));
  const editing =
    (action) =>
    (profileId, ...args) =>
      mayEdit(profileId) ? action(profileId, ...args) : REFUSED;

  // A follow that is dated in the future would hide every upload until then.
  const isInFuture = (time) => serverClock.isFresh() && time > serverClock.now() + CLOCK_SLACK_MS;
  function mended(time) {
    const clockLead = Math.max(0, services.clock.now() - serverClock.now());
    return isInFuture(time) ? Math.min(serverClock.now(), time - clockLead) : time;
  }
  function mendFollowTimes() {
    const edits = profiles
      .all()
      .flatMap(({ id }) =>
        [...library.subscriptionsOf(id)]
          .filter(([, { addedAt }]) => isInFuture(addedAt))
          .map(([channelId, { addedAt }]) => subscriptionEdit(id, channelId, { addedAt: mended(addedAt) })),
      );
    records.commit(edits);
  }
  serverClock.store.subscribe(mendFollowTimes);
  records.store.subscribe((state, before) => {
    if (state.subscription === before.subscription && state.folder === before.folder) return;
    mendFollowTimes();
    mendTwinFolders();
  });

  const subscriptionEdit = (profileId, subject, fields) => ({
    kind: 'subscription',
    profileId,
    subject,
    fields,
  });
  const folderEdit = (profileId, subject, fields) => ({ kind: 'folder', profileId, subject, fields });
  const change = (profileId, channelId, fields) =>
    library.subscriptionsOf(profileId).has(channelId) &&
    records.commit([subscriptionEdit(profileId, channelId, fields)]);

  const notesOf = (kind, profileId, channelIds) =>
    [...records.table(kind, profileId)]
      .filter(([, note]) => channelIds.has(note.channelId))
      .map(([subject]) => ({ kind, profileId, subject, fields: null }));
  function unfollow(profileId, channelIds) {
    records.whenAllRead(() =>
      records.commit(['later', 'opened'].flatMap((kind) => notesOf(kind, profileId, new Set(channelIds)))),
    );
    records.commit(channelIds.map((id) => subscriptionEdit(profileId, id, null)));
  }

  // Two devices can each make a folder of one name.
  function mendTwinFolders() {
    const editsOf = ({ id: profileId }) =>
      twinFolderEdits({
        folders: library.foldersOf(profileId),
        subscriptions: library.subscriptionsOf(profileId),
        mergedInto: (subject) => records.versionOf(recordIdOf(folderEdit(profileId, subject)))?.mergedInto,
      }).map((edit) => ({ ...edit, profileId }));
    records.commit(profiles.all().flatMap(editsOf));
  }

  const folderFault = (profileId, name, folderId) =>
    isNoFolder(name)
      ? 'nameTaken'
      : nameFault(
          name,
          FOLDER_NAME_MAX,
          library
            .foldersOf(profileId)
            .filter(({ id }) => id !== folderId)
            .map((folder) => folder.name),
        );

  // Finds a folder by name, or adds the edit that makes it.
  function folderFinder(profileId, edits) {
    const folders = library.foldersOf(profileId);
    const ids = new Map(folders.map(({ id, name }) => [folderKeyOf(name), id]));
    let order = folders[folders.length - 1]?.order ?? 0;
    return (name) => {
      if (!name || isNoFolder(name)) return null;
      if (!ids.has(folderKeyOf(name))) {
        const id = services.crypto.uuid();
        ids.set(folderKeyOf(name), id);
        edits.push(folderEdit(profileId, id, { name, order: ++order }));
      }
      return ids.get(folderKeyOf(name));
    };
  }

  // For Follow and import, whose callers have asked `mayEdit`. `wanted` are { id, title, customTitle, folder },
  // none followed yet. Gives those that the free limit let in.
  function subscribe(profileId, wanted) {
    const allowed = withinLimit(wanted, library.followed(), premium.isActive());
    const edits = [];
    const folderIdOf = folderFinder(profileId, edits);
    const addedByParent = profiles.get(profileId).isKid;
    for (const { id, title, customTitle = '', folder } of allowed) {
      const addedAt = library.subscriptionsOf(profileId).get(id)?.addedAt ?? mended(services.clock.now());
      const folderId = folderIdOf(folder);
      edits.push(subscriptionEdit(profileId, id, { title, customTitle, folderId, addedAt, addedByParent }));
    }
    records.commit(edits);
    return allowed;
  }

  return {
    mayEdit,
    subscribe,
    folderFault,
    // How many Watch Later and History entries an unfollow would delete.
    lossesOf: (profileId, ...channelIds) => ({
      later: notesOf('later', profileId, new Set(channelIds)).length,
      history: notesOf('opened', profileId, new Set(channelIds)).length,
    }),
    unfollow: editing((profileId, channelId) => unfollow(profileId, [channelId])),
    approveOnly: editing((profileId, keptIds) => {
      const kept = new Set(keptIds);
      const ids = [...library.subscriptionsOf(profileId).keys()];
      const [approved, dropped] = partition(ids, (id) => kept.has(id));
      records.commit(approved.map((id) => subscriptionEdit(profileId, id, { addedByParent: true })));
      unfollow(profileId, dropped);
    }),
    // An empty name brings back the channel's own.
    rename: editing((profileId, channelId, name) =>
      change(profileId, channelId, { customTitle: cleanName(name, CHANNEL_NAME_MAX) }),
    ),
    // Null goes back to the profile's own choice.
    setHidesStreams: editing((profileId, channelId, hideStreams) =>
      change(profileId, channelId, { hideStreams }),
    ),
    setFolder: editing((profileId, channelId, folderId) => change(profileId, channelId, { folderId })),
    moveTo: editing((profileId, channelId, folderName) => {
      const edits = [];
      const folderId = folderFinder(profileId, edits)(cleanName(folderName, FOLDER_NAME_MAX));
      records.commit(edits);
      change(profileId, channelId, { folderId });
    }),
    createFolder: editing((profileId, name) => {
      const edits = [];
      if (!folderFault(profileId, name)) folderFinder(profileId, edits)(cleanLine(name));
      records.commit(edits);
    }),
    renameFolder: editing((profileId, folderId, name) => {
      if (folderFault(profileId, name, folderId) || !records.table('folder', profileId).has(folderId)) return;
      records.commit([folderEdit(profileId, folderId, { name: cleanLine(name) })]);
    }),
    // A subscription whose folder is gone is in "No folder", so none needs rewriting.
    deleteFolder: editing((profileId, folderId) => records.commit([folderEdit(profileId, folderId, null)])),
  };
}
