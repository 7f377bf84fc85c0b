import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Locale } from './src/components/common';
import { Appearance, FailureScreen, NoticeBar, useRecovery } from './src/components/shell';
import { Navigation } from './src/navigation';
import { StoreProvider } from './src/redux';

// The stack navigator brings the root view that gestures need.
export default function App() {
  const { recover, retry } = useRecovery();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreProvider onFailure={recover}>
        <Locale>
          <Appearance>
            <Navigation />
            <NoticeBar />
          </Appearance>
        </Locale>
      </StoreProvider>
      {retry && <FailureScreen onRetry={retry} />}
    </SafeAreaProvider>
  );
}
