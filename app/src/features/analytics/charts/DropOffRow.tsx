import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  formatNumber,
  Icon,
  radii,
  spacing,
  Text,
  useLayout,
} from '../../../ui';
import { Bar } from '../marks/Bar';
import { BarButton } from '../marks/BarButton';
import { useCountStyle } from '../marks/useCountStyle';

interface DropOffRowProps {
  /** `worst` is the question with the most drop-offs. */
  kind: 'question' | 'worst' | 'submission';
  label: string;
  questionNumber?: number;
  remainingCount: number;
  dropOffCount: number;
  totalCount: number;
  onPress(): void;
}

export function DropOffRow(props: DropOffRowProps): ReactNode {
  const { kind, label, questionNumber, remainingCount, dropOffCount, totalCount } = props;
  const styles = useStyles();
  const countStyle = useCountStyle(totalCount);
  const { isCompact } = useLayout();
  const isSubmission = kind === 'submission';
  const isWorst = kind === 'worst';
  const spokenCounts = isSubmission
    ? formatNumber(remainingCount)
    : `${formatNumber(dropOffCount)} stopped, ${formatNumber(remainingCount)} continued`;
  const bar = (
    <Bar
      segments={[
        { count: remainingCount, tone: isSubmission ? 'leading' : 'muted' },
        { count: dropOffCount, tone: 'partial' },
      ]}
      totalCount={totalCount}
      style={!isCompact && styles.inlineBar}
    />
  );

  return (
    <BarButton
      label={`${label}: ${spokenCounts}`}
      responseCount={isSubmission ? remainingCount : dropOffCount}
      onPress={props.onPress}
      style={isCompact && styles.compactRow}
    >
      <View style={styles.line}>
        <View style={styles.marker}>
          {isSubmission ? (
            <Icon name="check" size={18} color="primary" />
          ) : (
            <Text color="onSurfaceVariant">{questionNumber ?? '–'}</Text>
          )}
        </View>
        <Text
          variant={isWorst ? 'titleSmall' : 'bodyMedium'}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
        {!isCompact && bar}
        <Text variant="titleSmall" style={countStyle}>
          {formatNumber(remainingCount)}
        </Text>
        <View style={[styles.dropOff, isWorst && styles.worstDropOff]}>
          <Text
            variant="labelSmall"
            color={isWorst ? 'onTertiaryContainer' : 'onSurfaceVariant'}
            style={[countStyle, styles.dropOffText]}
          >
            {dropOffCount > 0 && `−${formatNumber(dropOffCount)}`}
          </Text>
        </View>
      </View>
      {isCompact && bar}
    </BarButton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  compactRow: { gap: spacing.xxs, paddingVertical: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marker: { minWidth: 18 },
  label: { flex: 2 },
  inlineBar: { flex: 3, height: 16 },
  dropOff: { paddingHorizontal: spacing.xxs, paddingVertical: 3, borderRadius: radii.badge },
  dropOffText: { textAlign: 'center' },
  worstDropOff: { backgroundColor: colors.tertiaryContainer },
}));
