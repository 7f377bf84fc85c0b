import { View } from 'react-native';
import { GUTTER, RADIUS, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A card for an empty, failed or otherwise notable state. */
export function MessageCard({ icon = 'info', title, body, isWarning, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles[isWarning ? 'warningSoft' : 'primarySoft']]}>
      <View style={styles.cardTitle}>
        <Icon name={icon} tone={isWarning ? 'warningText' : 'primary'} />
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      {body ? <Text>{body}</Text> : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  title: { flex: 1 },
  card: { margin: GUTTER, padding: 16, gap: 10, borderRadius: RADIUS },
  cardTitle: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  primarySoft: { backgroundColor: roles.primarySoft },
  warningSoft: { backgroundColor: roles.warningSoft },
}));
