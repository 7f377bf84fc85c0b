import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button, IconButton, Row, Text, useWording } from '../../../components/common';
import { Canvas } from './Canvas';
import { sizesFor, TITLES_HEIGHT } from './geometry';
import { pathOf } from './layout';

/** A gesture that calls `onPinched(scale)` when two fingers have pinched or spread over a scrolling view. */
const usePinch = (onPinched) =>
  useMemo(
    () =>
      Gesture.Simultaneous(
        // On Android a scroll starts before a pinch does, and cancels it. This pan takes the touches from the
        // scrolling views as soon as there is a second finger.
        Gesture.Pan().minPointers(2).minDistance(0).runOnJS(true),
        Gesture.Pinch()
          .runOnJS(true)
          .onEnd(({ scale }, isCompleted) => isCompleted && onPinched(scale)),
      ),
    [onPinched],
  );

/** The bracket with its controls: whole or close up, and whose path is shown. */
export function Board({ links, openingId }) {
  const { t, team } = useWording();
  const { width, height, fontScale } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height, isMeasured: false });
  const [pathTeamId, setPathTeamId] = useState();
  const [isWhole, setIsWhole] = useState(false);
  // The match to bring into view. It is a new object at each request, so that asking twice works.
  const [focus, setFocus] = useState({ id: openingId });

  const sizes = useMemo(() => sizesFor({ isWhole, viewport, fontScale }), [isWhole, viewport, fontScale]);
  const path = useMemo(() => pathOf(pathTeamId, links), [links, pathTeamId]);
  const showPath = useCallback(
    (teamId) => {
      setPathTeamId(teamId);
      if (teamId) setFocus({ id: pathOf(teamId, links).latestId });
    },
    [links],
  );
  const zoomTo = useCallback((id) => {
    setIsWhole(false);
    setFocus({ id });
  }, []);
  const pinch = usePinch(useCallback((scale) => setIsWhole(scale < 1), []));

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
        {pathTeamId && <IconButton icon="x" label={t('bracket.clearPath')} onPress={() => showPath(null)} />}
        <Button
          kind="plain"
          icon={isWhole ? 'zoom-in' : 'zoom-out'}
          title={t(isWhole ? 'bracket.closeUp' : 'bracket.whole')}
          onPress={() => setIsWhole(!isWhole)}
          style={styles.toggle}
        />
      </Row>
      <GestureDetector gesture={pinch} touchAction="pan-x pan-y">
        <View
          collapsable={false}
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height - TITLES_HEIGHT, isMeasured: true })
          }
        >
          <Canvas
            key={isWhole ? 'whole' : 'closeUp'}
            links={links}
            focus={focus}
            sizes={sizes}
            viewport={viewport}
            isWhole={isWhole}
            path={path}
            onPathChange={showPath}
            onZoom={zoomTo}
          />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: 0, paddingVertical: 0, paddingRight: 0 },
  toggle: { maxWidth: '60%' },
});
