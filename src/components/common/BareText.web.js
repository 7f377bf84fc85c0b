// Most texts only show a string. For those, react-native-web's Text is four components and a dozen hooks too many.
import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import TextAncestorContext from 'react-native-web/dist/exports/Text/TextAncestorContext';

export function BareText(props) {
  const { style, numberOfLines, children, allowFontScaling, maxFontSizeMultiplier, ...others } = props;
  const isNested = useContext(TextAncestorContext);
  const isPlain =
    typeof children !== 'object' && Object.keys(others).every((name) => name.startsWith('aria-'));
  if (isNested || !isPlain || numberOfLines > 1) return <Text {...props} />;
  return createElement('div', {
    ...others,
    children,
    style: [styles.text, numberOfLines && styles.oneLine, style],
  });
}

const styles = StyleSheet.create({
  text: {
    position: 'relative',
    boxSizing: 'border-box',
    borderStyle: 'solid',
    borderWidth: 0,
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: {
    maxWidth: '100%',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    wordWrap: 'normal',
  },
});
