import { formatMonthlyPrice } from '@form-kiosk/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/useServices';
import { Notice, Skeleton, SkeletonBlock, spacing, Text } from '../../../ui';
import { useAccount } from '../../../queries/useAccount';
import { useProDescription } from '../useProDescription';

/** The subscription's state, and the price unless it is paid for. */
export function PlanSummary(): ReactNode {
  const { status, title, message } = useProDescription();
  if (status === 'active') {
    return <Notice tone="success" title={title} message={message} />;
  }
  return (
    <>
      {status !== 'free' && (
        <Notice tone="warning" icon="clock-outline" title={title} message={message} />
      )}
      <PlanPrice />
    </>
  );
}

function PlanPrice(): ReactNode {
  const { billingProvider, deviceInfo } = useServices();
  const account = useAccount().data;
  const planQuery = useQuery({
    queryKey: ['plan'],
    queryFn: () => billingProvider.fetchPlan(),
    staleTime: 'static',
  });
  const plan = planQuery.data?.status === 'succeeded' ? planQuery.data.value : undefined;

  if (plan === undefined && !planQuery.isFetching) {
    return (
      <Notice
        icon="cloud-off-outline"
        title="Price unavailable"
        message="Connect to the internet to see the price and subscribe."
        actions={[{ label: 'Try again', onPress: planQuery.refetch }]}
      />
    );
  }
  return (
    <View style={styles.summary}>
      {plan === undefined ? (
        <Skeleton>
          <SkeletonBlock width={160} height={48} />
        </Skeleton>
      ) : (
        <View accessible style={styles.price}>
          <Text variant="numberLarge">{formatMonthlyPrice(plan, deviceInfo.getLocale())}</Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            per month
          </Text>
        </View>
      )}
      <Text color="onSurfaceVariant">
        {account
          ? `You’ll check out in your browser as ${account.email}.`
          : 'You’ll sign in, then check out in your browser.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
