import { TABLE_NAMES, getEntryId, getTableName } from '../storage/entries';
import { chunkByShard } from '../storage/shards';

/** How many records are processed in one task, which then stays under 50 ms without a JIT. */
export const RECORDS_PER_TASK = 200;

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/**
 * Groups `items`, each `{entity, record}`, into chunks that share no shard, so that storing them
 * chunk by chunk writes each shard once. Themes come first.
 */
export function chunkItemsByShard(items) {
  const getItemEntryId = ({ entity, record }) => getEntryId(entity, record);
  return TABLE_NAMES.flatMap((tableName) => {
    const tableItems = items.filter(({ entity }) => getTableName(entity) === tableName);
    return chunkByShard(tableItems, getItemEntryId, RECORDS_PER_TASK);
  });
}

/** Like `chunkItemsByShard` for the entries of one table, which hold about four records each. */
export function chunkEntriesByShard(entries, getId = ({ id }) => id) {
  return chunkByShard(entries, getId, RECORDS_PER_TASK / 4);
}
