import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { estimateLongestWordWidth } from '../../../formRenderer/controls/estimateLongestWordWidth';
import { KioskIcon } from '../../../formRenderer/controls/KioskIcon';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { KioskTouchable } from '../../../formRenderer/controls/KioskTouchable';
import { useFieldBoxStyles } from '../../../formRenderer/controls/useFieldBoxStyles';
import { createRendererStyles, useRenderer } from '../../../formRenderer/RendererContext';
import { radii } from '../../../ui';

const MIN_LABEL_SCALE = 0.75;

interface OptionButtonProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress(): void;
  isCentered?: boolean;
  hasError?: boolean;
}

export function OptionButton(props: OptionButtonProps): ReactNode {
  const { role, label, isSelected, onPress, isCentered, hasError } = props;
  const { metrics, viewport, layout } = useRenderer();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const labelWidth = viewport.width - 2 * layout.gutter - 3 * metrics.padding - metrics.markSize;
  const wordWidth = estimateLongestWordWidth(label, 'medium', metrics.typeScale.answer[0]);
  return (
    <KioskTouchable
      role={role}
      label={label}
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={[
        boxStyles.box,
        styles.option,
        isCentered && styles.centered,
        isSelected && styles.selected,
        hasError && boxStyles.invalid,
      ]}
    >
      <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
        {isSelected && (
          <KioskIcon name="check-bold" color="accent" size={metrics.markSize * 0.65} />
        )}
      </View>
      <KioskText
        variant="answer"
        scale={clamp(labelWidth / wordWidth, MIN_LABEL_SCALE, 1)}
        color={isSelected ? 'onAccent' : 'text'}
        style={styles.label}
      >
        {label}
      </KioskText>
    </KioskTouchable>
  );
}

const useStyles = createRendererStyles(({ theme, metrics }) => ({
  option: {
    flexGrow: 1,
    minHeight: metrics.optionHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.padding * 0.75,
    paddingHorizontal: metrics.padding,
    paddingVertical: metrics.padding * 0.6,
    borderColor: theme.track,
  },
  centered: { justifyContent: 'center' },
  selected: { borderColor: theme.accent, backgroundColor: theme.accent },
  mark: {
    width: metrics.markSize,
    height: metrics.markSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.border,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: metrics.markSize / 4 },
  selectedMark: { borderColor: theme.onAccent, backgroundColor: theme.onAccent },
  label: { flexShrink: 1 },
}));
