import { hasLocation } from '../../../domain/geo';
import { canImportOver } from '../../../domain/importRules';
import { getNameKey } from '../../../domain/names';
import { isLive } from '../../../domain/versions';
import { WEB_LINK } from '../descriptions';
import { deriveId } from './deriveId';

// About one metre, which absorbs the rounding of different exporters.
const STEPS_PER_DEGREE = 1e5;

function getPositionKey({ latitude, longitude }) {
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

export function getListName(candidate) {
  return candidate.listName || candidate.fallbackListName;
}

/** Adds to `kept` whatever only `duplicate` says. */
function mergeCandidates(kept, duplicate) {
  const addNoteValue = (label, value) => {
    const isKnown = kept.noteValues.some((item) => item.label === label && item.value === value);
    if (!isKnown) kept.noteValues.push({ label, value });
  };
  const mergeProperty = (property, label) => {
    kept[property] ||= duplicate[property];
    const value = duplicate[property];
    if (value && getNameKey(String(value)) !== getNameKey(String(kept[property]))) {
      addNoteValue(label, value);
    }
  };

  kept.position ??= duplicate.position;
  kept.savedAt ??= duplicate.savedAt;
  mergeProperty('name', 'Also saved as');
  mergeProperty('address', 'Address');
  mergeProperty('rating', 'Rating');
  if (getNameKey(getListName(duplicate)) !== getNameKey(getListName(kept))) {
    addNoteValue('Also in', getListName(duplicate));
  }
  if (!kept.notes.includes(duplicate.notes)) {
    kept.notes = [kept.notes, duplicate.notes].filter(Boolean).join('\n\n');
  }
  for (const { label, value } of duplicate.noteValues) addNoteValue(label, value);
  for (const attribute of duplicate.attributes) {
    const counterpart = kept.attributes.find(({ label }) => label === attribute.label);
    if (!counterpart) kept.attributes.push(attribute);
    else if (counterpart.value !== attribute.value) addNoteValue(attribute.label, attribute.value);
  }
}

/** Returns a function that tells whether a live place has a candidate's name and whereabouts. */
async function createContentMatcher(placeEntries, scheduler) {
  const namesByKey = new Map();
  const addName = (key, name) => {
    if (namesByKey.has(key)) namesByKey.get(key).push(name);
    else namesByKey.set(key, [name]);
  };
  await scheduler.forEach(placeEntries.values(), ({ place }) => {
    if (!isLive(place)) return;
    if (hasLocation(place)) addName(getPositionKey(place), place.name);
    if (place.address) addName(place.address, place.name);
  });

  return function hasSameContent({ name, position, address, exportedId }) {
    const exportedPlace = placeEntries.get(exportedId)?.place;
    // A row that was copied in a spreadsheet to add a place still carries the original's id.
    const isExportedPlace =
      isLive(exportedPlace) &&
      (position
        ? getPositionKey(position) === getPositionKey(exportedPlace)
        : name === exportedPlace.name);
    if (isExportedPlace || namesByKey.size === 0) return isExportedPlace;
    const names = namesByKey.get(position ? getPositionKey(position) : address) ?? [];
    return names.some((otherName) => getNameKey(otherName) === getNameKey(name));
  };
}

/**
 * Gives each candidate its id, merges those that share one, and sets aside those that the
 * collection has or had.
 *
 * @returns {Promise<{candidateById: Map<string, object>, duplicates: object[]}>}
 */
export async function removeDuplicates(candidates, placeEntries, scheduler) {
  const candidateById = new Map();
  const duplicates = [];
  const report = (code, { name, address }) => duplicates.push({ code, itemName: name || address });

  // A list says more about a place than being starred does, so the list's theme wins.
  const isStarred = ({ origin }) => origin === 'takeoutStarred';
  const orderedCandidates = [
    ...candidates.filter((candidate) => !isStarred(candidate)),
    ...candidates.filter(isStarred),
  ];
  await scheduler.forEach(orderedCandidates, (candidate) => {
    const id = deriveId(getDuplicateKey(candidate));
    const kept = candidateById.get(id);
    if (!kept) {
      candidateById.set(id, candidate);
      return;
    }
    mergeCandidates(kept, candidate);
    report('import/repeated', kept);
  });

  if (placeEntries.size === 0) return { candidateById, duplicates };
  const hasSameContent = await createContentMatcher(placeEntries, scheduler);
  await scheduler.forEach(candidateById, ([id, candidate]) => {
    const storedPlace = placeEntries.get(id)?.place;
    const isPresent = isLive(storedPlace) || hasSameContent(candidate);
    if (!isPresent && canImportOver(storedPlace)) return;
    candidateById.delete(id);
    report(isPresent ? 'import/already-present' : 'import/deleted-before', candidate);
  });
  return { candidateById, duplicates };
}
