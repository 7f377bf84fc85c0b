import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { otherSide, sideOf, SIDES, winningSide } from '../../../contract';
import { Icon, Row, RowText, useCalendar, useWording } from '../../components/common';
import { GroupTable, ProvisionalCrest } from '../../components/football';
import { provisionalTeamId } from '../../i18n';
import { selectMatches, selectMatchesOf, selectTables } from '../../redux';

/** How a team's tournament ended in the knockout rounds, or the round that a win there has taken it to. */
function knockoutFate(teamId, matches, { t }) {
  const decided = matches.filter((match) => match.stage !== 'GROUP' && winningSide(match));
  const defeat = decided.find((match) => winningSide(match) !== sideOf(match, teamId));
  if (decided.at(-1)?.stage === 'FINAL') return t(defeat ? 'team.runnersUp' : 'team.champions');
  if (defeat) return t('team.knockedOut', { round: t(`stages.${defeat.stage}`) });
  return decided.length > 0 ? t('team.reached', { round: t(`stages.${matches.at(-1).stage}`) }) : undefined;
}

/** The match that a team would play if the tables ended now. */
function ProvisionalMatch({ teamId }) {
  const navigation = useNavigation();
  const { t, team, round } = useWording();
  const calendar = useCalendar();
  const sideIn = (match) => SIDES.find((side) => provisionalTeamId(match, side) === teamId);
  const match = useSelector((state) => selectMatches(state).find(sideIn));
  if (!match) return null;
  const side = otherSide(sideIn(match));
  const opponentId = match[`${side}TeamId`] ?? provisionalTeamId(match, side);
  if (!opponentId) return null;
  const title = t('team.wouldMeet', { team: team(opponentId) });
  const description = `${round(match)} · ${calendar.shortDay(match.kickoffUtc)}`;
  return (
    <Row label={`${title}, ${description}`} onPress={() => navigation.navigate('Match', { id: match.id })}>
      <ProvisionalCrest teamId={opponentId} size={26} />
      <RowText title={title} description={description} />
      <Icon name="chevron-right" />
    </Row>
  );
}

/** A team's place in its group and its fate. A tap shows the group's table. */
export function Standing({ team: { id, group } }) {
  const wording = useWording();
  const { t } = wording;
  const [showsTable, setShowsTable] = useState(false);
  const table = useSelector((state) => selectTables(state)?.groups.find((one) => one.group === group));
  const matches = useSelector((state) => selectMatchesOf(state, id));
  const line = table?.lines.find(({ teamId }) => teamId === id);
  if (!line) return null;

  // Before its first match, a team's place is only the order of the draw.
  const hasPlace = line.figures.played > 0;
  const tableName = t('match.showTable', { group: wording.group(group) });
  const title = hasPlace
    ? t('team.place', { place: t(`team.places.${line.rank}`), group: wording.group(group) })
    : tableName;
  const description = [
    knockoutFate(id, matches, wording) ?? (line.mark && t(`tables.marks.${line.mark}`)),
    table.caveat && t(`tables.${table.caveat}`),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Row
        testID="team-standing"
        label={[title, description, hasPlace && tableName].filter(Boolean).join(', ')}
        aria-expanded={showsTable}
        onPress={() => setShowsTable(!showsTable)}
      >
        <Icon name="list" size={26} tone="primary" />
        <RowText title={title} description={description} />
        <Icon name={showsTable ? 'chevron-up' : 'chevron-down'} tone="primary" />
      </Row>
      {showsTable && <GroupTable group={group} />}
      <ProvisionalMatch teamId={id} />
    </>
  );
}
