import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { RenderErrorScreen } from './startup/RenderErrorScreen';
import { StartupGate } from './startup/StartupGate';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StartupGate services={services}>
            <ErrorBoundary FallbackComponent={RenderErrorScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </StartupGate>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
