import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AppBar, Screen } from '../../ui';

export function BackupScreen({ navigation, route }: ScreenProps<'Backup'>): ReactNode {
  return (
    <Screen>
      <AppBar title={route.name} onBack={navigation.goBack} />
    </Screen>
  );
}
