import { useContext, useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { fontFamilies, spacing, type IconName } from '../../ui';
import { FormHostContext } from '../FormHostContext';
import { createRendererStyles, useRenderer } from '../RendererContext';
import { KioskIcon } from './KioskIcon';
import { KioskTouchable } from './KioskTouchable';
import { useFieldBoxStyles } from './useFieldBoxStyles';
import { useMaxFontScale } from './useMaxFontScale';

type NativeProps = ComponentProps<typeof TextInput>;

/** Keeps one respondent's text from reaching the next through suggestions, autofill or paste. */
const PRIVACY_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  contextMenuHidden: true,
  disableKeyboardShortcuts: true,
  importantForAutofill: 'no',
  spellCheck: false,
} satisfies NativeProps;

interface KioskTextInputProps extends Omit<NativeProps, keyof typeof PRIVACY_PROPS | 'style'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  hasError?: boolean;
  icon?: IconName;
}

/** The only text input that respondents see. */
export function KioskTextInput(props: KioskTextInputProps): ReactNode {
  const { label, onChangeText, hasError = false, icon, ...inputProps } = props;
  const { theme, locale, translate } = useRenderer();
  const { onActivity } = useContext(FormHostContext);
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    onActivity();
    onChangeText(text);
  }

  return (
    <View
      style={[
        boxStyles.box,
        styles.row,
        isFocused && boxStyles.focused,
        hasError && boxStyles.invalid,
      ]}
    >
      {icon !== undefined && (
        <View style={styles.icon}>
          <KioskIcon name={icon} color="textMuted" />
        </View>
      )}
      <TextInput
        {...inputProps}
        {...PRIVACY_PROPS}
        aria-label={label}
        accessibilityLanguage={locale}
        cursorColor={theme.accent}
        placeholderTextColor={theme.textMuted}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={useMaxFontScale()}
        disableFullscreenUI
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.placeholder !== undefined && styles.secondary,
          props.multiline && styles.multiline,
        ]}
      />
      {props.value !== '' && !props.multiline && (
        <KioskTouchable
          label={translate('clearText')}
          onPress={() => changeText('')}
          style={styles.clearButton}
        >
          <KioskIcon name="close-circle" color="textMuted" />
        </KioskTouchable>
      )}
    </View>
  );
}

const useStyles = createRendererStyles(({ theme, metrics, layout, direction, isTablet }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginStart: metrics.padding, marginEnd: -metrics.padding / 2 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: metrics.padding,
    paddingVertical: spacing.xs,
    // A line height would shift single-line text off centre on iOS.
    fontFamily: fontFamilies.medium,
    fontSize: metrics.typeScale.input[0],
    color: theme.text,
    // Unlike `Text`, a text input does not mirror its alignment with the layout direction.
    textAlign: direction === 'rtl' ? 'right' : 'left',
  },
  secondary: { fontSize: metrics.typeScale.answer[0] },
  multiline: {
    minHeight: metrics.fieldHeight * (layout.isShort ? 1.5 : 2),
    maxHeight: layout.isShort ? metrics.fieldHeight * 1.5 : 180,
    paddingVertical: metrics.padding * 0.8,
    fontSize: metrics.typeScale.answer[0],
  },
  clearButton: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginStart: -metrics.padding,
    marginEnd: isTablet ? spacing.md : 0,
  },
}));
