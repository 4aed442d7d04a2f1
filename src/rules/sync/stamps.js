import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

// `modifiedAt` says when a record last changed. Where that is not enough to merge it, `stamps` says more:
//   made     when it was made or deleted
//   edited   when each field was edited, if not then
//   removed  the deletion that it was knowingly made after
//   undone   the `made` of each version that an Undo took back
//   at       the `modifiedAt` that these belong to, since 0.1.0 edits a record without updating them

// These are edited a field at a time. Any other record is one value.
export const hasParts = ({ recordId }) => /^(?:profile|subscription|folder)\//.test(recordId);

// A record as { deleted, fields, made, edited, removed, undone }, with nothing left to a default.
export function unpack(record) {
  const { recordId, modifiedAt, deleted, stamps, queued, ...fields } = record;
  const isCurrent = stamps?.at === modifiedAt;
  const known = ((isCurrent || hasParts(record)) && stamps) || {};
  // Renaming a child's channel is no new approval.
  const made = known.made ?? (fields.addedByParent ? Math.min(fields.addedAt, modifiedAt) : modifiedAt);
  const editedAt = (value, name) => (isCurrent ? (stamps.edited?.[name] ?? made) : modifiedAt);
  return {
    deleted,
    fields,
    made,
    edited: hasParts(record) && !deleted ? mapValues(fields, editedAt) : {},
    removed: known.removed ?? null,
    undone: known.undone ?? [],
  };
}

export function pack(version, recordId, modifiedAt) {
  const { deleted, fields, made, removed, undone } = version;
  const plain = { ...fields, recordId, modifiedAt, deleted };
  if (isEqual(unpack(plain), version)) return plain;
  const edited = pickBy(version.edited, (time) => time !== made);
  return {
    ...plain,
    stamps: {
      at: modifiedAt,
      made,
      ...(!isEmpty(edited) && { edited }),
      ...(removed !== null && { removed }),
      ...(undone.length > 0 && { undone }),
    },
  };
}
