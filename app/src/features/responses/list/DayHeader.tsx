import type { LocalDate } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCurrentDate } from '../../../services/Clock';
import { useServices } from '../../../services/useServices';
import { createThemedStyles, formatCount, spacing, Text, useLayout } from '../../../ui';
import { formatDayTitle } from '../formatResponseTime';

interface DayHeaderProps {
  localDate: LocalDate;
  /** Undefined while it loads. */
  responseCount: number | undefined;
}

export function DayHeader({ localDate, responseCount }: DayHeaderProps): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const { gutter } = useLayout();
  return (
    <View style={[styles.header, { paddingHorizontal: gutter }]}>
      <Text variant="titleSmall" headingLevel={2} style={styles.title}>
        {formatDayTitle(localDate, getCurrentDate(clock))}
      </Text>
      {responseCount !== undefined && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatCount(responseCount, 'response')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
}));
