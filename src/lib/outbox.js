/**
 * @typedef {object} Mutation
 * @property {string} id
 * @property {string} entity
 * @property {string} key
 * @property {object} fields
 * @property {number} editedAtMs
 * @property {number} sequence Shared by one record's mutations; orders records by their first edit.
 * @property {{code: string, message: string}} [rejection]
 */

const MAX_BATCH_COUNT = 500;
// The server takes 500 KB, and one UTF-16 code unit is at most 3 bytes of UTF-8.
const MAX_BATCH_LENGTH = 500000 / 3;

export const isSameRecord = (left, right) => left.entity === right.entity && left.key === right.key;

export const compareMutations = (left, right) =>
  left.sequence - right.sequence || left.editedAtMs - right.editedAtMs;

/**
 * Returns `earlier` without the values that `fields` replaces: nothing when all are replaced, and
 * otherwise the same field names with the new values, so that a record's creation stays complete.
 */
function replaceFields(earlier, fields) {
  const names = Object.keys(earlier.fields);
  const replacedNames = names.filter((name) => name in fields);
  if (replacedNames.length === names.length) return [];
  if (replacedNames.length === 0) return [earlier];
  const replacements = Object.fromEntries(replacedNames.map((name) => [name, fields[name]]));
  return [{ ...earlier, fields: { ...earlier.fields, ...replacements } }];
}

/** Returns the outbox with `edit` added. A record is always sent before those created after it. */
export function addMutation(mutations, edit) {
  const sameRecord = mutations.filter((mutation) => isSameRecord(mutation, edit));
  const sequence = sameRecord[0]?.sequence ?? (mutations.at(-1)?.sequence ?? 0) + 1;
  return [
    ...mutations.filter((mutation) => mutation.sequence < sequence),
    ...sameRecord.flatMap((mutation) => replaceFields(mutation, edit.fields)),
    { ...edit, sequence },
    ...mutations.filter((mutation) => mutation.sequence > sequence),
  ];
}

/** Returns the leading mutations that fit in one sync request. */
export function takeBatch(mutations) {
  const batch = [];
  let batchLength = 0;
  for (const mutation of mutations.slice(0, MAX_BATCH_COUNT)) {
    batchLength += JSON.stringify(mutation).length;
    if (batchLength > MAX_BATCH_LENGTH && batch.length > 0) break;
    batch.push(mutation);
  }
  return batch;
}
