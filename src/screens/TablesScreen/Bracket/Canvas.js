import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { boardWidth, columnAt, columnStep, frameOf, treeHeight } from './geometry';
import { COLUMNS, layOutBracket } from './layout';
import { RoundTitles } from './RoundTitles';
import { Tree } from './Tree';

// iOS lets a scroll bounce past the end.
const withinBoard = (x, sizes, viewport) => Math.max(0, Math.min(x, boardWidth(sizes) - viewport.width));

/** How far across the bracket opens, so as to show a match. */
function openingX(match, sizes, viewport) {
  const column = match?.stage === 'THIRD' ? COLUMNS.length - 1 : COLUMNS.indexOf(match?.stage);
  return withinBoard(column * columnStep(sizes), sizes, viewport);
}

/**
 * The bracket, scrolling both ways and showing `focus.id` whenever `focus` changes. The rounds that have
 * scrolled off to the left stop spacing out the rest, or the final would lie in the middle of an empty column.
 */
export function Canvas({ links, focus, ...treeProps }) {
  const { sizes, viewport, isWhole, path } = treeProps;
  const [start, setStart] = useState();
  const [firstColumn, setFirstColumn] = useState(0);
  const places = useMemo(() => layOutBracket(links, firstColumn, path.ids), [links, firstColumn, path]);
  const across = useRef(null);
  const down = useRef(null);
  // What stays in view when the tree's height changes: a match, or else the same share of the way down.
  const anchor = useRef({ share: 0 });
  const range = Math.max(0, treeHeight(places, sizes) - viewport.height);

  if (start?.focus !== focus) {
    const x = openingX(
      links.find(({ id }) => id === focus.id),
      sizes,
      viewport,
    );
    setStart({ focus, x });
    setFirstColumn(columnAt(x, sizes));
  }

  function scrollToAnchor() {
    const place = places.find(({ id }) => id === anchor.current.id);
    const y = place
      ? frameOf(place, sizes).top - (viewport.height - sizes.height) / 2
      : anchor.current.share * range;
    down.current.scrollTo({ y: Math.max(0, Math.min(y, range)), animated: false });
  }

  function followAcross({ nativeEvent: { contentOffset } }) {
    const column = columnAt(withinBoard(contentOffset.x, sizes, viewport), sizes);
    if (column === firstColumn) return;
    anchor.current.id = links.find(({ id, stage }) => stage === COLUMNS[column] && path.ids.includes(id))?.id;
    setFirstColumn(column);
  }

  function followDown({ nativeEvent: { contentOffset } }) {
    if (range > 0) anchor.current.share = Math.min(1, contentOffset.y / range);
  }

  // Only a phone honours `contentOffset`, and only when it changes.
  const showFocus = useEffectEvent(() => {
    anchor.current.id = focus.id;
    across.current.scrollTo({ x: start.x, animated: false });
    scrollToAnchor();
  });
  useLayoutEffect(() => showFocus(), [focus, viewport.isMeasured]);

  return (
    <ScrollView
      ref={across}
      horizontal
      testID="bracket"
      contentOffset={{ x: start?.x ?? 0, y: 0 }}
      onScroll={followAcross}
      scrollEventThrottle={32}
    >
      <View>
        <RoundTitles sizes={sizes} isWhole={isWhole} />
        <ScrollView
          ref={down}
          nestedScrollEnabled
          onScroll={followDown}
          scrollEventThrottle={32}
          onContentSizeChange={scrollToAnchor}
          style={styles.fill}
        >
          <Tree places={places} focusId={focus.id} {...treeProps} />
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
