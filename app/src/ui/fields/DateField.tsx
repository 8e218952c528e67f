import type { LocalDate } from '@form-kiosk/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { formatDate } from '../formatting/formatTime';
import { useLayout } from '../layout/useLayout';
import { Sheet } from '../overlays/Sheet';
import { spacing } from '../theme/tokens';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './useFieldStyles';

const CALENDAR_LOCALE = 'en-GB';
registerTranslation(CALENDAR_LOCALE, enGB);

interface DateFieldProps extends FieldProps {
  value: LocalDate | undefined;
  onChange(value: LocalDate | undefined): void;
  placeholder?: string;
}

/** Its accessible name is `<label>: <date>`. */
export function DateField(props: DateFieldProps): ReactNode {
  const { value, onChange, placeholder = 'Any date', ...fieldProps } = props;
  const fieldStyles = useFieldStyles();
  const { isSmallPhone } = useLayout();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const valueLabel = value === undefined ? placeholder : formatDate(value);

  function selectDate(date: Date | undefined): void {
    setIsCalendarVisible(false);
    onChange(date && format(date, 'yyyy-MM-dd'));
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${props.label}: ${valueLabel}`}
        onPress={() => setIsCalendarVisible(true)}
        style={[
          fieldStyles.box,
          fieldStyles.paddedBox,
          props.error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        {!isSmallPhone && <Icon name="calendar-blank-outline" />}
        <Text
          variant="input"
          color={value === undefined ? 'onSurfaceVariant' : 'onSurface'}
          style={fieldStyles.value}
        >
          {valueLabel}
        </Text>
      </Touchable>
      <Sheet
        title={props.label}
        isVisible={isCalendarVisible}
        onDismiss={() => setIsCalendarVisible(false)}
        footer={
          value && <Button label="Clear date" shouldGrow onPress={() => selectDate(undefined)} />
        }
      >
        <View style={styles.calendar}>
          <Calendar
            mode="single"
            locale={CALENDAR_LOCALE}
            startWeekOnMonday
            date={value === undefined ? undefined : parseISO(value)}
            onChange={({ date }) => selectDate(date)}
          />
        </View>
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ calendar: { height: 420, marginHorizontal: -spacing.sm } });
