import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { hasTeam } from '../../../contract';
import { selectMatch } from '../../redux';
import { Crest } from './Crest';
import { Row } from '../common/Row';
import { RowText } from '../common/RowText';
import { Tag } from '../common/Tag';
import { useCalendar } from '../common/useCalendar';
import { usePlayerName } from './usePlayerName';
import { useWording } from '../common/useWording';

export const ABSENCE_TAGS = { OUT: 'warning', DOUBTFUL: 'plain', BACK: 'good' };

/** Who is absent, why and until when. It opens the player, except `onOwnPage`. */
export function AbsenceRow({ absence, showsCrest, onOwnPage }) {
  const navigation = useNavigation();
  const { t, matchLine, round } = useWording();
  const calendar = useCalendar();
  const name = usePlayerName(absence);
  const match = useSelector((state) => selectMatch(state, absence.expectedReturnMatchId));
  const { teamId, playerId, status, ban } = absence;
  const reason = ban ? t(`injuries.bans.${ban}`) : absence.reason;

  function comeback() {
    // A ban ends with the matches that it covers, even when the one after them is not known yet.
    if (!match) return !ban && t('injuries.noReturn');
    const isOwnMatch = match.homeTeamId && match.awayTeamId && hasTeam(match, teamId);
    const which = isOwnMatch ? matchLine(match, t('match.versus')) : round(match);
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
      <Tag kind={ABSENCE_TAGS[status]} title={marker} />
    </Row>
  );
}
