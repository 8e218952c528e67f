import type { KioskSettings } from '@form-kiosk/domain';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../ui';
import { KioskText } from '../controls/KioskText';
import { createRendererStyles, useRenderer } from '../RendererContext';
import { Brand } from './Brand';

const MAX_SEGMENT_COUNT = 12;

interface QuestionHeaderProps {
  settings: KioskSettings;
  title: string;
  /** Starts at 1. */
  position: number;
  total: number;
}

export function QuestionHeader({
  settings,
  title,
  position,
  total,
}: QuestionHeaderProps): ReactNode {
  const { layout, translate } = useRenderer();
  const styles = useStyles();
  const positionText = translate('position', { position, total });
  const segmentFractions =
    total > MAX_SEGMENT_COUNT
      ? [position / total]
      : range(total).map((index) => (index < position ? 1 : 0));

  const progressBar = (
    <View
      accessible
      role="progressbar"
      aria-label={translate('progress')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={position}
      aria-valuetext={positionText}
      style={styles.progressBar}
    >
      {segmentFractions.map((fraction, index) => (
        <View key={index} style={styles.segment}>
          <View style={[styles.segmentFill, { width: `${fraction * 100}%` }]} />
        </View>
      ))}
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.brand}>
          <Brand settings={settings} title={title} />
        </View>
        {!layout.isCompact && progressBar}
        <KioskText aria-hidden variant="caption" color="textMuted">
          {positionText}
        </KioskText>
      </View>
      {layout.isCompact && progressBar}
    </View>
  );
}

const useStyles = createRendererStyles(({ theme, layout, isTablet }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingTop: isTablet ? spacing.lg : spacing.sm,
    paddingBottom: isTablet ? spacing.sm : spacing.xxs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  brand: { flex: 1 },
  progressBar: { width: layout.isCompact ? '100%' : 280, flexDirection: 'row', gap: spacing.xxs },
  segment: { flex: 1, borderRadius: radii.pill, backgroundColor: theme.track },
  segmentFill: { height: 6, borderRadius: radii.pill, backgroundColor: theme.accent },
}));
