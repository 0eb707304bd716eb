import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationDialog } from './Components/ConfirmationDialog';
import { ErrorBoundary } from './Components/ErrorBoundary';
import { ReviewOutcome } from './Components/ReviewOutcome';
import { Toast } from './Components/Toast';
import { RuntimeContext } from './context/RuntimeContext';
import { ThemeProvider } from './context/ThemeContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './stores/runtime';

/**
 * @param {object} props
 * @param {typeof import('./adapters').adapters} props.adapters The phone's capabilities.
 * @param {string} props.serverUrl The origin of the API and of table links.
 */
export function App({ adapters, serverUrl }) {
  const [runtime] = useState(() => createRuntime({ adapters, serverUrl }));
  const isReady = useStartup(runtime);
  if (!isReady) return null;

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <BottomSheetModalProvider>
                    <RootNavigator />
                  </BottomSheetModalProvider>
                  <ConfirmationDialog />
                  <ReviewOutcome />
                  <Toast />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
