import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, fontFamilies, Text, Touchable } from '../../../ui';
import { MARK_RADIUS, type BarSegment } from './Bar';
import { useGrowthStyle } from './useGrowthStyle';
import { useMarkStyles } from './useMarkStyles';

/** The parent leaves this much space above and below the columns for their labels. */
export const COLUMN_LABEL_HEIGHT = 22;
export const MAX_AXIS_FONT_SCALE = 1.2;
const LABEL_WIDTH = 72;

export interface Column {
  key: string;
  /** From the bottom up. */
  segments: BarSegment[];
  valueLabel?: string;
  axisLabel?: string;
  onPress(): void;
}

interface ColumnsProps {
  columns: Column[];
  /** The count that fills the height. */
  maxCount: number;
}

/** Vertical bars that fill their parent. The chart's summary replaces them for screen readers. */
export function Columns({ columns, maxCount }: ColumnsProps): ReactNode {
  const styles = useStyles();
  const markStyles = useMarkStyles();
  const growthStyle = useGrowthStyle('y');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.columns]}>
      {columns.map(({ key, segments, valueLabel, axisLabel, onPress }) => {
        const visibleSegments = segments.filter(({ count }) => count > 0).reverse();
        const totalCount = sumBy(segments, ({ count }) => count);
        return (
          <Touchable
            key={key}
            testID={`column-${key}`}
            label={key}
            tabIndex={-1}
            disabled={totalCount === 0}
            hitSlop={0}
            onPress={onPress}
            style={styles.column}
          >
            {valueLabel !== undefined && <ColumnLabel text={valueLabel} kind="value" />}
            <Animated.View
              style={[styles.stack, { height: `${(100 * totalCount) / maxCount}%` }, growthStyle]}
            >
              {visibleSegments.map(({ count, tone }, index) => (
                <View
                  key={tone}
                  style={[
                    styles.segment,
                    markStyles[tone],
                    index === 0 && styles.top,
                    { flex: count },
                  ]}
                />
              ))}
            </Animated.View>
            {axisLabel !== undefined && <ColumnLabel text={axisLabel} kind="axis" />}
          </Touchable>
        );
      })}
    </View>
  );
}

/** Centred on its column, and wider than it. */
function ColumnLabel({ text, kind }: { text: string; kind: 'value' | 'axis' }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.label, kind === 'axis' && styles.axisLabel]}>
      <Text
        variant="labelSmall"
        color={kind === 'axis' ? 'onSurfaceVariant' : 'onSurface'}
        maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
        numberOfLines={1}
        style={kind === 'value' && styles.valueText}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  stack: {
    width: '64%',
    maxWidth: 26,
    justifyContent: 'flex-end',
    gap: 1,
    transformOrigin: 'bottom',
  },
  segment: { minHeight: 2 },
  top: { borderTopLeftRadius: MARK_RADIUS, borderTopRightRadius: MARK_RADIUS },
  label: { width: LABEL_WIDTH, alignItems: 'center', paddingBottom: 2, pointerEvents: 'none' },
  axisLabel: { position: 'absolute', top: '100%', paddingTop: 6 },
  // The background hides a grid line behind the label.
  valueText: {
    paddingHorizontal: 2,
    fontFamily: fontFamilies.semiBold,
    backgroundColor: colors.surface,
  },
}));
