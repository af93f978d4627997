import Papa from 'papaparse';

import { AppError } from '../../../domain/AppError';
import { findRole } from '../table/columns';

// A tab is first so that it wins for a single column, whose names may hold commas.
const DELIMITERS = ['\t', ',', ';', '|'];
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t]*\n/i;
const MAX_HEADER_INDEX = 30;
const MAX_LABEL_LENGTH = 80;
const PREVIEW_LENGTH = 64 * 1024;
const JSON_SYNTAX = /[{}]|":/;
const IDENTIFYING_ROLES = ['name', 'address', 'position', 'url'];

/** Counts the recognized labels in `cells`. Returns 0 if they don't suffice to describe places. */
function scoreHeader(cells) {
  if (cells.some((cell) => JSON_SYNTAX.test(cell))) return 0;
  const labels = cells.filter((cell) => cell !== '' && cell.length <= MAX_LABEL_LENGTH);
  const roles = new Set(
    labels.map((label) => (/^url$/i.test(label.trim()) ? 'url' : findRole(label))),
  );
  roles.delete(undefined);
  return roles.size > 1 || IDENTIFYING_ROLES.some((role) => roles.has(role)) ? roles.size : 0;
}

/**
 * Finds the delimiter and the header together, as the record with the most recognized labels.
 * Counting delimiters instead is misled by title rows and decimal commas.
 */
function findHeader(text, delimiters) {
  let best = { score: 0 };
  for (const delimiter of delimiters) {
    const options = { delimiter, newline: '\n', preview: MAX_HEADER_INDEX };
    Papa.parse(text.slice(0, PREVIEW_LENGTH), options).data.forEach((cells, index) => {
      const score = scoreHeader(cells);
      const isWider = score === best.score && index === best.index && cells.length > best.width;
      if (score > best.score || isWider) best = { score, index, delimiter, width: cells.length };
    });
  }
  return best.score > 0 ? best : null;
}

/** Removes what keeps a spreadsheet from evaluating a cell: `'=text` and `="text"`. */
function unescapeCell(cell) {
  if (cell[0] === "'") return /^'+[=+\-@\t\n]/.test(cell) ? cell.slice(1) : cell;
  return cell[0] === '=' ? cell.replace(/^="([^"]*)"$/, '$1') : cell;
}

/** Hand-written files put a space after each delimiter, which hides an opening quote. */
function removeSpacesBeforeQuotes(text, { delimiter, index }) {
  const headerLine = text.split('\n', index + 1)[index];
  if (!headerLine.includes(`${delimiter} `)) return text;
  return text.replace(/"(?:[^"]|"")*"| +(?=")/g, (match, offset) =>
    match[0] === ' ' && text[offset - 1] === delimiter ? '' : match,
  );
}

/** A rule such as "---" under the header counts as blank. */
function isBlank(cells) {
  return cells.every((cell) => /^[\s:-]*$/.test(cell));
}

/**
 * Splits delimited text into its header and the records below it.
 *
 * @returns {Promise<{labels: string[], records: {cells: string[], itemName: string}[]}>}
 */
export async function readCsvRecords(fileText, context) {
  const declaredDelimiter = DELIMITER_DECLARATION.exec(fileText)?.[1];
  const text = fileText.replace(DELIMITER_DECLARATION, '');
  const header = findHeader(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS);
  if (!header) throw new AppError('import/no-header', 'No record has recognized labels');

  await context.scheduler.yieldIfDue();
  const { delimiter, index: headerIndex } = header;
  const { data, errors } = Papa.parse(removeSpacesBeforeQuotes(text, header), {
    delimiter,
    newline: '\n',
  });
  // After a misplaced quote, the following rows would be read as part of one cell.
  if (errors.length > 0) {
    const details = { rowNumber: errors[0].row + 1 };
    throw new AppError('import/csv-quotes', errors[0].message, { details });
  }

  const headerCells = data[headerIndex];
  const records = [];
  await context.scheduler.forEach(data, (cells, index) => {
    if (index === headerIndex || isBlank(cells)) return;
    const isRepeatedHeader = headerCells.every((label, column) => label === cells[column]);
    if (index < headerIndex) context.addNotice('import/title-row', cells.join(' ').trim());
    else if (!isRepeatedHeader) {
      records.push({ cells: cells.map(unescapeCell), itemName: `Row ${index + 1}` });
    }
  });
  return { labels: headerCells.map((cell) => unescapeCell(cell).trim()), records };
}
