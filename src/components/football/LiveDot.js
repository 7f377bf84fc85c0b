import { View } from 'react-native';
import { themedStyles } from '../../theme';

export const LiveDot = ({ style, ...props }) => <View style={[useStyles().dot, style]} {...props} />;

const useStyles = themedStyles((roles) => ({
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: roles.live },
}));
