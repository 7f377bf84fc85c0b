import { parser } from './parser';

function wordsOf({ children }) {
  let words = '';
  let address;
  for (const token of children) {
    if (token.type === 'link_open') address = token.markup === 'autolink' ? null : token.attrGet('href');
    else if (token.type === 'link_close') words += !address || words.endsWith(address) ? '' : ` (${address})`;
    else if (token.type.endsWith('break')) words += '\n';
    else if (token.type !== 'image') words += token.content;
  }
  return words;
}

/** An article's body as plain text: with no marks and no pictures, and with each link's address after its words. */
export function readableText(markdown) {
  let text = '';
  let depth = 0;
  let isFirstCell = false;
  for (const token of parser.parse(markdown, {})) {
    const { type, nesting } = token;
    if (/_list_/.test(type)) depth += nesting;

    if (type === 'inline') text += wordsOf(token);
    else if (type === 'list_item_open')
      text += `${'  '.repeat(depth - 1)}${token.info ? `${token.info}.` : '•'} `;
    else if (type === 'tr_open') isFirstCell = true;
    else if (type === 'th_open' || type === 'td_open') {
      if (!isFirstCell) text += ' · ';
      isFirstCell = false;
    } else text += token.content;

    if (/^(paragraph|heading|tr)_close$/.test(type)) text += '\n';
    if (token.level === 0 && nesting <= 0) text += '\n';
  }
  return text.replace(/\n{3,}/g, '\n\n').trim();
}
