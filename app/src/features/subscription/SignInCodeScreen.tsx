import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Button, spacing, Text } from '../../ui';
import { CodeField } from './signIn/CodeField';
import { ResendButton } from './signIn/ResendButton';
import { SignInLayout } from './signIn/SignInLayout';
import { useCodeEntry } from './signIn/useCodeEntry';

const SIGN_IN_SCREEN_COUNT = 2;

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const entry = useCodeEntry(email, () => navigation.pop(SIGN_IN_SCREEN_COUNT));
  return (
    <SignInLayout
      title="Check your email"
      message={
        <>
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{' '}
          <Text variant="titleMedium">{email}</Text>. It works for {SIGN_IN_CODE_LIFETIME_MINUTES}{' '}
          minutes.
        </>
      }
      failure={entry.failure}
      action={{
        label: 'Sign in',
        isDisabled: entry.code.length < SIGN_IN_CODE_LENGTH,
        isBusy: entry.isSigningIn,
        onPress: () => entry.submitCode(entry.code),
      }}
    >
      <View style={styles.entry}>
        <CodeField code={entry.code} error={entry.codeError} onChange={entry.changeCode} />
        <View style={styles.links}>
          <ResendButton key={entry.sentAt} isBusy={entry.isResending} onPress={entry.resendCode} />
          <Button label="Use another email" variant="text" onPress={navigation.goBack} />
        </View>
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Aligns the labels, not their touch targets, with the field.
    marginHorizontal: -spacing.sm,
  },
});
