// The app's only use of Reanimated.
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRoles } from '../../../theme';

/** Dims what lies under it, which is everything off a team's path. */
export function FadingVeil({ isDrawn }) {
  const { background } = useRoles();
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(isDrawn ? 0.4 : 0)), [opacity, isDrawn]);
  return <Animated.View testID="veil" style={[styles.veil, { backgroundColor: background }, fade]} />;
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 1, pointerEvents: 'none' },
});
