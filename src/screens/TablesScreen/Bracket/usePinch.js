import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

/** A gesture that calls `onPinched(scale)` when two fingers have pinched or spread over a scrolling view. */
export const usePinch = (onPinched) =>
  useMemo(
    () =>
      Gesture.Simultaneous(
        // On Android a scroll starts before a pinch does, and cancels it. This pan takes the touches from the
        // scrolling views as soon as there is a second finger.
        Gesture.Pan().minPointers(2).minDistance(0).runOnJS(true),
        Gesture.Pinch()
          .runOnJS(true)
          .onEnd(({ scale }, isCompleted) => isCompleted && onPinched(scale)),
      ),
    [onPinched],
  );
