import { TABLE_NAMES, getEntryId, getTableName } from '../storage/entries';
import { addToShardGroup, chunkByShard, joinShardGroups } from '../storage/shards';

// Storing this many records takes well under 50 ms without a JIT.
const RECORDS_PER_CHUNK = 200;

/**
 * Collects items, each `{entity, record}`, and lists them in chunks that share no shard, so that
 * storing them chunk by chunk writes each shard once. Themes come first.
 */
export function createShardGroups() {
  const groupsByTableName = Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()]));

  return {
    add(item) {
      const groups = groupsByTableName[getTableName(item.entity)];
      addToShardGroup(groups, getEntryId(item.entity, item.record), item);
    },
    listChunks: () =>
      TABLE_NAMES.flatMap((name) => joinShardGroups(groupsByTableName[name], RECORDS_PER_CHUNK)),
  };
}

/** Splits entries, which hold about four records each, into chunks that share no shard. */
export function chunkEntriesByShard(entries, getId = ({ id }) => id) {
  return chunkByShard(entries, getId, RECORDS_PER_CHUNK / 4);
}
