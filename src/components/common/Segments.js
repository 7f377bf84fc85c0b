import { useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { TARGET, themedStyles } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `segments` are `{key, title}`. */
export function SegmentBar({ segments, index, onIndexChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {segments.map(({ key, title }, position) => (
        <Tappable
          key={key}
          role="tab"
          label={title}
          aria-selected={position === index}
          onPress={() => onIndexChange(position)}
          style={[styles.segment, position === index && styles.selected]}
        >
          <Text
            variant="label"
            tone={position === index ? 'primary' : 'muted'}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

/** Swipeable pages under a SegmentBar. Each segment adds its `Page`, and `scrollsSideways` if it needs the swipe. */
export function Segments({ segments, index, onIndexChange, pageProps }) {
  const { width } = useWindowDimensions();
  return (
    <TabView
      lazy
      navigationState={{ index, routes: segments }}
      onIndexChange={onIndexChange}
      initialLayout={{ width }}
      swipeEnabled={!segments[index].scrollsSideways}
      renderTabBar={() => <SegmentBar segments={segments} index={index} onIndexChange={onIndexChange} />}
      renderScene={({ route: { Page } }) => <Page {...pageProps} />}
    />
  );
}

const useStyles = themedStyles((roles) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: roles.surface,
    borderBottomWidth: 1,
    borderColor: roles.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    paddingHorizontal: 4,
    paddingTop: 3,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: roles.primary },
  title: { fontSize: 15, textAlign: 'center' },
}));
