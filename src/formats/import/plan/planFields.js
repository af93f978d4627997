import { LIMITS } from '../../../domain/limits';
import { getNameKey } from '../../../domain/names';
import { isLive } from '../../../domain/recordStates';
import { deriveUsableId } from './deriveId';

/**
 * Matches the columns that one theme's candidates fill to its fields by label, and plans a new
 * field for each other column while the theme is below its field limit.
 *
 * @param {object[]} fieldDefs The theme's stored fields, deleted ones included.
 * @returns {Promise<{newFields: object[], targetByColumn: Map<object, object>, notices: object[]}>}
 *   A target has a `field` and its `parseValue`, or neither if the column goes to the notes.
 */
export async function planFields(candidates, { themeId, fieldDefs, readColumn }, scheduler) {
  const liveFields = fieldDefs.filter(isLive);
  const fieldByKey = new Map(liveFields.map((field) => [getNameKey(field.label), field]));
  const firstSortIndex = Math.max(-1, ...liveFields.map(({ sortIndex }) => sortIndex)) + 1;
  const findFieldDef = (id) => fieldDefs.find((fieldDef) => fieldDef.id === id);
  const newFields = [];
  const notices = [];

  function findOrPlanField(column, type) {
    const label = column.label.trim();
    const key = getNameKey(label);
    if (fieldByKey.has(key)) return fieldByKey.get(key);
    const id = deriveUsableId(`field\n${themeId}\n${key}`, (next) => !findFieldDef(next)?.deleted);
    // An earlier import created it, and the user has renamed it since.
    if (findFieldDef(id)) return findFieldDef(id);

    const hasFieldCapacity = liveFields.length + newFields.length < LIMITS.fieldsPerTheme;
    if (!hasFieldCapacity || label === '' || label.length > LIMITS.fieldLabelLength) {
      notices.push({
        code: hasFieldCapacity ? 'import/long-label' : 'import/field-limit',
        itemName: label,
      });
      return null;
    }
    const sortIndex = firstSortIndex + newFields.length;
    const field = { id, themeId, label, type, sortIndex };
    newFields.push(field);
    fieldByKey.set(key, field);
    return field;
  }

  const columns = new Set();
  await scheduler.forEach(candidates, ({ attributes }) => {
    for (const { column } of attributes) columns.add(column);
  });

  const targetByColumn = new Map();
  for (const column of [...columns].sort((first, second) => first.index - second.index)) {
    const { type, getParser, hasAmbiguousDates } = await readColumn(column);
    const field = findOrPlanField(column, type);
    targetByColumn.set(column, field ? { field, parseValue: getParser(field.type) } : {});
    if (hasAmbiguousDates) notices.push({ code: 'import/ambiguous-dates', itemName: column.label });
  }
  return { newFields, targetByColumn, notices };
}
