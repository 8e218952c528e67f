import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, useLayout, type ButtonProps } from '../../../ui';

interface DraftButtonProps extends ButtonProps {
  /** Omits the icon on a phone, so that three buttons fit in one row. */
  isDense?: boolean;
}

/** A button for the `actions` of `DraftLayout`. The filled one goes to the end of the row. */
export function DraftButton({ isDense, icon, ...buttonProps }: DraftButtonProps): ReactNode {
  const { isCompact, isExpanded, isSmallPhone } = useLayout();
  return (
    <Button
      icon={isDense && isCompact ? undefined : icon}
      isProminent={!isExpanded && !isSmallPhone && !isDense}
      shouldGrow={!isExpanded}
      style={isExpanded && buttonProps.variant === 'filled' && styles.mainButton}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({ mainButton: { minWidth: 150, marginLeft: 'auto' } });
