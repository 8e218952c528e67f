import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useEntitlement } from '../../entitlement/useEntitlement';
import { useAppNavigation } from '../../navigation/routes';
import { Card, ListRow, ListRows, spacing, useAppTheme } from '../../ui';
import { FailureNotice } from './FailureNotice';
import { AccountRow } from './settings/AccountRow';
import { SubscriptionBanner } from './settings/SubscriptionBanner';
import { useBillingActions } from './useBillingActions';
import { useProDescription } from './useProDescription';

export function SubscriptionSettingsSection(): ReactNode {
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { isSessionExpired } = useEntitlement();
  const { status, title, message, actionLabel } = useProDescription();
  const billing = useBillingActions();
  return (
    <View style={styles.section}>
      <Card>
        <SubscriptionBanner statusText={title} />
        <ListRows>
          {status !== 'active' && (
            <ListRow
              title={actionLabel}
              description={message}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          <AccountRow />
          {isSessionExpired && (
            <ListRow
              title="Sign in again"
              description="Keeps your subscription up to date."
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
          <ListRow
            title="Restore subscription"
            trailing={
              billing.runningAction && <ActivityIndicator aria-hidden color={colors.primary} />
            }
            onPress={() => billing.runAction('restore')}
          />
        </ListRows>
      </Card>
      <FailureNotice title={billing.failureTitle} failure={billing.failure} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
