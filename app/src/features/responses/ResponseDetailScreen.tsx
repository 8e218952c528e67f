import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AppBar, Screen } from '../../ui';

export function ResponseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ResponseDetail'>): ReactNode {
  return (
    <Screen>
      <AppBar title={route.name} onBack={navigation.goBack} />
    </Screen>
  );
}
