import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import type { RequestFailure } from '../../../services/account';
import {
  AppBar,
  AppLogo,
  Button,
  Screen,
  ScreenContent,
  ScreenIntro,
  spacing,
  useLayout,
  type ButtonProps,
} from '../../../ui';
import { FailureNotice } from '../FailureNotice';
import { PrivacyNote } from '../PrivacyNote';

interface SignInLayoutProps extends PropsWithChildren {
  title: string;
  message: ReactNode;
  failure: RequestFailure | undefined;
  action: ButtonProps;
}

export function SignInLayout({
  title,
  message,
  failure,
  action,
  children,
}: SignInLayoutProps): ReactNode {
  const navigation = useAppNavigation();
  const { isCompact, isShort } = useLayout();
  return (
    <Screen>
      <AppBar onBack={navigation.goBack} />
      <ScreenContent isNarrow style={[styles.content, isShort && styles.shortContent]}>
        {!isCompact && !isShort && <AppLogo size={56} />}
        <View style={styles.header}>
          <ScreenIntro title={title} message={message} />
        </View>
        {children}
        <FailureNotice title="Can’t sign in now" failure={failure} />
        <View style={[styles.footer, isCompact && styles.bottomFooter]}>
          <PrivacyNote text="Signing in is only for Pro and cloud AI. Forms and responses stay on this device." />
          <Button variant="filled" isProminent {...action} />
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.md },
  shortContent: { gap: spacing.xxs },
  header: { marginBottom: spacing.sm },
  footer: { gap: spacing.md, paddingTop: spacing.xs },
  bottomFooter: { marginTop: 'auto' },
});
