import { createStore } from 'zustand/vanilla';
import { PATCH_MAX } from '../config/limits';
import { joinLists } from '../rules/liveList';
import { isExpiredTombstone, winnerOf, withoutQueue } from '../rules/merge';
import {
  addressOf,
  isKnownRecord,
  isValidRecord,
  RECORD_KINDS,
  recordIdOf,
  revise,
  shardOf,
} from '../rules/records';
import { listOf } from '../utils/shape';

const NOTHING = new Map();

// Everything that a person made, as sync-ready records. The maps change in place, so that an edit costs the same
// in any library; the state holds one revision number for each kind, and `edits`, a count of local commits.
export function createRecordStore({ services, vault }) {
  const store = createStore(() => ({
    edits: 0,
    ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 0])),
  }));
  const lastChanges = {};
  const shards = new Map();
  const tables = new Map(RECORD_KINDS.map((kind) => [kind, new Map()]));

  const mapIn = (parent, key) => parent.get(key) ?? parent.set(key, new Map()).get(key);
  // Where a record is kept, worked out once for each edit.
  const slotOf = (address, recordId = recordIdOf(address)) => ({
    kind: address.kind,
    profileId: address.profileId,
    subject: address.subject,
    recordId,
    key: shardOf(address),
  });
  const slotFor = ({ recordId }) => slotOf(addressOf(recordId), recordId);
  const versionAt = (slot) => shards.get(slot.key)?.get(slot.recordId);

  function put(slot, record) {
    const shard = mapIn(shards, slot.key);
    if (record) shard.set(slot.recordId, record);
    else shard.delete(slot.recordId);
    const table = mapIn(tables.get(slot.kind), slot.profileId);
    if (record && !record.deleted) table.set(slot.subject, record);
    else table.delete(slot.subject);
    return slot;
  }

  function save(slots) {
    for (const key of new Set(slots.map((slot) => slot.key))) {
      vault.write(key, () => (shards.get(key).size ? [...shards.get(key).values()] : undefined));
    }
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

  function takeIfNewer(record) {
    const slot = slotFor(record);
    const mine = versionAt(slot);
    return mine && winnerOf(mine, record) === mine ? null : put(slot, record);
  }

  function all() {
    const records = [];
    for (const shard of shards.values()) for (const record of shard.values()) records.push(record);
    return records;
  }

  // Replaces those of `records` that have not been edited since they were read.
  function replaceUnedited(records, replacementOf) {
    return records.flatMap((record) => {
      const slot = slotFor(record);
      return versionAt(slot) === record ? [put(slot, replacementOf(record))] : [];
    });
  }

  return {
    store,
    all,
    changedSince,
    revision: (kind) => store.getState()[kind],
    // A profile's live records of one kind, by subject (a channel, folder or video id, or a preference's name).
    table: (kind, profileId) => tables.get(kind).get(profileId) ?? NOTHING,
    profileIds: () => [...tables.get('profile')].filter(([, table]) => table.size).map(([id]) => id),
    hasEverHad: (kind) => tables.get(kind).size > 0,
    isComplete: () => !vault.hasUnreadable('records/'),

    async load() {
      const values = await vault.read(vault.keysUnder('records/'), listOf(isValidRecord));
      const expired = [];
      const now = services.clock.now();
      for (const record of joinLists(values.filter(Boolean)).filter(isKnownRecord)) {
        takeIfNewer(record);
        // A deletion that the sync file has yet to hear of is kept, however old.
        if (isExpiredTombstone(record, now) && record.queued !== 'edit') expired.push(record);
      }
      save(replaceUnedited(expired, () => undefined));
      announce();
    },

    // Each edit is { kind, profileId, subject, fields }. Null fields delete the record.
    commit(edits) {
      const now = services.clock.now();
      const changes = [];
      for (const edit of edits) {
        const slot = slotOf(edit);
        const previous = versionAt(slot);
        if (edit.fields || (previous && !previous.deleted))
          changes.push(put(slot, revise(previous, edit, now)));
      }
      if (!changes.length) return;
      save(changes);
      announce(changes, { edits: store.getState().edits + 1 });
    },

    // The outcome of a sync: `sent` are the local records that the file now accounts for.
    settle({ incoming, forgotten, sent }) {
      const changed = [
        ...incoming.map(takeIfNewer).filter(Boolean),
        ...replaceUnedited(forgotten, () => undefined),
      ];
      save([
        ...changed,
        ...replaceUnedited(
          sent.filter((record) => record.queued),
          withoutQueue,
        ),
      ]);
      if (changed.length) announce(changed);
    },
  };
}
