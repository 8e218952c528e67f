import type { ProState } from '@form-kiosk/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { refreshEntitlement } from '../../entitlement/refreshEntitlement';
import { useAppNavigation } from '../../navigation/routes';
import type { RequestFailure } from '../../services/account';
import { useServices } from '../../services/useServices';
import { useSnackbar } from '../../ui';
import { startCheckout } from './accountOperations';
import { findRequestFailure } from './requestFailure';

const BILLING_ACTIONS = {
  checkout: { sendRequest: startCheckout, failureTitle: 'Can’t open checkout now' },
  restore: { sendRequest: refreshEntitlement, failureTitle: 'Can’t check your subscription now' },
};
type BillingAction = keyof typeof BILLING_ACTIONS;

const RESTORE_MESSAGES: Record<ProState['status'], string> = {
  active: 'Pro restored',
  expiring: 'Pro restored',
  grace: 'Pro restored',
  pending: 'Your payment hasn’t arrived yet',
  free: 'This account has no subscription',
  lapsed: 'This account’s subscription has ended',
  incorrect_clock: 'Correct this device’s date, then restore again',
};

export interface BillingActions {
  /** Without a valid session it opens sign-in, and repeats the action afterwards. */
  runAction(action: BillingAction): void;
  runningAction: BillingAction | undefined;
  failure: RequestFailure | undefined;
  failureTitle: string;
}

export function useBillingActions(): BillingActions {
  const services = useServices();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const deferredAction = useRef<BillingAction>(undefined);
  const mutation = useMutation({
    mutationFn: (action: BillingAction) => BILLING_ACTIONS[action].sendRequest(services),
    onSuccess(result, action) {
      if (action === 'restore' && result.status === 'succeeded') {
        showSnackbar(RESTORE_MESSAGES[result.value.status]);
      }
    },
  });
  const { mutate, isPending, variables: latestAction = 'restore' } = mutation;

  useFocusEffect(
    useCallback(() => {
      if (deferredAction.current !== undefined) {
        mutate(deferredAction.current);
        deferredAction.current = undefined;
      }
    }, [mutate]),
  );

  function runAction(action: BillingAction): void {
    mutate(action, {
      onSuccess(result) {
        if (result.status === 'failed' && result.code === 'unauthorized') {
          deferredAction.current = action;
          navigation.navigate('SignIn');
        }
      },
    });
  }

  const failure = findRequestFailure(mutation);
  return {
    runAction,
    runningAction: isPending ? latestAction : undefined,
    // The user has already been offered sign-in, and leaving it is not an error.
    failure: failure?.code === 'unauthorized' ? undefined : failure,
    failureTitle: BILLING_ACTIONS[latestAction].failureTitle,
  };
}
