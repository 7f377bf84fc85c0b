import { parser } from './parser';

function wordsOf({ children }) {
  let words = '';
  let address;
  let struckDepth = 0;
  for (const token of children) {
    if (token.tag === 's') struckDepth += token.nesting;
    // Without its line, a struck-out figure would read as a fact.
    if (struckDepth > 0) continue;
    if (token.type === 'link_open') address = token.markup === 'autolink' ? null : token.attrGet('href');
    else if (token.type === 'link_close') words += !address || words.endsWith(address) ? '' : ` (${address})`;
    else if (token.type.endsWith('break')) words += '\n';
    else if (token.type !== 'image') words += token.content;
  }
  return words.replace(/ {2,}/g, ' ').replace(/^ | $| (?=[,.;:](\s|$))/gm, '');
}

/** An article's body as plain text: no marks, pictures or struck-out words, and each link's address after it. */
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
