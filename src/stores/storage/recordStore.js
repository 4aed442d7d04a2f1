import chunk from 'lodash/chunk';
import { PATCH_MAX, SHARDS_A_READ } from '../../config/limits';
import { isPrivateRemoval, revise, undoOf } from '../../rules/sync/edits';
import { isExpiredTombstone } from '../../rules/sync/merge';
import { isKnownRecord, isValidRecord, RECORD_KINDS, shardOf } from '../../rules/sync/records';
import { hasParts } from '../../rules/sync/stamps';
import { laterOf } from '../../rules/sync/versions';
import { listOf } from '../../utils/validators';
import { createRecordTables, slotFor, slotOf } from './recordTables';

// Everything that a person made, as sync-ready records. The state holds one revision number for each kind, and
// `lastEdits`, the addresses of the last change that was made on this device.
// Marks are most of the records, so launch reads only those of the first screen, and the rest after it is drawn.
export function createRecordStore({ services, makeStore, storage }) {
  const store = makeStore({ lastEdits: [], ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 0])) });
  const { versionAt, put, inShard, all, table, ownersOf } = createRecordTables();
  const lastChanges = {};
  const unread = new Set();
  const waiting = [];
  let unpublished = [];

  function save(slots) {
    for (const key of new Set(slots.map((slot) => slot.key))) storage.write(key, () => inShard(key));
  }

  // Without `slots`, anything may have changed.
  function announce(slots, extra) {
    const state = store.getState();
    const kinds = slots ? [...new Set(slots.map(({ kind }) => kind))] : RECORD_KINDS;
    for (const kind of kinds) lastChanges[kind] = slots?.length <= PATCH_MAX ? slots : null;
    store.setState({ ...Object.fromEntries(kinds.map((kind) => [kind, state[kind] + 1])), ...extra });
  }

  // The subjects of one kind, in any profile, that changed after a revision. Null if that is no longer known.
  function changedSince(kind, revision) {
    const age = store.getState()[kind] - revision;
    if (age === 0) return [];
    const slots = age === 1 && lastChanges[kind];
    return slots ? slots.filter((each) => each.kind === kind).map(({ subject }) => subject) : null;
  }

  async function read(keys) {
    const shards = await storage.read(keys, listOf(isValidRecord));
    const now = services.clock.now();
    keys.forEach((key, index) => {
      for (const record of (shards[index] ?? []).filter(isKnownRecord)) {
        const slot = slotFor(record.recordId, key);
        // A shard that was unreadable for a while can hold a record twice.
        const twin = versionAt(slot);
        if (twin && laterOf(twin, record) === twin) continue;
        const isSpent = isPrivateRemoval(record) && isExpiredTombstone(record, now) && !hasParts(record);
        put(slot, isSpent ? undefined : record);
        if (isSpent) save([slot]);
      }
      unread.delete(key);
    });
  }

  // Runs `action` now if every mark has been read, and otherwise as soon as they have.
  const whenAllRead = (action) => void (unread.size ? waiting.push(action) : action());

  // Gives, for each edit that changed something, its slot with the versions before and after.
  function apply(edits) {
    const now = services.clock.now();
    const changes = [];
    for (const edit of edits) {
      const slot = slotOf(edit);
      slot.before = versionAt(slot);
      if (!edit.fields && (!slot.before || slot.before.deleted)) continue;
      slot.after = revise(slot.before, edit, slot.recordId, now);
      changes.push(put(slot, slot.after));
    }
    save(changes);
    if (changes.length) announce(changes, { lastEdits: changes });
    return changes;
  }

  // Each edit is { kind, profileId, subject, fields }. Null fields delete the record. Gives the function that undoes
  // them, apart from any whose record has changed again since.
  function commit(edits) {
    let changes = [];
    const run = () => (changes = apply(edits));
    // No shard is written before it is read.
    const inTurn = (action) =>
      unread.size && edits.some((edit) => unread.has(shardOf(edit))) ? whenAllRead(action) : action();
    inTurn(run);
    const isUnchanged = (slot) => versionAt(slot)?.modifiedAt === slot.after.modifiedAt;
    return () =>
      void inTurn(() => apply(changes.filter(isUnchanged).map((slot) => undoOf(slot, slot.before))));
  }

  return {
    store,
    all,
    changedSince,
    commit,
    whenAllRead,
    revision: (kind) => store.getState()[kind],
    // A profile's live records of one kind, by subject (a channel, folder or video id, or a preference's name).
    table,
    versionOf: (recordId) => versionAt(slotFor(recordId)),
    ownersOf,
    isReadable: () => !storage.hasUnreadable('records/'),

    async load() {
      const keys = storage.keysUnder('records/');
      for (const key of keys) if (key.includes('/marks/')) unread.add(key);
      await read(keys.filter((key) => !unread.has(key)));
      announce();
    },
    async loadMarksOf(videos) {
      const keys = ownersOf('profile').flatMap((profileId) =>
        videos.map(({ id }) => shardOf({ kind: 'watched', profileId, subject: id })),
      );
      await read([...new Set(keys)].filter((key) => unread.has(key)));
      announce();
    },
    async loadAllMarks() {
      if (!unread.size) return;
      for (const keys of chunk([...unread], SHARDS_A_READ)) await read(keys);
      announce();
      waiting.splice(0).forEach((action) => action());
    },

    // For sync and Restore: stores a version as it is given, or with none forgets the record. Nothing is shown or
    // written until `publish`. A change of `queued` alone `isQuiet`, and is never shown.
    replace(recordId, record, { isQuiet = false } = {}) {
      const slot = put(slotFor(recordId), record);
      storage.stage(slot.key, () => inShard(slot.key));
      if (!isQuiet) unpublished.push(slot);
    },
    publish({ isEdit = false } = {}) {
      const slots = unpublished;
      unpublished = [];
      storage.flush();
      if (slots.length) announce(slots, isEdit && { lastEdits: slots });
    },
  };
}
