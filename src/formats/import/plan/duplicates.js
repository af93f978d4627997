import { hasLocation } from '../../../domain/geo';
import { canImportOver } from '../../../domain/importRules';
import { LIMITS } from '../../../domain/limits';
import { getNameKey } from '../../../domain/names';
import { isLive } from '../../../domain/recordStates';
import { truncateText } from '../../../domain/truncateText';
import { createPlaceMatcher } from './createPlaceMatcher';
import { derivePlaceId } from './duplicateKeys';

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

async function mergeRepetitions(candidates, scheduler, reportDuplicate) {
  // A list says more about a place than being starred does, so the list's theme wins.
  const isStarred = ({ origin }) => origin === 'takeoutStarred';
  const orderedCandidates = [
    ...candidates.filter((candidate) => !isStarred(candidate)),
    ...candidates.filter(isStarred),
  ];

  const candidateById = new Map();
  await scheduler.forEach(orderedCandidates, (candidate) => {
    const id = derivePlaceId(candidate);
    const kept = candidateById.get(id);
    if (!kept) {
      candidateById.set(id, candidate);
      return;
    }
    mergeCandidates(kept, candidate);
    reportDuplicate('import/repeated', kept);
  });
  return candidateById;
}

/**
 * Gives each candidate its id, merges those that share one, and sets aside those that the
 * collection has or had. `pins` are the positions that stored places lack, for `addPins`.
 *
 * @returns {Promise<{candidateById: Map<string, object>, pins: object[], duplicates: object[]}>}
 */
export async function removeDuplicates(candidates, placeEntries, scheduler) {
  const candidateById = new Map();
  const pinById = new Map();
  const duplicates = [];
  const reportDuplicate = (code, { name, address }) =>
    duplicates.push({ code, itemName: name || address });

  const mergedCandidates = await mergeRepetitions(candidates, scheduler, reportDuplicate);
  const matchPlace = await createPlaceMatcher(mergedCandidates.values(), placeEntries, scheduler);

  await scheduler.forEach(mergedCandidates, ([derivedId, candidate]) => {
    const { id, place } = matchPlace(derivedId, candidate);
    if (canImportOver(place)) {
      candidateById.set(id, candidate);
    } else if (!isLive(place)) {
      reportDuplicate('import/deleted-before', candidate);
    } else if (candidate.position && !hasLocation(place)) {
      const address = truncateText(candidate.address, LIMITS.addressLength);
      pinById.set(place.id, { id: place.id, ...candidate.position, address });
      reportDuplicate('import/gains-location', candidate);
    } else {
      reportDuplicate('import/already-present', candidate);
    }
  });
  return { candidateById, pins: [...pinById.values()], duplicates };
}
