import { createHtmlDocument } from './createHtmlDocument';
import { createMarkdownCss } from './createMarkdownCss';
import { renderMarkdown } from './renderMarkdown';

/** Returns the document that shows a place's notes on screen. `fontSize` is in points. */
export function createNotesHtml(markdown, { colors, fontCss, fontSize }) {
  return createHtmlDocument({
    title: 'Notes',
    css: `${fontCss}\nbody { font-size: ${fontSize}px; }${createMarkdownCss(colors)}`,
    bodyHtml: `<div class="notes" dir="auto">${renderMarkdown(markdown)}</div>`,
  });
}
