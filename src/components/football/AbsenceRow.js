import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectMatch } from '../../redux/feed';
import { Crest } from './Crest';
import { Row } from '../common/Row';
import { RowText } from '../common/RowText';
import { Tag } from '../common/Tag';
import { useCalendar } from '../common/useCalendar';
import { usePlayerName } from './usePlayerName';
import { useWording } from '../common/useWording';

/** Who is absent, why and until when. It opens the player, except `onOwnPage`. */
export function AbsenceRow({ absence, showsCrest, onOwnPage }) {
  const navigation = useNavigation();
  const { t, matchLine, round } = useWording();
  const calendar = useCalendar();
  const name = usePlayerName(absence);
  const match = useSelector((state) => selectMatch(state, absence.expectedReturnMatchId));
  const { teamId, playerId, reason, status } = absence;

  function comeback() {
    if (!match) return t('injuries.noReturn');
    const which = match.homeTeamId && match.awayTeamId ? matchLine(match, t('match.versus')) : round(match);
    return t('injuries.back', { match: `${which}, ${calendar.shortDay(match.kickoffUtc)}` });
  }

  const lines = [!onOwnPage && name, reason, comeback(), absence.sample && t('common.sample')];
  const [title, ...details] = lines.filter(Boolean);
  const marker = t(`injuries.${status}`);
  const link = !onOwnPage && {
    label: [title, marker, ...details].join(', '),
    onPress: () => navigation.navigate('Player', { teamId, id: playerId }),
  };
  return (
    <Row testID="absence" {...link}>
      {showsCrest && <Crest teamId={teamId} />}
      <RowText title={title} description={details.join('\n')} />
      <Tag kind={status === 'OUT' ? 'warning' : 'plain'} title={marker} />
    </Row>
  );
}
