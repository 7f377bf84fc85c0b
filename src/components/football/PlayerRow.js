import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ABSENCE_TAGS } from './AbsenceRow';
import { Row } from '../common/Row';
import { RowText } from '../common/RowText';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** A squad member, who opens Player Stats. `absence` is an absence's status, and `facts` label the children. */
export function PlayerRow({ player: { id, teamId, number, name }, absence, facts = [], children }) {
  const navigation = useNavigation();
  const { t } = useWording();
  const marker = absence && t(`injuries.${absence}`);
  return (
    <Row
      label={[number, name, marker, ...facts].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Player', { teamId, id })}
    >
      <Text variant="label" tone="muted" style={styles.number}>
        {number}
      </Text>
      <RowText title={name} />
      {marker && (
        <Tag
          kind={ABSENCE_TAGS[absence]}
          icon={absence === 'BACK' ? 'check' : 'alert-triangle'}
          title={marker}
        />
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 20, textAlign: 'right' } });
