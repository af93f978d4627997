// A parser would cost seconds for a large collection, and search needs only the visible words.

// Code fences, link definitions, horizontal rules, heading underlines and table delimiter rows.
const INVISIBLE_LINE = /^ {0,3}(?:```|~~~|\[[^\]]+\]: *https?:|[-=*_|: ]{3,}\r?$)/;
// Quote, list and heading markers.
const BLOCK_MARKERS = /^[ \t]*(?:>[ \t]*|(?:[-*+]|\d{1,9}[.)]|#{1,6})[ \t]+)+/;

const INLINE_MARKER = /[[<`~*_\\&]/;
const NAMED_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: ' ' };

/** A rule is skipped for a text without its `marker`, which is far cheaper than its pattern. */
const INLINE_RULES = [
  // A link keeps its text.
  {
    marker: '[',
    pattern: /\[([^[\]]*)\](?:\((?:[^()\n]|\([^()\n]*\))*\)|\[[^[\]]*\])/g,
    replacement: '$1',
  },
  { marker: '<', pattern: /<(https?:[^\s<>]+)>/g, replacement: '$1' },
  { marker: '`', pattern: /(`{1,3})([^`]+)\1/g, replacement: '$2' },
  { marker: '~~', pattern: /~~([^~]+)~~/g, replacement: '$1' },
  // Strong goes before emphasis, since either can enclose the other.
  { marker: '**', pattern: /\*\*(?!\s)((?:\*?[^*])+?)\*\*/g, replacement: '$1' },
  { marker: '*', pattern: /\*(?!\s)([^*]*[^*\s\\])\*/g, replacement: '$1' },
  // An underscore inside a word is text.
  { marker: '_', pattern: /\b(_{1,3})(?!\s)([^_]*[^_\s\\])\1\b/g, replacement: '$2' },
  { marker: '\\', pattern: /\\([!-/:-@[-`{-~\n])/g, replacement: '$1' },
  {
    marker: '&',
    pattern: /&(amp|lt|gt|quot|nbsp);/g,
    replacement: (entity, name) => NAMED_ENTITIES[name],
  },
];

function stripBlockSyntax(line) {
  if (INVISIBLE_LINE.test(line)) return '';
  return line.startsWith('|') ? line.replaceAll('|', ' ') : line.replace(BLOCK_MARKERS, '');
}

/** Returns the text that a reader of `markdown` sees, without markers and link destinations. */
export function stripMarkdown(markdown) {
  let text = markdown.split('\n').map(stripBlockSyntax).join('\n');
  if (!INLINE_MARKER.test(text)) return text;

  for (const rule of INLINE_RULES) {
    if (text.includes(rule.marker)) text = text.replace(rule.pattern, rule.replacement);
  }
  return text;
}
