import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text, useLayout } from '../../../ui';

interface ChartSectionProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** What the chart shows, in sentences. The screen reader speaks it after `subtitle`. */
  summary: string;
  legend?: ReactNode;
}

export function ChartSection(props: ChartSectionProps): ReactNode {
  const { title, subtitle, summary, legend, children } = props;
  const { gutter } = useLayout();
  return (
    <View role="region" aria-label={title} style={[styles.section, { paddingHorizontal: gutter }]}>
      <View style={styles.titleRow}>
        <Text variant="titleMedium" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        {legend}
      </View>
      <View accessible role="note" aria-label={`${subtitle}. ${summary}`} style={styles.subtitle}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, paddingTop: spacing.xl, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  title: { flexShrink: 1 },
  subtitle: { marginTop: 2, marginBottom: spacing.xs },
});
