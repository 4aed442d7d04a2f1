import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

export const folderKeyOf = (name) => name.toLowerCase();

// The edits that leave one profile with one folder a name. Every device keeps the same one. The others' tombstones
// say where they went, for a channel that is filed in one elsewhere meanwhile; `mergedInto` reads that.
export function twinFolderEdits({ folders, subscriptions, mergedInto }) {
  const heirs = new Map();
  for (const twins of Object.values(groupBy(folders, ({ name }) => folderKeyOf(name)))) {
    const [kept, ...others] = sortBy(twins, 'order', 'id');
    others.forEach(({ id }) => heirs.set(id, kept.id));
  }
  function heirOf(id, passed = []) {
    const next = heirs.get(id) ?? mergedInto(id);
    return next && !passed.includes(next) ? heirOf(next, [...passed, id]) : id;
  }
  const stays = new Set(folders.map(({ id }) => id).filter((id) => !heirs.has(id)));
  const moves = [...subscriptions]
    .filter(([, { folderId }]) => folderId && !stays.has(folderId) && stays.has(heirOf(folderId)))
    .map(([subject, { folderId }]) => ({
      kind: 'subscription',
      subject,
      fields: { folderId: heirOf(folderId) },
      isMending: true,
    }));
  const deletions = [...heirs].map(([subject, id]) => ({
    kind: 'folder',
    subject,
    fields: null,
    leaves: { mergedInto: id },
  }));
  return [...moves, ...deletions];
}
