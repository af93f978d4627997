import { z } from 'zod';

import { formatInteger } from './counts';

const ANY_SURROGATE = /[\ud800-\udfff]/;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

// Matching by code unit is several times faster than by code point, and clears most text.
function replaceLoneSurrogates(text) {
  return ANY_SURROGATE.test(text) ? text.replace(LONE_SURROGATE, '\ufffd') : text;
}

/**
 * User text of at most `maxLength` characters. Half of an emoji cannot be encoded as UTF-8 and
 * would stall Firestore's write stream, so it becomes the replacement character.
 */
export function createTextSchema(maxLength, stringSchema = z.string()) {
  return stringSchema
    .max(maxLength, `Use at most ${formatInteger(maxLength)} characters`)
    .overwrite(replaceLoneSurrogates);
}
