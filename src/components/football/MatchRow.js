import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { hasTeam, SIDES } from '../../../contract';
import { selectSettings, selectShownMatch } from '../../redux';
import { themedStyles, useTextScale } from '../../theme';
import { Row } from '../common/Row';
import { Scoreline, scorelineHeight } from './Scoreline';
import { Star } from './Star';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useCalendar } from '../common/useCalendar';
import { usePredictionTag } from '../pool/usePredictionTag';
import { useWording } from '../common/useWording';

const captionHeight = ({ fontScale }) => 20 * fontScale;

export const matchRowHeight = (scale) => Math.ceil(18 + captionHeight(scale) + scorelineHeight(scale));

const redCardsLabels = (match, { t, side }) =>
  SIDES.filter((which) => match[`${which}RedCards`] > 0).map((which) =>
    t('match.redCards', { count: match[`${which}RedCards`], team: side(match, which) }),
  );

/** One match in a list. It subscribes to its own record, so it redraws only when that changes. */
export const MatchRow = memo(function MatchRow({ id, showsDate }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const wording = useWording();
  const calendar = useCalendar();
  const scale = useTextScale();
  const match = useSelector((state) => selectShownMatch(state, id));
  const isStarred = useSelector(
    (state) =>
      Boolean(match) && selectSettings(state).favouriteTeamIds.some((teamId) => hasTeam(match, teamId)),
  );
  const predicted = usePredictionTag(id);
  if (!match) return null;

  const date = (showsDate || match.resumedUtc) && calendar.shortDay(match.kickoffUtc);
  const time = calendar.time(match.kickoffUtc);
  const place = [wording.round(match), wording.stadium(match)];
  const remark = wording.remark(match);
  const caption = [date, remark, match.status !== 'SCHEDULED' && time, ...place];
  const label = [
    wording.matchLine(match),
    wording.status(match),
    ...SIDES.map((side) => wording.provisional(match, side)),
    remark,
    ...redCardsLabels(match, wording),
    date,
    time,
    ...place,
    isStarred && wording.t('match.favourite'),
    predicted?.label,
  ];
  return (
    <Row
      testID={`match-${id}`}
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Match', { id })}
      style={[styles.row, { height: matchRowHeight(scale) }]}
    >
      {isStarred && <View style={styles.favouriteEdge} />}
      <View style={[styles.caption, { height: captionHeight(scale) }]}>
        {isStarred && <Star />}
        <Text
          variant="caption"
          tone={remark ? 'warningText' : 'muted'}
          numberOfLines={1}
          style={styles.place}
        >
          {caption.filter(Boolean).join(' · ')}
        </Text>
        {predicted && <Tag {...predicted} />}
      </View>
      <Scoreline match={match} />
    </Row>
  );
});

const useStyles = themedStyles((roles) => ({
  favouriteEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: roles.accent,
  },
  row: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingVertical: 8 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  place: { flex: 1 },
}));
