import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { logError } from '../../logError';
import type { KioskDevice } from '../../services/KioskDevice';
import { useServices } from '../../services/useServices';
import { useAppStateChange } from '../../useAppStateChange';

const Stack = createNativeStackNavigator<{ Kiosk: undefined }>();

/** On iOS only a view controller can hide the system bars, so the kiosk is a stack of one route. */
const ROUTE_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  gestureEnabled: false,
  statusBarHidden: true,
  autoHideHomeIndicator: true,
};

/** Keeps the device awake, full-screen and inside the app while it is mounted. */
export function KioskWindow({ children }: PropsWithChildren): ReactNode {
  const { kioskDevice } = useServices();

  // Only an exit releases the lock, so that it also holds on the app's error screen.
  useEffect(() => {
    kioskDevice.requestLock().catch((error: unknown) => logError('requestLock failed', error));
    setWindowFlags(kioskDevice, true);
    return () => setWindowFlags(kioskDevice, false);
  }, [kioskDevice]);

  // Android drops window flags when it recreates the activity.
  useAppStateChange((status) => {
    if (status === 'active') {
      setWindowFlags(kioskDevice, true);
    }
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={ROUTE_OPTIONS}>
        <Stack.Screen name="Kiosk">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function setWindowFlags(kioskDevice: KioskDevice, isEnabled: boolean): void {
  kioskDevice.setKeepAwake(isEnabled);
  kioskDevice.setImmersiveMode(isEnabled);
  kioskDevice.setSecureWindow(isEnabled);
}
