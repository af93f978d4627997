export const MONOSPACE_FONTS = "'Geist Mono', monospace";

/** Styles rendered Markdown inside a `.notes` element, relative to that element's font size. */
export function createMarkdownCss(colors) {
  return `
.notes { color: ${colors.textSecondary}; line-height: 1.5; }
.notes :is(p, li, h1, h2, h3, h4, h5, h6, th, td) { unicode-bidi: plaintext; }
.notes > * + *, .notes :is(blockquote, li) > * + p { margin-top: 0.8em; }
.notes :is(strong, th, h1, h2, h3, h4, h5, h6) { color: ${colors.text}; font-weight: 700; }
.notes :is(h1, h2) { font-size: 1.2em; letter-spacing: -0.01em; line-height: 1.3; }
.notes :is(h3, h4, h5, h6) { font-size: 1.07em; line-height: 1.3; }
.notes > * + :is(h1, h2, h3, h4, h5, h6) { margin-top: 1.2em; }
.notes > :is(h1, h2, h3, h4, h5, h6) + * { margin-top: 0.4em; }
.notes a { color: ${colors.accentText}; text-underline-offset: 0.15em; }
.notes ul { padding-inline-start: 1.25em; }
.notes ol { padding-inline-start: 1.9em; }
.notes li + li, .notes li > :is(ul, ol) { margin-top: 0.25em; }
.notes li::marker { color: ${colors.accentText}; }
.notes blockquote { border-inline-start: 2px solid ${colors.accentIcon}; padding-inline-start: 0.9em; }
.notes code { font-family: ${MONOSPACE_FONTS}; font-size: 0.87em; }
.notes :is(code, pre) { background: ${colors.surface}; border-radius: 6px; }
.notes :not(pre) > code { padding: 0.1em 0.35em; }
.notes pre { display: flow-root; padding: 0.7em 0.9em; white-space: pre-wrap; }
.notes hr { border: 0; border-top: 1px solid ${colors.border}; }
.notes table { border-collapse: collapse; }
.notes :is(th, td) {
  border-bottom: 1px solid ${colors.border};
  min-width: 5em;
  padding: 0.4em 1em 0.4em 0;
  text-align: start;
  vertical-align: top;
}
@media screen {
  .notes table { display: block; overflow-x: auto; overflow-wrap: break-word; }
  .notes :is(th, td) { min-width: 0; }
}`;
}
