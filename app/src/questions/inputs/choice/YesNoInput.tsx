import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Grid } from '../../../formRenderer/controls/Grid';
import { useRenderer } from '../../../formRenderer/RendererContext';
import { ClearAnswerButton } from '../ClearAnswerButton';
import type { InputProps } from '../InputProps';
import { OptionButton } from './OptionButton';

export function YesNoInput(props: InputProps): ReactNode {
  const { question, input, onChange } = props;
  const { metrics, translate } = useRenderer();
  return (
    <View>
      <View role="radiogroup" aria-label={question.label}>
        <Grid columnCount={2} gap={metrics.gap}>
          {[true, false].map((value) => (
            <OptionButton
              key={String(value)}
              role="radio"
              label={translate(value ? 'yes' : 'no')}
              isSelected={input?.kind === 'boolean' && input.value === value}
              isCentered
              onPress={() => onChange({ kind: 'boolean', value })}
            />
          ))}
        </Grid>
      </View>
      <ClearAnswerButton {...props} />
    </View>
  );
}
