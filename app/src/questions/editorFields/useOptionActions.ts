import { insertItem, LIMITS, moveItem, replaceOption } from '@form-kiosk/domain';
import type { ChoiceOption } from '@form-kiosk/domain';
import { useMemo, useState } from 'react';
import { useServices } from '../../services/useServices';
import { useSnackbar } from '../../ui';

/** Reads and writes the current options. Its identity is stable, so that rows can be memoized. */
export interface OptionAccessor {
  getOptions(): ChoiceOption[];
  setOptions(options: ChoiceOption[]): void;
}

export interface OptionActions {
  /** The option that was focused or added last. */
  activeOptionId: string | undefined;
  activateOption(optionId: string): void;
  addOption(index: number): void;
  changeOption(option: ChoiceOption): void;
  moveOption(option: ChoiceOption, toIndex: number): void;
  deleteOption(option: ChoiceOption): void;
}

export function useOptionActions({ getOptions, setOptions }: OptionAccessor): OptionActions {
  const { generateId } = useServices();
  const showSnackbar = useSnackbar();
  const [activeOptionId, activateOption] = useState<string>();

  return useMemo(() => {
    const getIndex = (option: ChoiceOption): number =>
      getOptions().findIndex(({ id }) => id === option.id);

    return {
      activeOptionId,
      activateOption,
      addOption(index) {
        if (getOptions().length >= LIMITS.optionCount) {
          showSnackbar(`A question can have at most ${LIMITS.optionCount} options.`);
          return;
        }
        const option = { id: generateId(), label: '' };
        activateOption(option.id);
        setOptions(insertItem(getOptions(), index, option));
      },
      changeOption(option) {
        setOptions(replaceOption(getOptions(), option, generateId));
      },
      moveOption(option, toIndex) {
        setOptions(moveItem(getOptions(), getIndex(option), toIndex));
      },
      deleteOption(option) {
        const index = getIndex(option);
        setOptions(getOptions().filter(({ id }) => id !== option.id));
        if (option.label !== '') {
          showSnackbar('Option deleted', {
            label: 'Undo',
            onPress: () => setOptions(insertItem(getOptions(), index, option)),
          });
        }
      },
    };
  }, [activeOptionId, generateId, getOptions, setOptions, showSnackbar]);
}
