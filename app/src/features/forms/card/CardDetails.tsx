import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RECENT_DAY_COUNT, type FormSummary } from '../../../database/formSummaries';
import {
  Button,
  createThemedStyles,
  formatCount,
  formatNumber,
  IconButton,
  MenuButton,
  ProBadge,
  spacing,
  Text,
} from '../../../ui';
import { Sparkline } from './Sparkline';
import type { FormActions } from './useFormActions';

const SPARKLINE_MIN_WINDOW_WIDTH = 375;

interface CardDetailsProps {
  form: FormSummary;
  actions: FormActions;
  editedLabel: string;
}

export function CompactCardDetails({ form, actions, editedLabel }: CardDetailsProps): ReactNode {
  const styles = useStyles();
  const { label, icon, isLocked, onPress } = actions.primaryAction;
  const isWideEnough = useWindowDimensions().width >= SPARKLINE_MIN_WINDOW_WIDTH;
  const hasSparkline = isWideEnough && !isLocked && form.versionName !== undefined;
  return (
    <View style={styles.compactRow}>
      <View style={styles.fill}>
        <Text variant="titleMedium">{formatCount(form.responseCount, 'response')}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {editedLabel}
        </Text>
      </View>
      {hasSparkline && <Sparkline counts={form.recentDailyCounts} barWidth={3} />}
      {isLocked && <ProBadge />}
      <View style={styles.buttons}>
        <IconButton
          variant="tonal"
          icon={icon}
          label={`${label}: ${form.title}`}
          onPress={onPress}
        />
        <MenuButton label={`More actions: ${form.title}`} items={actions.menuActions} />
      </View>
    </View>
  );
}

export function WideCardDetails({ form, actions, editedLabel }: CardDetailsProps): ReactNode {
  const styles = useStyles();
  const { primaryAction, menuActions } = actions;
  return (
    <>
      <View style={styles.statistics}>
        {form.versionName === undefined ? (
          <Text color="onSurfaceVariant">No responses yet. Publish to start collecting.</Text>
        ) : (
          <ResponseStatistics form={form} />
        )}
      </View>
      <View style={styles.footer}>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.fill}>
          {editedLabel}
        </Text>
        <Button
          {...primaryAction}
          icon={primaryAction.isLocked ? undefined : primaryAction.icon}
          variant="text"
          accessibilityLabel={`${primaryAction.label}: ${form.title}`}
          style={styles.primaryButton}
        />
        <MenuButton
          icon="dots-horizontal"
          label={`More actions: ${form.title}`}
          items={menuActions}
        />
      </View>
    </>
  );
}

function ResponseStatistics({ form }: { form: FormSummary }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.total}>
        <Text variant="numberMedium">{formatNumber(form.responseCount)}</Text>
        <Text color="onSurfaceVariant"> {form.responseCount === 1 ? 'response' : 'responses'}</Text>
      </View>
      <View style={styles.trend}>
        <Sparkline counts={form.recentDailyCounts} barWidth={6} />
        <Text aria-hidden variant="bodySmall" color="onSurfaceVariant">
          Last {RECENT_DAY_COUNT} days
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  compactRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  buttons: { flexDirection: 'row' },
  statistics: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  total: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 2 },
  trend: { alignItems: 'flex-end', gap: 2 },
  footer: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  primaryButton: { maxWidth: '68%', paddingHorizontal: spacing.xs },
}));
