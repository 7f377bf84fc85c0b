import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TAG_TONES = {
  plain: ['primarySoft', 'text'],
  good: ['accentSoft', 'accentText'],
  warning: ['warningSoft', 'warningText'],
};

export function Tag({ title, icon, kind = 'plain' }) {
  const styles = useStyles();
  const [ground, tone] = TAG_TONES[kind];
  return (
    <View style={[styles.tag, styles[ground]]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.tagTitle}>
        {title}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 5,
    maxWidth: '100%',
  },
  tagTitle: { fontSize: 13, flexShrink: 1 },
  primarySoft: { backgroundColor: roles.primarySoft },
  accentSoft: { backgroundColor: roles.accentSoft },
  warningSoft: { backgroundColor: roles.warningSoft },
}));
