import { REGULAR, STRONG } from '../../../theme';
import { TABLE_FONT_SIZE } from './TableCell';

/** These go over the library's own styles. */
export function markdownStyles(roles) {
  const strong = { fontFamily: STRONG, fontWeight: 'normal' };
  // In the library's rows, a long address runs off the edge instead of wrapping.
  const lines = { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' };
  const heading = (fontSize) => ({ ...lines, ...strong, fontSize, lineHeight: fontSize + 6, marginTop: 12 });
  const box = { backgroundColor: roles.primarySoft, borderColor: roles.divider, color: roles.text };
  return {
    body: { fontFamily: REGULAR, fontSize: 17, lineHeight: 25, color: roles.text },
    paragraph: lines,
    strong,
    heading1: heading(23),
    heading2: heading(20),
    heading3: heading(18),
    heading4: heading(17),
    heading5: heading(17),
    heading6: heading(17),
    link: { color: roles.primary },
    blockquote: { ...box, borderColor: roles.primary, paddingHorizontal: 10, marginVertical: 6 },
    code_inline: { ...box, padding: 0 },
    fence: box,
    hr: { backgroundColor: roles.divider },
    table: { flexGrow: 1, fontSize: TABLE_FONT_SIZE, lineHeight: 20, borderColor: roles.divider },
    th: strong,
    tr: { borderColor: roles.divider },
  };
}
