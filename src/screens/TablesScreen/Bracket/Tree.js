import { useMemo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { hasTeam } from '../../../../contract';
import { Text, useWording } from '../../../components';
import { selectMatches } from '../../../redux/feed';
import { themedStyles } from '../../../theme';
import { BracketMatch } from './BracketMatch';
import { elbowBetween, frameOf, MARGIN } from './geometry';
import { COLUMNS } from './layout';

export function RoundTitles({ sizes, isWhole }) {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View style={[styles.titles, { columnGap: sizes.columnGap }]}>
      {COLUMNS.map((stage) => (
        <Text
          key={stage}
          role="heading"
          aria-label={t(`stages.${stage}`)}
          variant="label"
          tone="muted"
          allowFontScaling={!isWhole}
          style={[styles.title, { width: sizes.width }]}
        >
          {t(isWhole ? `bracket.short.${stage}` : `stages.${stage}`)}
        </Text>
      ))}
    </View>
  );
}

/** The matches at their places, joined to their feeders. */
export function Tree({ places, sizes, ...matchProps }) {
  const styles = useStyles();
  const { t } = useWording();
  const { pathTeamId, isWhole } = matchProps;
  const frames = useMemo(
    () => Object.fromEntries(places.map((place) => [place.id, frameOf(place, sizes)])),
    [places, sizes],
  );
  const pathIds = useSelector(
    (state) =>
      selectMatches(state)
        .filter((match) => pathTeamId && hasTeam(match, pathTeamId))
        .map(({ id }) => id),
    shallowEqual,
  );

  const strokes = places.flatMap(({ id, feederIds }) =>
    feederIds.flatMap((feederId) => {
      const isOnPath = pathIds.includes(id) && pathIds.includes(feederId);
      return elbowBetween(frames[feederId], frames[id], isOnPath ? 3 : 1).map((stroke, index) => (
        <View key={`${feederId} ${index}`} style={[styles.stroke, isOnPath && styles.pathStroke, stroke]} />
      ));
    }),
  );
  const thirdPlace = frames[places.find((place) => place.isThirdPlace)?.id];
  const height = Math.max(...Object.values(frames).map(({ top }) => top)) + sizes.height + MARGIN;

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
            styles.floating,
            { left: thirdPlace.left, width: sizes.width, bottom: height - thirdPlace.top + 2 },
          ]}
        >
          {t(isWhole ? 'bracket.short.THIRD' : 'stages.THIRD')}
        </Text>
      )}
      {places.map(({ id }) => (
        <BracketMatch key={id} id={id} frame={frames[id]} {...matchProps} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  titles: { flexDirection: 'row', paddingHorizontal: MARGIN, paddingTop: 8 },
  title: { textAlign: 'center' },
  floating: { position: 'absolute' },
  stroke: { position: 'absolute', backgroundColor: roles.outline },
  pathStroke: { zIndex: 1, backgroundColor: roles.accentText },
}));
