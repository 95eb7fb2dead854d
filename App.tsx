import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmProvider from './components/ConfirmProvider';
import RepositoryProvider from './components/RepositoryProvider';
import { DeviceContext } from './contexts/DeviceContext';
import { StorageContext } from './contexts/StorageContext';
import ToastProvider from './contexts/ToastContext';
import RootStack from './navigation/RootStack';
import RecoveryScreen from './screens/recovery/RecoveryScreen';
import type { Device } from './services/device';
import type { Storage } from './services/storage';

interface AppProps {
  storage: Storage;
  device: Device;
}

export default function App({ storage, device }: AppProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <DeviceContext value={device}>
          <StorageContext value={storage}>
            <ToastProvider>
              <ConfirmProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <RepositoryProvider>
                    <RootStack />
                  </RepositoryProvider>
                </ErrorBoundary>
              </ConfirmProvider>
            </ToastProvider>
          </StorageContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
