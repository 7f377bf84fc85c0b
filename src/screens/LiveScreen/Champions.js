import { useNavigation } from '@react-navigation/native';
import { Icon, Tappable, Text, useWording } from '../../components/common';
import { Crest } from '../../components/football';
import { GUTTER, RADIUS, themedStyles } from '../../theme';

export function Champions({ teamId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, team } = useWording();
  const title = t('live.champions', { team: team(teamId) });
  return (
    <Tappable label={title} onPress={() => navigation.navigate('Team', { id: teamId })} style={styles.card}>
      <Crest teamId={teamId} size={48} />
      <Text variant="headline" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <Icon name="award" size={28} tone="accentText" />
    </Tappable>
  );
}

const useStyles = themedStyles((roles) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    margin: GUTTER,
    marginBottom: 0,
    padding: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: roles.accentSoft,
  },
  title: { flex: 1, fontSize: 20, lineHeight: 24 },
}));
