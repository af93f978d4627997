import { escape as escapeHtml } from 'html-escaper';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";

/** Wraps `bodyHtml` in a document that can run no script and make no network request. */
export function createHtmlDocument({ title, css, bodyHtml }) {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; }
body { font-family: Geist, sans-serif; overflow-wrap: anywhere; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
