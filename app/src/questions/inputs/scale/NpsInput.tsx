import { listScaleValues, type ScaleQuestion } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Grid } from '../../../formRenderer/controls/Grid';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { KioskTouchable } from '../../../formRenderer/controls/KioskTouchable';
import { useFieldBoxStyles } from '../../../formRenderer/controls/useFieldBoxStyles';
import { createRendererStyles, useRenderer } from '../../../formRenderer/RendererContext';
import { spacing, type Breakpoint } from '../../../ui';
import { ClearAnswerButton } from '../ClearAnswerButton';
import type { InputProps } from '../InputProps';
import { ScaleLabels } from './ScaleLabels';

const COLUMN_COUNTS: Record<Breakpoint, number> = { compact: 4, medium: 6, expanded: 11 };
const SELECTED_TEXT_SCALE = 1.2;

export function NpsInput(props: InputProps<ScaleQuestion>): ReactNode {
  const { question, input, onChange } = props;
  const { layout } = useRenderer();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const columnCount = COLUMN_COUNTS[layout.breakpoint];
  return (
    <View>
      <View role="radiogroup" aria-label={question.label}>
        <Grid columnCount={columnCount} gap={spacing.xs}>
          {listScaleValues(question).map((value) => {
            const isSelected = input?.kind === 'scale' && input.value === value;
            return (
              <KioskTouchable
                key={value}
                role="radio"
                label={String(value)}
                aria-checked={isSelected}
                hasHaptic
                onPress={() => onChange({ kind: 'scale', value })}
                style={[
                  boxStyles.box,
                  styles.cell,
                  (layout.isShort || layout.isSmallPhone) && styles.shortCell,
                  layout.isExpanded && styles.tallCell,
                  isSelected && styles.selectedCell,
                ]}
              >
                <KioskText
                  variant="input"
                  {...(isSelected && {
                    color: 'onAccent',
                    face: 'semiBold',
                    scale: SELECTED_TEXT_SCALE,
                  })}
                >
                  {value}
                </KioskText>
              </KioskTouchable>
            );
          })}
        </Grid>
      </View>
      <ScaleLabels question={question} columnCount={columnCount} />
      <ClearAnswerButton {...props} />
    </View>
  );
}

const useStyles = createRendererStyles(({ theme, metrics }) => ({
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  shortCell: { minHeight: metrics.touchTarget },
  tallCell: { minHeight: 120, marginVertical: spacing.sm },
  selectedCell: { marginVertical: 0, borderColor: theme.accent, backgroundColor: theme.accent },
}));
