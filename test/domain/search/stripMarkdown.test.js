import { stripMarkdown } from '../../../src/domain/search/stripMarkdown';

test.each([
  ['**great** coffee', 'great coffee'],
  ['un**believ**able', 'unbelievable'],
  ['***very*** good', 'very good'],
  ['**very *very* good**', 'very very good'],
  ['*very **very** good*', 'very very good'],
  ['_quiet_ and __cheap__', 'quiet and cheap'],
  ['~~closed~~ open', 'closed open'],
  ['code `1234`', 'code 1234'],
  ['## Menu', 'Menu'],
  ['> - quoted item', 'quoted item'],
  ['1. first\n2. second', 'first\nsecond'],
  ['[menu](https://example.com/a_(b)) online', 'menu online'],
  ['[menu][1]\n\n[1]: https://example.com', 'menu\n\n'],
  ['<https://example.com>', 'https://example.com'],
  ['```text\nwifi\n```', '\nwifi\n'],
  ['above\n\n---\n\nbelow', 'above\n\n\n\nbelow'],
  ['|a|b|\n|---|---|', ' a b \n'],
  ['5\\* hotel, 4\\* food', '5* hotel, 4* food'],
  ['fish &amp; chips', 'fish & chips'],
])('removes the syntax of %j', (markdown, expectedText) => {
  expect(stripMarkdown(markdown)).toBe(expectedText);
});

test.each(['wifi_guest_2024', '2 * 3 * 4', '#1 in town', '10-12 Main St.', 'open [maybe] (call)'])(
  'keeps the punctuation of %j, which is not syntax',
  (text) => {
    expect(stripMarkdown(text)).toBe(text);
  },
);
