import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KioskButton } from '../../formRenderer/controls/KioskButton';
import { createRendererStyles, useRenderer } from '../../formRenderer/RendererContext';
import type { InputProps } from './InputProps';

/** Clears an optional selection. A second tap on the selection keeps it, as it may be a double tap. */
export function ClearAnswerButton({ question, input, onChange }: InputProps): ReactNode {
  const { translate } = useRenderer();
  const styles = useStyles();
  if (question.required) {
    return null;
  }
  return (
    <View style={styles.slot}>
      {input !== undefined && (
        <KioskButton
          variant="text"
          label={translate('clearAnswer')}
          leadingIcon="close"
          onPress={() => onChange(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createRendererStyles(({ metrics, isStaffMode }) => ({
  // A centred page reserves the space, so that a selection does not move the options.
  slot: { minHeight: isStaffMode ? 0 : metrics.touchTarget, alignItems: 'flex-start' },
}));
