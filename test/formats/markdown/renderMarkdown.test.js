import { extractPlainText, renderMarkdown } from '../../../src/formats/markdown/renderMarkdown';

test('double asterisks make bold text', () => {
  expect(renderMarkdown('Coffee is **great**')).toContain('<strong>great</strong>');
});

test('a single line break is kept', () => {
  expect(renderMarkdown('Terrace: Yes\nPrice: 4')).toContain('Terrace: Yes<br>');
});

test('a bare web address becomes a link', () => {
  expect(renderMarkdown('See https://example.com/menu')).toContain(
    '<a href="https://example.com/menu">',
  );
});

test('raw HTML stays text', () => {
  expect(renderMarkdown('<script>alert(1)</script>')).toBe(
    '<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>\n',
  );
});

test('an image becomes a link instead of loading', () => {
  expect(renderMarkdown('![The "menu"](https://example.com/menu.jpg)')).toBe(
    '<p><a href="https://example.com/menu.jpg">The &quot;menu&quot;</a></p>\n',
  );
});

test.each([
  '[tap](javascript:alert(1))',
  '[tap](JaVaScRiPt&#58;alert(1))',
  '<javascript:alert(1)>',
  '[tap](intent://scan#Intent;end)',
  '[tap](file:///photos)',
  '[tap](//example.com)',
  '[tap]()',
  '![tap]()',
  '![tap](data:image/png;base64,AAAA)',
  '[tap][target]\n\n[target]: javascript:alert(1)',
  'someone@example.com',
])('%j has no link target', (markdown) => {
  expect(renderMarkdown(markdown)).not.toMatch(/href="[^"]|<img/);
});

test('plain text keeps the words and drops the formatting', () => {
  const markdown = '# Tips\n\nThe **flat white**\nis [great](https://example.com).\n\n- Go early';

  expect(extractPlainText(markdown)).toBe('Tips The flat white is great. Go early');
});
