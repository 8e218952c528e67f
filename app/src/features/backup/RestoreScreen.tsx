import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AppBar, Screen } from '../../ui';

export function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>): ReactNode {
  return (
    <Screen>
      <AppBar title={route.name} onBack={navigation.goBack} />
    </Screen>
  );
}
