import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { ActionBar, AppBar, IconButton, Screen, ScreenContent, spacing, useLayout } from '../../ui';
import { PaywallActions } from './paywall/PaywallActions';
import { PaywallHero } from './paywall/PaywallHero';
import { PlanSummary } from './paywall/PlanSummary';
import { ProFeatureList } from './paywall/ProFeatureList';
import { PrivacyNote } from './PrivacyNote';
import { useBillingActions } from './useBillingActions';

const PRIVACY_TEXT = 'No ads, no tracking. Responses stay on this device.';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { isCompact, isExpanded, isShort } = useLayout();
  const actions = <PaywallActions billing={useBillingActions()} onContinue={navigation.goBack} />;

  if (isExpanded) {
    return (
      <Screen>
        <View style={styles.panes}>
          <PaywallHero />
          <View style={styles.detailPane}>
            <ScreenContent isNarrow style={styles.details}>
              <ProFeatureList />
              <PlanSummary />
              {actions}
              <PrivacyNote text={PRIVACY_TEXT} />
            </ScreenContent>
          </View>
          <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen>
      <AppBar isModal onBack={navigation.goBack} />
      <ScreenContent isNarrow style={isCompact || isShort ? styles.phoneStack : styles.tabletStack}>
        <PaywallHero />
        <PlanSummary />
        <ProFeatureList />
        <PrivacyNote text={PRIVACY_TEXT} />
      </ScreenContent>
      <ActionBar>{actions}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  detailPane: { flex: 5, marginLeft: spacing.xxxl },
  details: { justifyContent: 'center', paddingTop: spacing.xxxl, paddingBottom: 0 },
  phoneStack: { paddingTop: 0 },
  tabletStack: { gap: spacing.xxxl, paddingTop: spacing.xl },
});
