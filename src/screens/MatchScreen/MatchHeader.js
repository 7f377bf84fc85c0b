import { StyleSheet, View } from 'react-native';
import { SIDES, winningSide } from '../../../contract';
import { Caveat, Disclosure, Row, Text, useCalendar, useWording } from '../../components/common';
import { GroupTable, Score, Status } from '../../components/football';
import { TARGET, useTextScale } from '../../theme';
import { HeaderTeam } from './HeaderTeam';
import { SideSummary } from './SideSummary';
import { hadExtraTime } from './events';

export function MatchHeader({ match, detail, showsTable, onToggleTable }) {
  const wording = useWording();
  const calendar = useCalendar();
  const isStacked = useTextScale().isLargeText;
  const { t } = wording;
  const hasShootout = match.homePens != null;
  const shootoutWinner = hasShootout && winningSide(match);
  const remark = [match.awarded && t('match.awardedNote'), wording.remark(match)].filter(Boolean).join(' ');
  const { kickoffUtc, resumedUtc } = match;
  const facts = [
    `${calendar.longDay(kickoffUtc)} · ${calendar.time(kickoffUtc)}`,
    resumedUtc &&
      t('match.resumed', { when: `${calendar.shortDay(resumedUtc)} · ${calendar.time(resumedUtc)}` }),
    `${wording.stadium(match)}, ${wording.city(match)}`,
  ];
  // The scorers of an older detail, or of an awarded match, could contradict the score above them.
  const summary = (side) =>
    detail &&
    !detail.isOlder &&
    !match.awarded && <SideSummary key={side} detail={detail} side={side} isStacked={isStacked} />;

  return (
    <>
      <Row testID="match-header" style={styles.header}>
        <View style={isStacked ? styles.stack : styles.line}>
          <HeaderTeam match={match} side="home" isStacked={isStacked} />
          {isStacked && summary('home')}
          <View style={styles.middle}>
            <Score match={match} variant={hasShootout ? 'score' : 'display'} />
            <Status match={{ ...match, afterExtraTime: hadExtraTime(match, detail?.events) }} />
          </View>
          <HeaderTeam match={match} side="away" isStacked={isStacked} />
          {isStacked && summary('away')}
        </View>
        {!isStacked && <View style={[styles.line, styles.apart]}>{SIDES.map(summary)}</View>}
        {shootoutWinner && (
          <Text variant="label" tone="accentText" style={styles.verdict}>
            {t('match.wonOnPenalties', { team: wording.side(match, shootoutWinner) })}
          </Text>
        )}
        <View style={!isStacked && styles.facts}>
          <Text
            variant="caption"
            tone="muted"
            style={[styles.venue, (isStacked || !match.group) && styles.centred]}
          >
            {facts.filter(Boolean).join('\n')}
          </Text>
          {match.group && (
            <Disclosure
              title={wording.round(match)}
              label={t('match.showTable', { group: wording.round(match) })}
              isOpen={showsTable}
              onToggle={onToggleTable}
              style={styles.group}
            />
          )}
        </View>
      </Row>
      {remark ? <Caveat testID="match-remark">{remark}</Caveat> : null}
      {showsTable && <GroupTable group={match.group} exceptId={match.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'column', alignItems: 'stretch', gap: 4, paddingTop: 14, paddingBottom: 2 },
  line: { flexDirection: 'row' },
  apart: { gap: 12 },
  stack: { gap: 8 },
  middle: { alignItems: 'center', justifyContent: 'center', minWidth: 88 },
  verdict: { textAlign: 'center' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TARGET },
  venue: { flexGrow: 1, flexShrink: 1 },
  centred: { textAlign: 'center' },
  group: { justifyContent: 'center' },
});
