import { escape as escapeHtml } from 'html-escaper';
import MarkdownIt from 'markdown-it';

// `breaks` keeps single line breaks, which is how people write notes on a phone.
const parser = new MarkdownIt({ html: false, linkify: true, breaks: true });

parser.validateLink = (url) => /^https?:\/\//i.test(url);

// Loading an image would tell its host who reads the notes, so it becomes a link.
parser.renderer.rules.image = (tokens, index) => {
  const { content } = tokens[index];
  const url = tokens[index].attrGet('src');
  return `<a href="${escapeHtml(url)}">${escapeHtml(content || url)}</a>`;
};

/** Returns an HTML fragment without raw HTML or images, whose links are all http or https. */
export function renderMarkdown(markdown) {
  return parser.render(markdown);
}

function getTokenText({ type, content }) {
  return type === 'softbreak' || type === 'hardbreak' ? ' ' : content;
}

/** Returns the words of `markdown` on one line, without its formatting. */
export function extractPlainText(markdown) {
  return parser
    .parse(markdown, {})
    .map(({ children, content }) => children?.map(getTokenText).join('') ?? content)
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}
