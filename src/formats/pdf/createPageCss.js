import { MONOSPACE_FONTS, createMarkdownCss } from '../markdown/createMarkdownCss';

/** Lays out the page of `createPlaceHtml`. `themeColor` is a validated hex colour. */
export function createPageCss({ colors, themeColor, margins }) {
  const { top, right, bottom, left } = margins;
  return `
@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${colors.text}; font-size: 10.5pt; line-height: 1.45; orphans: 3; widows: 3; }
a { color: ${colors.accentText}; }
/* A frame clips its image: with object-fit, Chromium would decode and re-encode the JPEG. */
figure { display: flex; align-items: center; overflow: hidden; break-inside: avoid; }
img { width: 100%; }

.label {
  color: ${colors.textMuted};
  font: 400 7.5pt/1.6 ${MONOSPACE_FONTS};
  letter-spacing: 0.12em;
}
.uppercase { text-transform: uppercase; }

header { border-top: 5pt solid ${themeColor}; padding: 14pt 0 16pt; }
header .label { font-size: 9pt; letter-spacing: 0.06em; }
header h1 { margin-top: 4pt; font-size: 32pt; letter-spacing: -0.025em; line-height: 1.1; }
header h1.long { font-size: 22pt; }
.rating { display: flex; align-items: center; margin-top: 10pt; }
.rating svg { width: 14pt; height: 14pt; margin-right: 2pt; stroke-linejoin: round; stroke-width: 1.5; }
.rating .filled { fill: ${colors.accentIcon}; stroke: ${colors.accentIcon}; }
.rating .empty { fill: none; stroke: ${colors.borderStrong}; }
.rating .label { margin-left: 6pt; }

.cover { max-height: 306pt; margin-bottom: 22pt; border-radius: 12pt; }

/* A snapshot is centred on the place, but does not always include the marker. */
.map { position: relative; }
.map::after {
  content: '';
  position: absolute;
  inset: calc(50% - 5pt);
  border: 1.5pt solid ${colors.markerBorder};
  border-radius: 50%;
  background: ${themeColor};
}

section { margin-bottom: 20pt; }
section > h2 {
  display: flow-root;
  margin-bottom: 9pt;
  border-top: 0.75pt solid ${colors.text};
  padding-top: 7pt;
  break-after: avoid;
}
section > h2.label { color: ${colors.accentText}; }

.location { break-inside: avoid; }
.location:not(:only-child) { float: right; width: 35%; margin: 0 0 14pt 24pt; }
.location figure { margin-bottom: 9pt; border-radius: 8pt; }
.location:only-child figure { float: left; width: 55%; margin-right: 18pt; }
.location .address { margin-bottom: 4pt; font-weight: 700; line-height: 1.35; white-space: pre-line; }
.location p.label { letter-spacing: 0.04em; }

.details { display: flow-root; }
.field { display: flex; border-bottom: 0.5pt solid ${colors.border}; padding: 6pt 0; break-inside: avoid; }
.field:first-child { padding-top: 0; }
.field dt { flex: 0 0 36%; padding-right: 12pt; color: ${colors.textMuted}; }
.field dd { white-space: pre-line; }

${createMarkdownCss(colors)}
.notes :is(h1, h2, h3, h4, h5, h6) { break-after: avoid; }`;
}
