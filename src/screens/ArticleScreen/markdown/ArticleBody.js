import { useMemo } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { Tappable } from '../../../components/common';
import { Picture } from '../../../components/feed';
import { openWebLink, useFonts } from '../../../device';
import { REGULAR, STRONG, useRoles } from '../../../theme';
import { markdownStyles } from './markdownStyles';
import { parser } from './parser';
import { TableCell } from './TableCell';

// Asked to slant Barlow, Android falls back to the system's font, so each weight has an italic face.
const ITALIC_OF = { [REGULAR]: 'BarlowItalic', [STRONG]: 'BarlowSemiBoldItalic' };
const ITALIC_FILES = {
  BarlowItalic: require('@expo-google-fonts/barlow/400Regular_Italic/Barlow_400Regular_Italic.ttf'),
  BarlowSemiBoldItalic: require('@expo-google-fonts/barlow/600SemiBold_Italic/Barlow_600SemiBold_Italic.ttf'),
};

const cell = ({ key, index }, children, parents) => (
  <TableCell key={key} table={parents.find(({ type }) => type === 'table')} column={index}>
    {children}
  </TableCell>
);

const rules = {
  image: ({ key, attributes }) => (
    <Picture key={key} address={attributes.src} label={attributes.alt} isWhole style={styles.picture} />
  ),
  link: ({ key, attributes }, children) => (
    <Text key={key} role="link" onPress={() => openWebLink(attributes.href)}>
      {children}
    </Text>
  ),
  blocklink: ({ key, attributes }, children) => (
    <Tappable key={key} role="link" label={attributes.href} onPress={() => openWebLink(attributes.href)}>
      <View>{children}</View>
    </Tappable>
  ),
  table: ({ key }, children, parents, sheet) => (
    <ScrollView
      key={key}
      style={styles.table}
      horizontal
      persistentScrollbar
      contentContainerStyle={styles.tableContent}
    >
      <View style={sheet._VIEW_SAFE_table}>{children}</View>
    </ScrollView>
  ),
  th: cell,
  td: cell,
};

const rulesWithItalicFaces = {
  ...rules,
  text({ key, content }, children, parents, sheet, inherited) {
    const face = inherited.fontStyle === 'italic' && ITALIC_OF[inherited.fontFamily];
    return (
      <Text key={key} style={[inherited, face && { fontFamily: face, fontStyle: 'normal' }]}>
        {content}
      </Text>
    );
  },
};

export function ArticleBody({ markdown }) {
  const roles = useRoles();
  const [hasItalicFaces] = useFonts(ITALIC_FILES);
  const style = useMemo(() => markdownStyles(roles), [roles]);
  return (
    <Markdown markdownit={parser} rules={hasItalicFaces ? rulesWithItalicFaces : rules} style={style}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: 6 },
  // A table that runs to the screen's edge shows that there is more of it.
  table: { marginRight: -16 },
  tableContent: { flexGrow: 1, paddingVertical: 10, paddingRight: 16 },
});
