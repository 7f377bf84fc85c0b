import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance, FailureScreen, NoticeBar } from './src/components';
import { Navigation } from './src/navigation';
import { StoreProvider } from './src/redux';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider Failure={FailureScreen}>
          <Appearance>
            <Navigation />
            <NoticeBar />
          </Appearance>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
