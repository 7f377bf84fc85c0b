import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { Awaiting, Button, MessageCard, Row, Text, useWording } from '../../../components';
import { paths } from '../../../feed';
import { createStableSelector } from '../../../redux';
import { selectHasMatches, selectMatches } from '../../../redux/feed';
import { frameOf, sizesFor } from './geometry';
import { layOutBracket } from './layout';
import { RoundTitles, Tree } from './Tree';

const selectPlaces = createStableSelector([selectMatches], layOutBracket);

function Board({ places }) {
  const { t, team } = useWording();
  const window = useWindowDimensions();
  const [viewport, setViewport] = useState(window);
  const [pathTeamId, setPathTeamId] = useState(null);
  // `focusId` is the match that the close-up opens on.
  const [{ isWhole, focusId }, setView] = useState({ isWhole: false });
  const across = useRef(null);
  const down = useRef(null);

  const { fontScale } = window;
  const sizes = useMemo(() => sizesFor({ isWhole, viewport, fontScale }), [isWhole, viewport, fontScale]);
  const togglePath = useCallback(
    (teamId) => setPathTeamId((shown) => (shown === teamId ? null : teamId)),
    [],
  );
  const zoomTo = useCallback((id) => setView({ isWhole: false, focusId: id }), []);
  const pinch = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onEnd(({ scale }) => setView({ isWhole: scale < 1 })),
    [],
  );

  const focus = places.find(({ id }) => id === focusId);
  const { left, top } = focus ? frameOf(focus, sizes) : { left: 0, top: 0 };
  useEffect(() => {
    across.current.scrollTo({ x: Math.max(0, left - 48), animated: false });
    down.current.scrollTo({ y: Math.max(0, top - 48), animated: false });
  }, [isWhole, left, top]);

  return (
    <>
      <Row style={styles.toolbar}>
        <Text
          variant="figure"
          tone={pathTeamId ? 'accentText' : 'muted'}
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.fill}
        >
          {pathTeamId
            ? t('bracket.path', { team: team(pathTeamId) })
            : t(isWhole ? 'bracket.wholeHint' : 'bracket.hint')}
        </Text>
        <Button
          kind="plain"
          icon={isWhole ? 'zoom-in' : 'zoom-out'}
          title={t(isWhole ? 'bracket.closeUp' : 'bracket.whole')}
          onPress={() => setView({ isWhole: !isWhole })}
          style={styles.toggle}
        />
      </Row>
      <GestureDetector gesture={pinch} touchAction="pan-x pan-y">
        <View
          collapsable={false}
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height - 26 })
          }
        >
          <ScrollView ref={across} horizontal testID="bracket">
            <View>
              <RoundTitles sizes={sizes} isWhole={isWhole} />
              <ScrollView ref={down} nestedScrollEnabled style={styles.fill}>
                <Tree
                  places={places}
                  sizes={sizes}
                  isWhole={isWhole}
                  pathTeamId={pathTeamId}
                  onTeamPress={togglePath}
                  onZoom={zoomTo}
                />
              </ScrollView>
            </View>
          </ScrollView>
        </View>
      </GestureDetector>
    </>
  );
}

export const Bracket = memo(function Bracket() {
  const { t } = useWording();
  const hasMatches = useSelector(selectHasMatches);
  const places = useSelector(selectPlaces);
  if (!hasMatches) return <Awaiting path={paths.matches} />;
  return places.length > 0 ? <Board places={places} /> : <MessageCard title={t('bracket.none')} />;
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: 0, paddingVertical: 0, paddingRight: 0 },
  toggle: { maxWidth: '60%' },
});
