import { addressOf, RECORD_KINDS, recordIdOf, shardOf } from '../../rules/sync/records';

const NOTHING = new Map();

// Where a record is kept, worked out once for each edit.
export const slotOf = (address, recordId = recordIdOf(address), key = shardOf(address)) => ({
  kind: address.kind,
  profileId: address.profileId,
  subject: address.subject,
  recordId,
  key,
  before: undefined,
  after: undefined,
});
export const slotFor = (recordId, key) => slotOf(addressOf(recordId), recordId, key);

// The records in memory, twice over: by storage key, and by kind, profile and subject. The maps change in place, so
// that an edit costs the same in any library.
export function createRecordTables() {
  const shards = new Map();
  const tables = new Map(RECORD_KINDS.map((kind) => [kind, new Map()]));

  function versionAt({ kind, profileId, subject }) {
    const table = tables.get(kind).get(profileId);
    return table && (table.live.get(subject) ?? table.deleted.get(subject));
  }

  return {
    versionAt,
    // With no record, the slot is emptied.
    put(slot, record) {
      const { kind, profileId, subject, key } = slot;
      if (!shards.has(key)) shards.set(key, new Set());
      if (!tables.get(kind).has(profileId))
        tables.get(kind).set(profileId, { live: new Map(), deleted: new Map() });
      const { live, deleted } = tables.get(kind).get(profileId);
      const before = versionAt(slot);
      if (before) shards.get(key).delete(before);
      if (before && before.deleted !== record?.deleted) (before.deleted ? deleted : live).delete(subject);
      if (record) {
        shards.get(key).add(record);
        (record.deleted ? deleted : live).set(subject, record);
      }
      return slot;
    },
    inShard: (key) => (shards.get(key).size ? [...shards.get(key)] : undefined),
    all() {
      const records = [];
      for (const shard of shards.values()) for (const record of shard) records.push(record);
      return records;
    },
    table: (kind, profileId) => tables.get(kind).get(profileId)?.live ?? NOTHING,
    // Every profile that has had a record of this kind, live or deleted.
    ownersOf: (kind) => [...tables.get(kind).keys()],
  };
}
