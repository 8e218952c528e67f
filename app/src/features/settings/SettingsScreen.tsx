import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { useAppNavigation } from '../../navigation/routes';
import { AppBar, Screen, ScreenContent, ScreenIntro, spacing, Text } from '../../ui';
import { AppearanceSection } from './AppearanceSection';
import { DeleteAllDataSection } from './DeleteAllDataSection';

interface SettingsScreenProps {
  subscriptionSection: ReactNode;
  draftingSection: ReactNode;
  backupSection: ReactNode;
  accountSection: ReactNode;
}

export function SettingsScreen(props: SettingsScreenProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen background="background">
      <AppBar onBack={navigation.goBack} />
      <ScreenContent isNarrow style={styles.content}>
        <ScreenIntro title="Settings" />
        {props.subscriptionSection}
        <AppearanceSection />
        {props.draftingSection}
        {props.backupSection}
        <DeleteAllDataSection />
        {props.accountSection}
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.footer}>
          Form Kiosk {version} · No ads, no tracking
        </Text>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: 0 },
  footer: { textAlign: 'center' },
});
