import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { DirectionView } from '../../../formRenderer/controls/DirectionView';
import { Keypad } from '../../../formRenderer/controls/Keypad';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { KioskTouchable } from '../../../formRenderer/controls/KioskTouchable';
import { useFieldBoxStyles } from '../../../formRenderer/controls/useFieldBoxStyles';
import { listDateParts } from '../../../formRenderer/i18n/dateFormats';
import {
  createRendererStyles,
  useRenderer,
  type Renderer,
} from '../../../formRenderer/RendererContext';
import { spacing } from '../../../ui';
import type { InputProps } from '../InputProps';
import { appendDigit, deleteDigit, getFirstIncompleteIndex, type DateEntry } from './dateEntry';

const NO_DIGITS = { day: '', month: '', year: '' };
const MIN_HEIGHT_FOR_FOUR_KEY_ROWS = 650;

/** Three fields and a keypad. In staff mode the keypad shows only while a field is active. */
export function DateInput({ question, input, error, onChange }: InputProps): ReactNode {
  const renderer = useRenderer();
  const { locale, isLandscape, isTablet, isStaffMode, translate } = renderer;
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const parts = useMemo(() => listDateParts(locale), [locale]);
  const digits = input?.kind === 'date' ? input : NO_DIGITS;
  const [activeIndex, setActiveIndex] = useState(
    isStaffMode ? parts.length : getFirstIncompleteIndex(digits, parts),
  );
  const entry = { digits, parts, activeIndex };
  const hasTwoPanes = isLandscape && isTablet;

  function updateEntry({ digits: { day, month, year }, activeIndex: nextIndex }: DateEntry): void {
    setActiveIndex(nextIndex);
    onChange(day + month + year === '' ? undefined : { kind: 'date', day, month, year });
  }

  function activateField(index: number): void {
    Keyboard.dismiss();
    setActiveIndex(index);
  }

  return (
    <View
      role="group"
      aria-label={question.label}
      style={hasTwoPanes ? styles.panes : styles.stack}
    >
      <View style={[styles.fields, hasTwoPanes && styles.fieldsPane]}>
        {parts.map((part, index) => (
          <View key={part} style={[styles.field, part === 'year' && styles.yearField]}>
            <KioskText aria-hidden variant="caption" color="textMuted">
              {translate(part)}
            </KioskText>
            <KioskTouchable
              label={`${translate(part)} ${digits[part]}`.trim()}
              onPress={() => activateField(index)}
              style={[
                boxStyles.box,
                index === activeIndex && boxStyles.focused,
                error && boxStyles.invalid,
              ]}
            >
              <DirectionView direction="ltr" style={styles.value}>
                <KioskText variant="input">{digits[part]}</KioskText>
                {index === activeIndex && <View style={styles.caret} />}
              </DirectionView>
            </KioskTouchable>
          </View>
        ))}
      </View>
      {(!isStaffMode || activeIndex < parts.length) && (
        <View style={hasTwoPanes && styles.keypadPane}>
          <Keypad
            columnCount={getKeypadColumnCount(renderer)}
            onDigit={(digit) => updateEntry(appendDigit(entry, digit))}
            onDelete={() => updateEntry(deleteDigit(entry))}
          />
        </View>
      )}
    </View>
  );
}

function getKeypadColumnCount({ viewport, layout, isTablet }: Renderer): number {
  if (isTablet || viewport.height >= MIN_HEIGHT_FOR_FOUR_KEY_ROWS) {
    return 3;
  }
  return layout.isCompact ? 4 : 6;
}

const useStyles = createRendererStyles(({ theme, metrics, viewport }) => ({
  stack: { gap: viewport.height < MIN_HEIGHT_FOR_FOUR_KEY_ROWS ? metrics.gap : metrics.padding },
  panes: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.section,
  },
  fieldsPane: { flex: 4 },
  keypadPane: { flex: 3 },
  fields: { flexDirection: 'row', gap: metrics.gap },
  field: { flex: 1, gap: spacing.xxs },
  yearField: { flex: 1.4 },
  value: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  caret: {
    width: 2,
    height: metrics.typeScale.input[1],
    marginLeft: 2,
    backgroundColor: theme.accent,
  },
}));
