// Who gets two fingers on Android, as react-native-gesture-handler's Kotlin sources decide it.
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import nativeModule from 'react-native-gesture-handler/lib/commonjs/RNGestureHandlerModule';

const TOUCH_SLOP = 8;

/** The handlers that the app gives the native side from now on, as `{name, config}` by tag. */
export function recordGestures() {
  const handlers = new Map();
  nativeModule.createGestureHandler = (name, tag, config) => handlers.set(tag, { name, config });
  nativeModule.updateGestureHandler = (tag, config) => Object.assign(handlers.get(tag) ?? {}, { config });
  nativeModule.dropGestureHandler = (tag) => handlers.delete(tag);
  return handlers;
}

// PanGestureHandler.kt: it begins at `minPointers`, and activates once they have moved `minDist`.
const activatesBeforeScroll = ({ name, config: { minPointers = 1, minDist = TOUCH_SLOP } }) =>
  name === 'PanGestureHandler' && minPointers === 2 && minDist < TOUCH_SLOP;

/**
 * A pinch activates only after the fingers' span has changed by the slop, by when the scroll view has started
 * and cancelled every handler (RNGestureHandlerRootHelper.kt). A handler that is active by then keeps the touches
 * from the scroll view, and cancels the others unless they are simultaneous with it.
 */
export function pinchOverScrollView(handlers, scale) {
  const [handlerTag] = [...handlers].find(([, { name }]) => name === 'PinchGestureHandler');
  const survives = [...handlers.values()].some(
    (handler) => activatesBeforeScroll(handler) && handler.config.simultaneousHandlers?.includes(handlerTag),
  );
  const states = [
    State.UNDETERMINED,
    State.BEGAN,
    ...(survives ? [State.ACTIVE, State.END] : [State.CANCELLED]),
  ];
  states.slice(1).forEach((state, index) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState: states[index],
      state,
      scale: state === State.END ? scale : 1,
    }),
  );
}
