import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AppBar, Screen } from '../../ui';

export function BuildFromTextScreen({
  navigation,
  route,
}: ScreenProps<'BuildFromText'>): ReactNode {
  return (
    <Screen>
      <AppBar title={route.name} onBack={navigation.goBack} />
    </Screen>
  );
}
