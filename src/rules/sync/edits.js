import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { hasParts, pack, unpack } from './stamps';

// A stored record is `queued` until the sync file is known to hold it:
//   'new'      it has never left this device, so its deletion need not either
//   'offered'  it may be elsewhere too, and its absence from the file proves nothing
//   'edit'     it changes or deletes what others may hold
function queueAfter(previous, isDeletion) {
  if (!previous || previous.queued === 'new') return 'new';
  return !isDeletion && (previous.deleted || previous.queued === 'offered') ? 'offered' : 'edit';
}

export const isRemoval = (record) => record.deleted || record.watched === false;

export const isPrivateRemoval = (record) => record.queued === 'new' && isRemoval(record);

// `fresh` is the edit as if nothing had come before it.
function followingOn(previous, fresh, edit, modifiedAt) {
  const before = unpack(previous);
  if (edit.undoTo !== undefined) {
    const { made = 0, undone = [] } = edit.undoTo ? unpack(edit.undoTo) : {};
    return { ...fresh, made, undone: [...undone, before.made] };
  }
  // A deleted subscription says which follow it ended.
  if (fresh.deleted) return { ...fresh, fields: { ...pick(before.fields, 'addedAt'), ...edit.leaves } };
  if (before.deleted)
    return { ...fresh, made: modifiedAt, removed: isPrivateRemoval(previous) ? null : before.made };
  const fields = { ...before.fields, ...fresh.fields };
  function editedAt(value, name) {
    if (isEqual(value, before.fields[name])) return before.edited[name];
    return edit.isMending ? before.edited[name] + 1 : modifiedAt;
  }
  return { ...before, fields, edited: mapValues(fields, editedAt) };
}

// The next version of a record. It is stamped after the one that it replaces, so a wrong clock cannot freeze it.
// An edit has `fields`, which are null to delete, and may have:
//   isDefault  it loses to anything that a person made
//   isMending  the app's own repair, which loses to a person's edit on another device
//   undoTo     the version that it brings back, or null for none. It then cancels `previous` and nothing else
//   leaves     fields for the tombstone
export function revise(previous, edit, recordId, now) {
  const modifiedAt = previous ? Math.max(now, previous.modifiedAt + 1) : edit.isDefault ? 0 : now;
  const queued = queueAfter(previous, !edit.fields);
  const fresh = { recordId, modifiedAt, deleted: !edit.fields, queued, ...edit.fields };
  if (!previous || (edit.undoTo === undefined && !hasParts(previous))) return fresh;
  return { ...pack(followingOn(previous, unpack(fresh), edit, modifiedAt), recordId, modifiedAt), queued };
}

// The edit that undoes another. `before` is the version that that one replaced, if there was one.
export function undoOf({ kind, profileId, subject }, before) {
  const nothing = kind === 'watched' ? { watched: false, at: null } : null;
  return {
    kind,
    profileId,
    subject,
    fields: before && !before.deleted ? unpack(before).fields : nothing,
    undoTo: before ?? null,
  };
}
