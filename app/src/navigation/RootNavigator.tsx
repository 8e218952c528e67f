import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KioskScreen } from '../features/kiosk/KioskScreen';
import { usePreferences } from '../queries/usePreferences';
import { OverlayExitProvider, ThemeProvider, useAppTheme } from '../ui';
import { AdminNavigator } from './AdminNavigator';

/** While a kiosk is active, no navigator is mounted, so no gesture or action can reach an admin route. */
export function RootNavigator(): ReactNode {
  const { appearance, activeKioskFormId } = usePreferences();
  return (
    <ThemeProvider appearance={appearance}>
      <OverlayExitProvider>
        {activeKioskFormId === null ? <AdminArea /> : <KioskScreen formId={activeKioskFormId} />}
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
