import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Row } from '../common/Row';
import { RowText } from '../common/RowText';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** A squad member, who opens Player Stats. `absence` is OUT, DOUBTFUL or undefined. */
export function PlayerRow({ player: { id, teamId, number, name }, absence }) {
  const navigation = useNavigation();
  const { t } = useWording();
  const marker = absence && t(`injuries.${absence}`);
  return (
    <Row
      label={[number, name, marker].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Player', { teamId, id })}
    >
      <Text variant="label" tone="muted" style={styles.number}>
        {number}
      </Text>
      <RowText title={name} />
      {marker && <Tag kind="warning" icon="alert-triangle" title={marker} />}
    </Row>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 20, textAlign: 'right' } });
