import { StyleSheet } from 'react-native';
import { TARGET } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function IconButton({ icon, tone = 'primary', ...props }) {
  return (
    <Tappable style={styles.iconButton} {...props}>
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  iconButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET,
    height: TARGET,
  },
});
