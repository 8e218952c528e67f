import {
  normalizeSearchText,
  OTHER_OPTION_ID,
  type ChoiceOption,
  type ChoiceQuestion,
} from '@form-kiosk/domain';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Grid } from '../../../formRenderer/controls/Grid';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { KioskTextInput } from '../../../formRenderer/controls/KioskTextInput';
import { createRendererStyles, useRenderer } from '../../../formRenderer/RendererContext';
import { ClearAnswerButton } from '../ClearAnswerButton';
import type { InputProps } from '../InputProps';
import { OptionButton } from './OptionButton';

const MAX_UNFILTERED_OPTION_COUNT = 12;
const MIN_TWO_COLUMN_OPTION_COUNT = 4;

export function ChoiceInput(props: InputProps<ChoiceQuestion>): ReactNode {
  const { question, input, error, onChange, onSubmitEditing } = props;
  const { metrics, layout, translate } = useRenderer();
  const styles = useStyles();
  const [filterText, setFilterText] = useState('');

  const { optionIds = [], otherText = '' } = input?.kind === 'choice' ? input : {};
  const isSingle = question.type === 'single_choice';
  const hasFilter = question.options.length > MAX_UNFILTERED_OPTION_COUNT;
  const matchingOptions = filterOptions(question.options, filterText);
  const otherOptions = question.allowOther
    ? [{ id: OTHER_OPTION_ID, label: translate('other') }]
    : [];
  const optionCount = question.options.length + otherOptions.length;
  const columnCount = layout.isExpanded && optionCount >= MIN_TWO_COLUMN_OPTION_COUNT ? 2 : 1;

  function selectOption(optionId: string): void {
    const nextIds = isSingle ? [optionId] : xor(optionIds, [optionId]);
    onChange(nextIds.length === 0 ? undefined : { kind: 'choice', optionIds: nextIds, otherText });
  }

  return (
    <View style={hasFilter && styles.filterable}>
      <View style={styles.controls}>
        {hasFilter && (
          <KioskTextInput
            label={translate('filterOptions')}
            placeholder={translate('filterOptions')}
            icon="magnify"
            returnKeyType="search"
            value={filterText}
            onChangeText={setFilterText}
          />
        )}
        {hasFilter && matchingOptions.length === 0 && (
          <KioskText variant="help" color="textMuted">
            {translate('noMatchingOptions')}
          </KioskText>
        )}
        <View role={isSingle ? 'radiogroup' : 'group'} aria-label={question.label}>
          <Grid columnCount={columnCount} gap={metrics.gap}>
            {[...matchingOptions, ...otherOptions].map(({ id, label }) => (
              <OptionButton
                key={id}
                role={isSingle ? 'radio' : 'checkbox'}
                label={label}
                isSelected={optionIds.includes(id)}
                onPress={() => selectOption(id)}
              />
            ))}
          </Grid>
        </View>
        {optionIds.includes(OTHER_OPTION_ID) && (
          <KioskTextInput
            label={translate('otherText')}
            placeholder={translate('otherText')}
            autoFocus={otherText === ''}
            hasError={error !== undefined}
            value={otherText}
            onChangeText={(text) => onChange({ kind: 'choice', optionIds, otherText: text })}
            onSubmitEditing={onSubmitEditing}
          />
        )}
      </View>
      {isSingle && <ClearAnswerButton {...props} />}
    </View>
  );
}

function filterOptions(options: ChoiceOption[], filterText: string): ChoiceOption[] {
  const query = normalizeSearchText(filterText);
  return query === ''
    ? options
    : options.filter(({ label }) => normalizeSearchText(label).includes(query));
}

const useStyles = createRendererStyles(({ metrics, viewport, isStaffMode }) => ({
  controls: { gap: metrics.gap },
  // On a centred page, a shrinking list would move the filter field during typing.
  filterable: { minHeight: isStaffMode ? 0 : viewport.height * 0.7 },
}));
