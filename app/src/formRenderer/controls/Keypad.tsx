import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../ui';
import { createRendererStyles, useRenderer } from '../RendererContext';
import { DirectionView } from './DirectionView';
import { Grid } from './Grid';
import { KioskIcon } from './KioskIcon';
import { KioskText } from './KioskText';
import { KioskTouchable } from './KioskTouchable';

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  /** Adds a confirm key. */
  onConfirm?(): void;
  confirmLabel?: string;
  /** Shows the keys as outlines and ignores presses. */
  isLocked?: boolean;
  /** Two rows of six keys instead of four rows of three. */
  isWide?: boolean;
}

/** A numeric keypad. Like a telephone's, it runs left to right in every language. */
export function Keypad(props: KeypadProps): ReactNode {
  const { metrics, translate } = useRenderer();
  const { onDigit, onDelete, onConfirm, confirmLabel = translate('submit'), isLocked } = props;
  const styles = useStyles();
  const color = isLocked ? 'textMuted' : 'text';

  function renderKey(label: string, onPress: () => void, icon?: IconName): ReactNode {
    return (
      <KioskTouchable
        key={label}
        label={label}
        hasHaptic
        disabled={isLocked}
        onPress={onPress}
        style={[styles.key, !isLocked && styles.activeKey]}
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
  const emptyCell = props.isWide ? null : <View />;
  const deleteKey = renderKey(translate('delete'), onDelete, 'backspace-outline');

  return (
    <DirectionView direction="ltr" style={styles.keypad}>
      <Grid columnCount={props.isWide ? 6 : 3} gap={metrics.gap}>
        {[...'123456789'].map(renderDigitKey)}
        {onConfirm === undefined ? emptyCell : deleteKey}
        {renderDigitKey('0')}
        {onConfirm === undefined ? deleteKey : renderKey(confirmLabel, onConfirm, 'check')}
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
  activeKey: { backgroundColor: theme.track },
}));
