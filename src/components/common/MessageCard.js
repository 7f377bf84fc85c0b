import { View } from 'react-native';
import { Card } from 'react-native-paper';
import { GUTTER, RADIUS, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A card for an empty, failed or otherwise notable state. */
export function MessageCard({ icon = 'info', title, body, isWarning, children }) {
  const styles = useStyles();
  return (
    <Card mode="contained" style={[styles.card, styles[isWarning ? 'warningSoft' : 'primarySoft']]}>
      <View style={styles.cardContent}>
        <View style={styles.cardTitle}>
          <Icon name={icon} tone={isWarning ? 'warningText' : 'primary'} />
          <Text variant="title" style={styles.title}>
            {title}
          </Text>
        </View>
        {body ? <Text>{body}</Text> : null}
        {children}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((roles) => ({
  title: { flex: 1 },
  card: { margin: GUTTER, borderRadius: RADIUS },
  cardContent: { padding: 16, gap: 10 },
  cardTitle: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  primarySoft: { backgroundColor: roles.primarySoft },
  warningSoft: { backgroundColor: roles.warningSoft },
}));
