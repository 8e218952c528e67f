import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePeriodicRetention } from '../features/backup/retention/usePeriodicRetention';
import { usePeriodicDraftPurge } from '../features/drafting/recent/usePeriodicDraftPurge';
import { KioskModeSwitch } from '../features/kiosk/KioskModeSwitch';
import { useEntitlementSync } from '../entitlement/useEntitlementSync';
import { usePreferences } from '../queries/usePreferences';
import { OverlayExitProvider, ThemeProvider, useAppTheme } from '../ui';
import { AdminNavigator } from './AdminNavigator';

/** While a kiosk is active, no admin route is registered, so no gesture or action can reach one. */
export function RootNavigator(): ReactNode {
  const { appearance } = usePreferences();
  useEntitlementSync();
  usePeriodicRetention();
  usePeriodicDraftPurge();
  return (
    <ThemeProvider appearance={appearance}>
      <OverlayExitProvider>
        <KioskModeSwitch>
          <AdminArea />
        </KioskModeSwitch>
      </OverlayExitProvider>
    </ThemeProvider>
  );
}

function AdminArea(): ReactNode {
  const { dark, colors } = useAppTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <AdminNavigator />
    </NavigationContainer>
  );
}
