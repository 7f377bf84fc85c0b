import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { hasTeam, SIDES } from '../../../contract';
import { selectSettings } from '../../redux/settings';
import { selectShownMatch } from '../../redux/tournament';
import { useTextScale } from '../../theme';
import { Row } from '../common/Row';
import { Scoreline, scorelineHeight } from './Scoreline';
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

  const date = showsDate && calendar.shortDay(match.kickoffUtc);
  const time = calendar.time(match.kickoffUtc);
  const place = [wording.round(match), match.stadium];
  const remark = wording.remark(match);
  const caption = [date, remark, match.status !== 'SCHEDULED' && time, ...place];
  const label = [
    wording.matchLine(match),
    wording.status(match),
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
      <View style={[styles.caption, { height: captionHeight(scale) }]}>
        <Text
          variant="caption"
          tone={remark ? 'warningText' : 'muted'}
          numberOfLines={1}
          style={styles.place}
        >
          {isStarred && (
            <Text variant="caption" tone="primary">
              {'★ '}
            </Text>
          )}
          {caption.filter(Boolean).join(' · ')}
        </Text>
        {predicted && <Tag {...predicted} />}
      </View>
      <Scoreline match={match} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingVertical: 8 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  place: { flex: 1 },
});
