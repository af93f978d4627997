import { getNameKey } from '../../../domain/names';
import { WEB_LINK } from '../descriptions';
import { deriveId } from './deriveId';

// About one metre, which absorbs the rounding of different exporters.
const STEPS_PER_DEGREE = 1e5;

export function getPositionKey({ latitude, longitude }) {
  return `${Math.round(latitude * STEPS_PER_DEGREE)},${Math.round(longitude * STEPS_PER_DEGREE)}`;
}

/** Google's id of a place: decimal in starred places, hexadecimal in lists, and above 2^53. */
function findGoogleCid(link) {
  const cid =
    /[?&](?:ludo)?cid=(\d+)/.exec(link)?.[1] ?? /.*0x\w+(?::|%3A)(0x[\da-f]+)/i.exec(link)?.[1];
  const decimalCid = cid && BigInt(cid).toString();
  return decimalCid === '0' ? undefined : decimalCid;
}

function getDuplicateKey(candidate) {
  const { position, address, attributes, sourceLink, exportedId } = candidate;
  if (sourceLink) return `google\n${findGoogleCid(sourceLink) ?? sourceLink}`;

  let key = `${exportedId ?? ''}\n${getNameKey(candidate.name)}`;
  const isLocated = position || address;
  if (isLocated) key += `\n${position ? getPositionKey(position) : getNameKey(address)}`;
  // A name alone does not tell two branches apart, so everything else has to agree.
  else key += `\n${candidate.listName}\n${candidate.notes}`;

  for (const { value } of attributes) {
    if (!isLocated || WEB_LINK.test(value)) key += `\n${value}`;
  }
  return key;
}

/** Returns the id that every device gives to the place that `candidate` describes. */
export function derivePlaceId(candidate) {
  return deriveId(getDuplicateKey(candidate));
}
