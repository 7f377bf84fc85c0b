import { View } from 'react-native';
import { themedStyles } from '../../theme';

export function ImagePlaceholder({ style, children }) {
  const styles = useStyles();
  return (
    <View aria-hidden testID="image-placeholder" style={[styles.placeholder, style]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: roles.divider },
}));
