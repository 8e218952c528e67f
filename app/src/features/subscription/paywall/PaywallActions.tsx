import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, spacing, useLayout } from '../../../ui';
import { FailureNotice } from '../FailureNotice';
import type { BillingActions } from '../useBillingActions';
import { useProDescription } from '../useProDescription';

interface PaywallActionsProps {
  billing: BillingActions;
  onContinue(): void;
}

export function PaywallActions({ billing, onContinue }: PaywallActionsProps): ReactNode {
  const { status, actionLabel } = useProDescription();
  const { isExpanded } = useLayout();

  if (status === 'active') {
    return (
      <Button
        label="Continue"
        variant="filled"
        isProminent
        style={styles.actions}
        onPress={onContinue}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <FailureNotice title={billing.failureTitle} failure={billing.failure} />
      <View style={[styles.actions, !isExpanded && styles.row]}>
        <Button
          label={actionLabel}
          variant="filled"
          isProminent
          shouldGrow
          isBusy={billing.runningAction === 'checkout'}
          onPress={() => billing.runAction('checkout')}
        />
        <Button
          label="Restore"
          variant="text"
          isBusy={billing.runningAction === 'restore'}
          onPress={() => billing.runAction('restore')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', gap: spacing.xs },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
