import * as Linking from 'expo-linking';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { Picture } from '../../components';
import { REGULAR, STRONG, useRoles } from '../../theme';

// With `html` off, tags in an article stay text.
const parser = MarkdownIt({ html: false, typographer: true });

const rules = {
  image: ({ key, attributes, content }) => (
    <Picture key={key} address={attributes.src} label={content} style={styles.picture} />
  ),
};

function openLink(url) {
  if (/^https:\/\//i.test(url)) Linking.openURL(url);
  // Any other answer would let the library open it too.
  return false;
}

function markdownStyles(roles) {
  const strong = { fontFamily: STRONG, fontWeight: 'normal' };
  const heading = (fontSize) => ({ ...strong, fontSize, lineHeight: fontSize + 6, marginTop: 12 });
  const box = { backgroundColor: roles.primarySoft, borderColor: roles.divider, color: roles.text };
  return {
    body: { fontFamily: REGULAR, fontSize: 17, lineHeight: 25, color: roles.text },
    strong,
    heading1: heading(23),
    heading2: heading(20),
    heading3: heading(18),
    link: { color: roles.primary },
    blockquote: { ...box, borderColor: roles.primary, paddingHorizontal: 10 },
    code_inline: box,
    code_block: box,
    fence: box,
    hr: { backgroundColor: roles.divider },
    table: { borderColor: roles.divider },
    tr: { borderColor: roles.divider },
  };
}

export function ArticleBody({ markdown }) {
  const roles = useRoles();
  const style = useMemo(() => markdownStyles(roles), [roles]);
  return (
    <Markdown markdownit={parser} rules={rules} style={style} onLinkPress={openLink}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: 6 } });
