import { z } from 'zod';

const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/**
 * User text of at most `maxLength` characters. Half of an emoji cannot be encoded as UTF-8 and
 * would stall Firestore's write stream, so it becomes the replacement character.
 */
export function createTextSchema(maxLength, stringSchema = z.string()) {
  return stringSchema
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`)
    .overwrite((text) => text.replace(LONE_SURROGATE, '\ufffd'));
}
