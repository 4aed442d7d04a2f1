import { CHANNEL_NAME_MAX, FOLDER_NAME_MAX } from '../config/limits';
import { withinLimit } from '../rules/plan';
import { nameFault } from '../rules/profiles';
import { cleanLine, cleanName } from '../utils/text';
import { REFUSED } from './passStore';

// Changes to a profile's channels and folders. An adult edits their own freely; anything else needs the pass.
export function createChannelStore({ services, records, profiles, premium, pass, library }) {
  const mayEdit = (profileId) =>
    Boolean(profiles.get(profileId)) &&
    (pass.isOpen() || (profileId === profiles.activeId() && profiles.standing() === 'adult'));
  const editing =
    (action) =>
    (profileId, ...args) =>
      mayEdit(profileId) ? action(profileId, ...args) : REFUSED;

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
  const unfollowEdits = (profileId, channelIds) => [
    ...notesOf('later', profileId, channelIds),
    ...notesOf('opened', profileId, channelIds),
    ...[...channelIds].map((id) => subscriptionEdit(profileId, id, null)),
  ];

  const folderFault = (profileId, name, folderId) =>
    nameFault(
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
    const ids = new Map(folders.map(({ id, name }) => [name.toLowerCase(), id]));
    let order = folders[folders.length - 1]?.order ?? 0;
    return (name) => {
      if (!name) return null;
      if (!ids.has(name.toLowerCase())) {
        const id = services.crypto.uuid();
        ids.set(name.toLowerCase(), id);
        edits.push(folderEdit(profileId, id, { name, order: ++order }));
      }
      return ids.get(name.toLowerCase());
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
      const addedAt = library.subscriptionsOf(profileId).get(id)?.addedAt ?? services.clock.now();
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
    lossesOf: (profileId, channelId) => ({
      later: notesOf('later', profileId, new Set([channelId])).length,
      history: notesOf('opened', profileId, new Set([channelId])).length,
    }),
    unfollow: editing((profileId, channelId) =>
      records.commit(unfollowEdits(profileId, new Set([channelId]))),
    ),
    approveOnly: editing((profileId, keptIds) => {
      const kept = new Set(keptIds);
      const ids = [...library.subscriptionsOf(profileId).keys()];
      records.commit([
        ...ids
          .filter((id) => kept.has(id))
          .map((id) => subscriptionEdit(profileId, id, { addedByParent: true })),
        ...unfollowEdits(profileId, new Set(ids.filter((id) => !kept.has(id)))),
      ]);
    }),
    // An empty name brings back the channel's own.
    rename: editing((profileId, channelId, name) =>
      change(profileId, channelId, { customTitle: cleanName(name, CHANNEL_NAME_MAX) }),
    ),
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
