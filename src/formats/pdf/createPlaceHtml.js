import { escape as escapeHtml } from 'html-escaper';

import { formatFieldValue } from '../../domain/fieldFormatting';
import { formatCoordinates, hasLocation } from '../../domain/geo';
import { STAR_VALUES, describeRating } from '../../domain/ratings';
import { createHtmlDocument } from '../markdown/createHtmlDocument';
import { renderMarkdown } from '../markdown/renderMarkdown';
import { createPageCss } from './createPageCss';

/** In points. */
export const PAGE_MARGINS = { top: 48, right: 52, bottom: 52, left: 52 };

const LONG_NAME_LENGTH = 50;
const STAR_PATH = 'M12 2l2.9 6.6 7.1.7-5.4 4.8 1.6 7L12 17.4l-6.2 3.7 1.6-7L2 9.3l7.1-.7z';

function renderRating(rating) {
  const stars = STAR_VALUES.map((starValue) => {
    const className = starValue <= rating ? 'filled' : 'empty';
    return `<svg class="${className}" viewBox="0 0 24 24"><path d="${STAR_PATH}"/></svg>`;
  });
  return `<p class="rating">${stars.join('')}<span class="label">${describeRating(rating)}</span></p>`;
}

function renderHeader(place, theme) {
  const className = place.name.length > LONG_NAME_LENGTH ? 'long' : '';
  return `<header>
<p class="label">${escapeHtml(theme.name)}</p>
<h1 class="${className}" dir="auto">${escapeHtml(place.name)}</h1>
${renderRating(place.rating)}
</header>`;
}

function renderImage(dataUri, description, className) {
  if (!dataUri) return '';
  return `<figure class="${className}"><img alt="${description}" src="${escapeHtml(dataUri)}"></figure>`;
}

function renderSection(title, contentHtml, className = '') {
  if (!contentHtml) return '';
  return `<section class="${className}"><h2 class="label uppercase">${title}</h2>${contentHtml}</section>`;
}

function renderLocation(place, mapDataUri) {
  return [
    renderImage(mapDataUri, 'Map', 'map'),
    place.address ? `<p class="address" dir="auto">${escapeHtml(place.address)}</p>` : '',
    hasLocation(place) ? `<p class="label">${formatCoordinates(place)}</p>` : '',
  ].join('');
}

function renderNotes(notesMarkdown) {
  return (
    notesMarkdown.trim() && `<div class="notes" dir="auto">${renderMarkdown(notesMarkdown)}</div>`
  );
}

function renderField(field, languageTag) {
  const text = escapeHtml(formatFieldValue(field, languageTag));
  const valueHtml =
    field.type === 'link' ? `<a href="${escapeHtml(field.value)}">${text}</a>` : text;
  return `<div class="field"><dt>${escapeHtml(field.label)}</dt><dd dir="auto">${valueHtml}</dd></div>`;
}

function renderFields(fields, languageTag) {
  const rows = fields
    .filter(({ value }) => value !== null)
    .map((field) => renderField(field, languageTag));
  return rows.length > 0 ? `<dl>${rows.join('')}</dl>` : '';
}

/**
 * Returns the document that is printed as a place's PDF. `fields` are `{label, type, value}` with
 * values that are valid for their type or null. Either data URI can be null.
 */
export function createPlaceHtml(
  { place, theme, fields, photoDataUri, mapDataUri },
  { colors, fontCss, languageTag },
) {
  // Without a photo, the map opens the page.
  const coverHtml = photoDataUri
    ? renderImage(photoDataUri, 'Photo', 'cover')
    : renderImage(mapDataUri, 'Map', 'cover map');

  const bodyHtml = `${renderHeader(place, theme)}
${coverHtml}
<main>
${renderSection('Location', renderLocation(place, photoDataUri && mapDataUri), 'location')}
${renderSection('Notes', renderNotes(place.notesMarkdown))}
${renderSection('Details', renderFields(fields, languageTag), 'details')}
</main>`;

  const css = fontCss + createPageCss({ colors, themeColor: theme.color, margins: PAGE_MARGINS });
  return createHtmlDocument({ title: place.name, css, bodyHtml });
}
