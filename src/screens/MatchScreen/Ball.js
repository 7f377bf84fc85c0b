import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

// A ball is black and white in both themes.
const LEATHER = '#FFFFFF';
const PANEL = '#171C26';
const FIFTHS = [0, 72, 144, 216, 288];

/** A dark bar whose middle is `distance` from the ball's, at `degrees` clockwise from the top. */
const bar = (size, degrees, { width, height, distance, spin = 0 }) => ({
  position: 'absolute',
  width: width * size,
  height: height * size,
  backgroundColor: PANEL,
  transform: [{ rotate: `${degrees}deg` }, { translateY: -distance * size }, { rotate: `${spin}deg` }],
});

// In shares of the ball's width. Five bars, each from the middle to one edge, make up the middle pentagon.
const piecesOf = (size) =>
  FIFTHS.flatMap((degrees) => [
    bar(size, degrees + 36, { width: 0.235, height: 0.17, distance: 0.077 }),
    bar(size, degrees, { width: 0.05, height: 0.22, distance: 0.28 }),
    bar(size, degrees, { width: 0.26, height: 0.26, distance: 0.51, spin: 45 }),
  ]);

/** Feather has no football, so this one is drawn with views, which are sharp at any density. */
export const Ball = memo(function Ball({ size }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      testID="ball"
      style={[styles.ball, { width: size, height: size, borderRadius: size / 2 }]}
    >
      {piecesOf(size).map((piece, index) => (
        <View key={index} style={piece} />
      ))}
    </View>
  );
});

const useStyles = themedStyles((roles) => ({
  ball: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: roles.text,
    backgroundColor: LEATHER,
  },
}));
