import { removeDuplicates } from './duplicates';
import { createColumnReader } from './createColumnReader';
import { planFields } from './planFields';
import { planPlace } from './planPlace';
import { planThemes } from './planThemes';

/**
 * @typedef {object} ImportPlan
 * @property {{id, name, icon, color, isNew, newFields: object[], places: object[],
 *   unlocatedCount: number}[]} themes Only those that gain a place.
 * @property {object[]} pins The positions that places of the collection gain.
 * @property {object[]} duplicates Like `skipped` and `notices`, a list of `{code, itemName}`.
 * @property {object[]} skipped
 * @property {object[]} notices
 */

/**
 * Works out what importing the result of `readImportFiles` into the database `snapshot` would add.
 * Nothing is stored.
 *
 * @returns {Promise<ImportPlan>}
 */
export async function createImportPlan(fileContent, { themeEntries, placeEntries }, scheduler) {
  const { candidates, skipped } = fileContent;
  const { candidateById, pins, duplicates } = await removeDuplicates(
    candidates,
    placeEntries,
    scheduler,
  );
  const notices = [...fileContent.notices];
  const themes = [];
  const readColumn = createColumnReader(scheduler);

  for (const { members, ...theme } of await planThemes(candidateById, themeEntries, scheduler)) {
    const themeId = theme.id;
    const fieldDefs = themeEntries.get(themeId)?.fieldDefs ?? [];
    const themeCandidates = members.map(([, candidate]) => candidate);
    const fields = await planFields(themeCandidates, { themeId, fieldDefs, readColumn }, scheduler);
    for (const notice of fields.notices) notices.push(notice);

    const places = [];
    const destination = { themeId, targetByColumn: fields.targetByColumn };
    await scheduler.forEach(members, ([id, candidate]) => {
      const place = planPlace(id, candidate, destination);
      places.push(place);
      for (const code of candidate.noticeCodes)
        notices.push({ code, itemName: place.content.name });
    });

    const unlocatedCount = themeCandidates.filter(({ position }) => !position).length;
    themes.push({ ...theme, newFields: fields.newFields, places, unlocatedCount });
  }
  return { themes, pins, duplicates, skipped, notices };
}
