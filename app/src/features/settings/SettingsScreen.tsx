import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { AppBar, Screen, ScreenContent } from '../../ui';

interface SettingsScreenProps {
  subscriptionSection: ReactNode;
  draftingSection: ReactNode;
  backupSection: ReactNode;
}

export function SettingsScreen(props: SettingsScreenProps): ReactNode {
  return (
    <Screen background="background">
      <AppBar title="Settings" onBack={useAppNavigation().goBack} />
      <ScreenContent isNarrow>
        {props.subscriptionSection}
        {props.draftingSection}
        {props.backupSection}
      </ScreenContent>
    </Screen>
  );
}
