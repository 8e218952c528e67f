import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AppBar, Screen } from '../../ui';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  return (
    <Screen>
      <AppBar title={route.name} onBack={navigation.goBack} />
    </Screen>
  );
}
