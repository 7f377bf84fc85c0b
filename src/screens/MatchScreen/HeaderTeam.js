import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { winningSide } from '../../../contract';
import { Tappable, Text, useWording } from '../../components/common';
import { SideCrest } from '../../components/football';
import { unbroken } from '../../i18n';
import { REGULAR } from '../../theme';

export function HeaderTeam({ match, side, isStacked }) {
  const navigation = useNavigation();
  const wording = useWording();
  const name = wording.side(match, side);
  const provisional = wording.provisional(match, side);
  const id = match[`${side}TeamId`];
  const hasLost = (winningSide(match) ?? side) !== side;
  const Container = id ? Tappable : View;
  return (
    <Container
      label={name}
      onPress={() => navigation.navigate('Team', { id })}
      style={[styles.team, !isStacked && styles.half]}
    >
      <SideCrest match={match} side={side} size={44} />
      <Text
        variant="title"
        tone={id && !hasLost ? 'text' : 'muted'}
        style={[styles.name, hasLost && styles.loser]}
      >
        {unbroken(name)}
      </Text>
      {provisional && (
        <Text variant="label" style={styles.provisional}>
          {provisional}
        </Text>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  team: { alignItems: 'center', gap: 4 },
  half: { flex: 1 },
  name: { fontSize: 15, lineHeight: 18, textAlign: 'center' },
  provisional: { textAlign: 'center' },
  loser: { fontFamily: REGULAR },
});
