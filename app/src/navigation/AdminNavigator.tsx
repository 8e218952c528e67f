import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BackupScreen } from '../features/backup/BackupScreen';
import { RestoreScreen } from '../features/backup/RestoreScreen';
import { RetentionScreen } from '../features/backup/RetentionScreen';
import { ShareFormScreen } from '../features/backup/ShareFormScreen';
import { AiDraftScreen } from '../features/drafting/AiDraftScreen';
import { BuildFromTextScreen } from '../features/drafting/BuildFromTextScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { TemplatesScreen } from '../features/forms/templates/TemplatesScreen';
import { KioskLaunchProvider } from '../features/kiosk/KioskLaunchProvider';
import { PreviewScreen } from '../features/preview/PreviewScreen';
import { MatchingResponsesScreen } from '../features/responses/MatchingResponsesScreen';
import { ResponseDetailScreen } from '../features/responses/ResponseDetailScreen';
import { FillInScreen } from '../features/staffMode/FillInScreen';
import { PaywallScreen } from '../features/subscription/PaywallScreen';
import { SignInCodeScreen } from '../features/subscription/SignInCodeScreen';
import { SignInScreen } from '../features/subscription/SignInScreen';
import { SnackbarProvider, useAppTheme } from '../ui';
import { FormScreen } from './FormScreen';
import { FormsRoute } from './FormsRoute';
import type { RouteParams } from './routes';
import { SettingsRoute } from './SettingsRoute';

const Stack = createNativeStackNavigator<RouteParams>();

/** From iOS 26 a rightward swipe anywhere closes a screen, which competes with a signature. */
const ANSWER_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function AdminNavigator(): ReactNode {
  // On iOS a screen's view controller overrides `StatusBar`, and defaults to the system's theme.
  const statusBarStyle = useAppTheme().dark ? 'light' : 'dark';
  return (
    <SnackbarProvider>
      <KioskLaunchProvider>
        <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
          <Stack.Screen name="Forms" component={FormsRoute} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
          <Stack.Screen name="Settings" component={SettingsRoute} />
          <Stack.Screen name="AiDraft" component={AiDraftScreen} />
          <Stack.Screen name="BuildFromText" component={BuildFromTextScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} options={ANSWER_SCREEN_OPTIONS} />
          <Stack.Screen name="FillIn" component={FillInScreen} options={ANSWER_SCREEN_OPTIONS} />
          <Stack.Screen name="ResponseDetail" component={ResponseDetailScreen} />
          <Stack.Screen name="MatchingResponses" component={MatchingResponsesScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="ShareForm" component={ShareFormScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Retention" component={RetentionScreen} />
        </Stack.Navigator>
      </KioskLaunchProvider>
    </SnackbarProvider>
  );
}
