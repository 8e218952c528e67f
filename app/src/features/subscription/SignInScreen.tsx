import { accountEmailSchema, SIGN_IN_CODE_LENGTH } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import { TextField } from '../../ui';
import { findRequestFailure } from './requestFailure';
import { SignInLayout } from './signIn/SignInLayout';
import { useAccount } from '../../queries/useAccount';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { authProvider } = useServices();
  const previousEmail = useAccount().data?.email;
  const [typedEmail, setTypedEmail] = useState<string>();
  const [emailError, setEmailError] = useState<string>();
  const codeRequest = useMutation({
    mutationFn: (email: string) => authProvider.requestSignInCode(email),
  });
  const emailText = typedEmail ?? previousEmail ?? '';

  function requestCode(): void {
    const parsedEmail = accountEmailSchema.safeParse(emailText);
    setEmailError(parsedEmail.error?.issues[0]?.message);
    if (!parsedEmail.success || codeRequest.isPending) {
      return;
    }
    codeRequest.mutate(parsedEmail.data, {
      onSuccess(result, email) {
        if (result.status === 'succeeded') {
          navigation.navigate('SignInCode', { email });
        }
      },
    });
  }

  return (
    <SignInLayout
      title="Sign in"
      message={`We’ll email you a ${SIGN_IN_CODE_LENGTH}-digit code. If you’re new, this creates your account.`}
      failure={findRequestFailure(codeRequest)}
      action={{ label: 'Send code', isBusy: codeRequest.isPending, onPress: requestCode }}
    >
      <TextField
        label="Email"
        placeholder="name@example.com"
        value={emailText}
        error={emailError}
        onChangeText={(text) => {
          setTypedEmail(text);
          setEmailError(undefined);
        }}
        onSubmitEditing={requestCode}
        submitBehavior="submit"
        returnKeyType="send"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </SignInLayout>
  );
}
