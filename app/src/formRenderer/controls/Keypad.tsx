import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../ui';
import { createRendererStyles, useRenderer } from '../RendererContext';
import { DirectionView } from './DirectionView';
import { Grid } from './Grid';
import { KioskIcon } from './KioskIcon';
import { KioskText } from './KioskText';
import { KioskTouchable } from './KioskTouchable';

const CONTENT_COLORS = { standard: 'text', confirm: 'onAccent', locked: 'textMuted' } as const;

type KeyVariant = keyof typeof CONTENT_COLORS;

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  /** Adds a confirm key. */
  onConfirm?(): void;
  confirmLabel?: string;
  /** Shows the keys as outlines and ignores presses. */
  isLocked?: boolean;
  /** More columns need less height. Defaults to a telephone's three. */
  columnCount?: number;
}

/** A numeric keypad. Like a telephone's, it runs left to right in every language. */
export function Keypad(props: KeypadProps): ReactNode {
  const { metrics, translate } = useRenderer();
  const { onDigit, onDelete, onConfirm, confirmLabel = translate('submit'), isLocked } = props;
  const { columnCount = 3 } = props;
  const styles = useStyles();

  function renderKey(
    label: string,
    onPress: () => void,
    icon?: IconName,
    unlockedVariant: KeyVariant = 'standard',
  ): ReactNode {
    const variant = isLocked ? 'locked' : unlockedVariant;
    const color = CONTENT_COLORS[variant];
    return (
      <KioskTouchable
        key={label}
        label={label}
        hasHaptic
        disabled={isLocked}
        onPress={onPress}
        style={[styles.key, styles[variant]]}
      >
        {icon === undefined ? (
          <KioskText variant="input" color={color}>
            {label}
          </KioskText>
        ) : (
          <KioskIcon name={icon} color={color} size={metrics.iconSize + 4} />
        )}
      </KioskTouchable>
    );
  }

  const renderDigitKey = (digit: string): ReactNode => renderKey(digit, () => onDigit(digit));
  const emptyCell = columnCount === 3 ? <View /> : null;
  const deleteKey = renderKey(translate('delete'), onDelete, 'backspace-outline');

  return (
    <DirectionView direction="ltr" style={styles.keypad}>
      <Grid columnCount={columnCount} gap={metrics.gap}>
        {[...'123456789'].map(renderDigitKey)}
        {onConfirm === undefined ? emptyCell : deleteKey}
        {renderDigitKey('0')}
        {onConfirm === undefined
          ? deleteKey
          : renderKey(confirmLabel, onConfirm, 'check', 'confirm')}
      </Grid>
    </DirectionView>
  );
}

const useStyles = createRendererStyles(({ theme, metrics }) => ({
  keypad: { alignSelf: 'stretch' },
  key: {
    minHeight: metrics.keyHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: metrics.borderWidth,
    borderColor: theme.track,
    borderRadius: metrics.radius,
  },
  standard: { backgroundColor: theme.track },
  confirm: { borderColor: theme.accent, backgroundColor: theme.accent },
  locked: { backgroundColor: 'transparent' },
}));
