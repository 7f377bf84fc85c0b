import { MarkdownIt } from 'react-native-markdown-display';
import { isWebLink } from '../../../device';

/** Leaves only the words of a link that would not open, so that it does not look like one. */
function removeDeadLinks({ tokens }) {
  for (const inline of tokens.filter(({ children }) => children)) {
    let opens = false;
    inline.children = inline.children.filter((token) => {
      if (token.type === 'link_open') opens = isWebLink(token.attrGet('href'));
      return opens || !token.type.startsWith('link_');
    });
  }
}

// Tags stay text, “(c)” for a captain stays as typed, and an indented paragraph is not code.
export const parser = MarkdownIt({ html: false, typographer: false }).disable('code');
parser.core.ruler.push('unlink', removeDeadLinks);
