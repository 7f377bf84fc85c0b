import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, PickRows, Row, Scoreline, useWording } from '../../../components';
import { selectShownMatch } from '../../../redux';

/** A locked match, which a tap opens to show everyone's picks. */
export const RevealedMatch = memo(function RevealedMatch({ id }) {
  const { t, matchLine } = useWording();
  const match = useSelector((state) => selectShownMatch(state, id));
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
        <View style={styles.match}>
          <Scoreline match={match} />
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Row>
      {isOpen && <PickRows id={id} />}
    </>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingRight: 6, paddingVertical: 6 },
  match: { flex: 1 },
});
