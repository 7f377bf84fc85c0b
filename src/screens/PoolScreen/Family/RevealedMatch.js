import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Row, Text, useCalendar, useWording } from '../../../components/common';
import { Scoreline } from '../../../components/football';
import { MatchPicks } from '../../../components/pool';
import { selectPoolMatch, selectShownMatch } from '../../../redux';

/** A locked match, which a tap opens to show everyone's picks. */
export const RevealedMatch = memo(function RevealedMatch({ id }) {
  const { t, matchLine, round } = useWording();
  const calendar = useCalendar();
  const match = useSelector((state) => selectShownMatch(state, id) ?? selectPoolMatch(state, id));
  const [isOpen, setOpen] = useState(false);
  if (!match) return null;
  return (
    <>
      <Row
        label={t('family.picksFor', { match: matchLine(match) })}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <View style={styles.caption}>
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.when}>
            {`${calendar.shortDay(match.kickoffUtc)} · ${round(match)}`}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </View>
        <Scoreline match={match} />
      </Row>
      {isOpen && <MatchPicks id={id} />}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingVertical: 8 },
  caption: { flexDirection: 'row', alignItems: 'center' },
  when: { flex: 1 },
});
