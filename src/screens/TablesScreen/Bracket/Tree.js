import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Text, useFirstScreenful, useWording } from '../../../components/common';
import { themedStyles } from '../../../theme';
import { BracketMatch } from './BracketMatch';
import { elbowBetween, frameOf, treeHeight } from './geometry';
import { Veil } from './Veil';

/** The matches at their places, joined to their feeders. `path.teamId` is undefined until a path has been asked for. */
export const Tree = memo(function Tree({ places, focusId, sizes, viewport, path, ...matchProps }) {
  const styles = useStyles();
  const { t } = useWording();
  const { isWhole } = matchProps;
  const frames = useMemo(
    () => Object.fromEntries(places.map((place) => [place.id, frameOf(place, sizes)])),
    [places, sizes],
  );
  const screenfuls = useFirstScreenful(1);
  const centre = frames[focusId] ?? { left: 0, top: 0 };
  const drawn = places.filter(
    ({ id }) =>
      Math.abs(frames[id].left - centre.left) < viewport.width * screenfuls &&
      Math.abs(frames[id].top - centre.top) < viewport.height * screenfuls,
  );

  const strokes = drawn.flatMap(({ id, feederIds }) =>
    feederIds.flatMap((feederId) => {
      const isOnPath = path.ids.includes(id) && path.ids.includes(feederId);
      const thickness = isOnPath && !path.aheadIds.includes(id) ? 3 : 1;
      return elbowBetween(frames[feederId], frames[id], thickness).map((stroke, index) => (
        <View key={`${feederId} ${index}`} style={[styles.stroke, isOnPath && styles.pathStroke, stroke]} />
      ));
    }),
  );
  const thirdPlace = frames[places.find((place) => place.isThirdPlace)?.id];
  const height = treeHeight(places, sizes);

  return (
    <View style={{ height }}>
      {strokes}
      {thirdPlace && (
        <Text
          variant="label"
          tone="muted"
          allowFontScaling={!isWhole}
          style={[
            styles.title,
            { left: thirdPlace.left, width: sizes.width, bottom: height - thirdPlace.top + 2 },
          ]}
        >
          {t(isWhole ? 'bracket.short.THIRD' : 'stages.THIRD')}
        </Text>
      )}
      {drawn.map(({ id }) => (
        <BracketMatch
          key={id}
          id={id}
          frame={frames[id]}
          {...matchProps}
          pathTeamId={path.ids.includes(id) ? path.teamId : undefined}
          isAhead={path.aheadIds.includes(id)}
        />
      ))}
      {path.teamId !== undefined && <Veil isDrawn={path.teamId !== null} />}
    </View>
  );
});

const useStyles = themedStyles((roles) => ({
  title: { position: 'absolute', textAlign: 'center' },
  stroke: { position: 'absolute', borderColor: roles.outline },
  pathStroke: { zIndex: 2, borderColor: roles.accentText },
}));
