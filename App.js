import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance, FailureScreen, Locale, NoticeBar } from './src/components';
import { Navigation } from './src/navigation';
import { StoreProvider } from './src/redux';

// The stack navigator brings the root view that gestures need.
export default function App() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreProvider Failure={FailureScreen}>
        <Locale>
          <Appearance>
            <Navigation />
            <NoticeBar />
          </Appearance>
        </Locale>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
