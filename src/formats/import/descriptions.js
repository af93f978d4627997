import { NodeHtmlMarkdown } from 'node-html-markdown';

// Named tags only, since plain notes also hold text such as "<3" or "<name@example.com>".
const BLOCK_TAG =
  /<\/?(?:br|p|div|[uo]l|li|table|t[rdh]|h[1-6r]|html|body|blockquote)(?:\s[^<>]*)?\/?>/i;
const INLINE_MARKUP =
  /<(?:a|b|i|u|em|strong|span|font|img|script|style)(?:\s[^<>]*)?\/?>|&(?:[a-z]{2,8}|#x?[\da-f]+);/i;

export const WEB_LINK = /^https?:\/\/\S+$/i;

/** Formats a Markdown link. Parentheses in `url` would end it early. */
export function formatLink(text, url) {
  return `[${text}](${url.replaceAll('(', '%28').replaceAll(')', '%29')})`;
}

/** Remote pictures are never fetched, so they become links in the notes of `candidate`. */
export function addPhotoLinks(candidate, urls) {
  const links = urls
    .filter((url) => WEB_LINK.test(url))
    .map((url, index) => formatLink(`Photo ${index + 1}`, url));
  if (links.length > 0) candidate.noteValues.push({ label: 'Photos', value: links.join(', ') });
}

function translateImage({ node }) {
  const url = node.getAttribute('src') ?? '';
  return WEB_LINK.test(url)
    ? { content: formatLink('Photo', url), recurse: false }
    : { ignore: true };
}

const converter = new NodeHtmlMarkdown({ bulletMarker: '-' }, { img: translateImage });

/** The converter escapes the "_" and "*" of a link that is plain text, which would break it. */
function unescapeBareLinks(markdown) {
  return markdown.replace(/https?:\/\/\S+/g, (link) => link.replace(/\\([_*~])/g, '$1'));
}

/** Returns a description as Markdown, whether it is HTML or plain text. */
export function convertDescription(text) {
  const hasBlockTags = BLOCK_TAG.test(text);
  if (!hasBlockTags && !INLINE_MARKUP.test(text)) return text;
  const html = hasBlockTags ? text : text.replaceAll('\n', '<br>');
  return unescapeBareLinks(converter.translate(html)).replace(/ +$/gm, '').trim();
}
