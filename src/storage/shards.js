import { AppError } from '../domain/AppError';
import { BYTES_PER_MEGABYTE } from '../domain/limits';
import { TABLE_NAMES } from './entries';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'pinfolio/';
export const METADATA_KEY = `${KEY_PREFIX}metadata`;

// Android cannot read a row of about 2 MB back.
const MAX_VALUE_BYTES = 1.5 * BYTES_PER_MEGABYTE;
const MAX_BYTES_PER_CODE_UNIT = 3;

// Ids are hexadecimal, so two digits give 256 shards a table.
function getShardName(entryId) {
  return entryId.slice(0, 2);
}

export function getShardKey(tableName, entryId) {
  return `${KEY_PREFIX}${tableName}/${getShardName(entryId)}`;
}

/** Returns the table that `key` is a shard of, or undefined for any other key. */
export function findTableName(key) {
  return TABLE_NAMES.find((tableName) => key.startsWith(`${KEY_PREFIX}${tableName}/`));
}

export function encodeValue(key, data) {
  const value = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
  const mayBeTooLarge = value.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (mayBeTooLarge && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
    throw new AppError('storage/value-too-large', `${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return value;
}

export function decodeValue(key, value) {
  const { formatVersion, data } = JSON.parse(value);
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError('storage/newer-version', `${key} has formatVersion ${formatVersion}`);
  }
  if (formatVersion !== FORMAT_VERSION || !data) {
    throw new AppError('storage/read-failed', `${key} has no formatVersion or no data`);
  }
  return data;
}

export function addToShardGroup(itemsByShardName, entryId, item) {
  const shardName = getShardName(entryId);
  if (!itemsByShardName.has(shardName)) itemsByShardName.set(shardName, []);
  itemsByShardName.get(shardName).push(item);
}

export function joinShardGroups(itemsByShardName, chunkSize) {
  const chunks = [];
  for (const shardItems of itemsByShardName.values()) {
    if (chunks.length === 0 || chunks.at(-1).length >= chunkSize) chunks.push([]);
    chunks.at(-1).push(...shardItems);
  }
  return chunks;
}

/**
 * Splits a bulk write into chunks of about `chunkSize` items that share no shard. Writing one
 * chunk a transaction then rewrites each shard once, however many chunks there are.
 */
export function chunkByShard(items, getItemEntryId, chunkSize) {
  const itemsByShardName = new Map();
  for (const item of items) addToShardGroup(itemsByShardName, getItemEntryId(item), item);
  return joinShardGroups(itemsByShardName, chunkSize);
}
