import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { hasTeam } from '../../../../contract';
import { Button, Row, Text, useWording } from '../../../components/common';
import { Canvas } from './Canvas';
import { sizesFor, TITLES_HEIGHT } from './geometry';
import { usePinch } from './usePinch';

/** The bracket with its controls: whole or close up, and whose path is shown. */
export function Board({ links }) {
  const { t, team } = useWording();
  const { width, height, fontScale } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height });
  const [pathTeamId, setPathTeamId] = useState();
  // `tappedId` is the match of the whole bracket that the fan asked to see close up.
  const [{ isWhole, tappedId }, setView] = useState({ isWhole: false });

  const sizes = useMemo(() => sizesFor({ isWhole, viewport, fontScale }), [isWhole, viewport, fontScale]);
  const pathIds = useMemo(
    () => links.filter((match) => pathTeamId && hasTeam(match, pathTeamId)).map(({ id }) => id),
    [links, pathTeamId],
  );
  const togglePath = useCallback(
    (teamId) => setPathTeamId((shown) => (shown === teamId ? null : teamId)),
    [],
  );
  const zoomTo = useCallback((id) => setView({ isWhole: false, tappedId: id }), []);
  const pinch = usePinch(useCallback((scale) => setView({ isWhole: scale < 1 }), []));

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
            setViewport({ width: layout.width, height: layout.height - TITLES_HEIGHT })
          }
        >
          <Canvas
            key={isWhole ? 'whole' : 'closeUp'}
            links={links}
            focusId={tappedId ?? pathIds.at(-1)}
            sizes={sizes}
            viewport={viewport}
            isWhole={isWhole}
            pathTeamId={pathTeamId}
            pathIds={pathIds}
            onTeamPress={togglePath}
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
