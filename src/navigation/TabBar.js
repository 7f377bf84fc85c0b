import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../theme';
import { TabButton } from './TabButton';
import { useDrawingAhead } from './useDrawingAhead';

export function TabBar({ state, navigation }) {
  useDrawingAhead(navigation);
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          routeKey={key}
          name={name}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: roles.surface,
    borderTopWidth: 1,
    borderColor: roles.divider,
  },
}));
