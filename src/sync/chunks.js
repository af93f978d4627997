import { TABLE_NAMES, getEntryId, getTableName } from '../storage/entries';
import { addToShardGroup, chunkByShard, joinShardGroups } from '../storage/shards';

// Each chunk is one update of the screens, and a save waits for the chunk that is being stored.
const PULLED_RECORDS_PER_CHUNK = 1000;
// An entry holds about four records. Encoding 200 takes well under 50 ms without a JIT.
const ENTRIES_PER_CHUNK = 50;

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
      TABLE_NAMES.flatMap((name) =>
        joinShardGroups(groupsByTableName[name], PULLED_RECORDS_PER_CHUNK),
      ),
  };
}

/** Splits entries into chunks that share no shard. */
export function chunkEntriesByShard(entries, getId = ({ id }) => id) {
  return chunkByShard(entries, getId, ENTRIES_PER_CHUNK);
}
