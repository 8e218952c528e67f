import {
  MAX_FAILED_PIN_ATTEMPTS,
  RECOVERY_CODE_LENGTH,
  type KioskSettings,
} from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Brand,
  createRendererStyles,
  Keypad,
  KioskButton,
  KioskIcon,
  KioskText,
  useRenderer,
} from '../../../formRenderer';
import { ScrollArea, spacing, useAnnouncement } from '../../../ui';
import { PinEntryStatus } from './PinEntryStatus';
import { usePinEntry, type PinEntry, type PinEntryOptions } from './usePinEntry';

const KEYPAD_WIDTH = 344;
/** A shorter portrait window shows only the title, so that the buttons below the keypad fit. */
const MIN_HEIGHT_FOR_MESSAGE = 700;

const TEXTS = {
  pin: {
    caption: 'Staff only',
    title: 'Enter the exit PIN.',
    message: 'Not a member of staff? Go back to the form.',
  },
  recovery_code: {
    caption: 'Staff only',
    title: 'Enter the recovery code.',
    message: `You got these ${RECOVERY_CODE_LENGTH} digits when you set the PIN. They work once, and remove the PIN.`,
  },
  locked: {
    caption: `${MAX_FAILED_PIN_ATTEMPTS} wrong PINs`,
    title: 'The keypad is locked for a minute.',
    message: 'Only staff can leave the kiosk.\nThe form still works in the meantime.',
  },
};

interface PinPromptProps extends PinEntryOptions {
  settings: KioskSettings;
  formTitle: string;
}

export function PinPrompt({ settings, formTitle, ...entryOptions }: PinPromptProps): ReactNode {
  const { isTablet, isLandscape } = useRenderer();
  const styles = useStyles();
  const entry = usePinEntry(entryOptions);
  const isPinSelected = entry.secretKind === 'pin';
  const actions = (
    <View style={styles.actions}>
      <KioskButton
        label="Back to the form"
        variant={entry.isLocked ? 'filled' : 'outlined'}
        leadingIcon="arrow-left"
        onPress={entryOptions.onClose}
      />
      <KioskButton
        label={isPinSelected ? 'Forgot the PIN?' : 'Use the PIN'}
        variant="text"
        onPress={() => entry.selectSecretKind(isPinSelected ? 'recovery_code' : 'pin')}
      />
    </View>
  );

  return (
    <ScrollArea
      role="dialog"
      aria-modal
      aria-label="Staff exit"
      alwaysBounceVertical={false}
      onAccessibilityEscape={entryOptions.onClose}
      contentContainerStyle={styles.panes}
    >
      <View style={styles.textPane}>
        {isTablet && formTitle !== '' && <Brand settings={settings} title={formTitle} />}
        <PromptHeading entry={entry} />
        {isLandscape && actions}
      </View>
      <View style={styles.keypadPane}>
        <View style={styles.keypadColumn}>
          <PinEntryStatus entry={entry} />
          <Keypad
            confirmLabel="Unlock"
            isLocked={entry.isLocked}
            onDigit={entry.appendDigit}
            onDelete={entry.deleteDigit}
            onConfirm={entry.confirmDigits}
          />
          {!isLandscape && actions}
        </View>
      </View>
    </ScrollArea>
  );
}

function PromptHeading({ entry }: { entry: PinEntry }): ReactNode {
  const styles = useStyles();
  const { caption, title, message } = TEXTS[entry.isLocked ? 'locked' : entry.secretKind];
  const captionColor = entry.isLocked ? 'error' : 'accent';
  const { viewport, isLandscape } = useRenderer();
  useAnnouncement(title);
  if (!isLandscape && viewport.height < MIN_HEIGHT_FOR_MESSAGE) {
    return (
      <View style={styles.heading}>
        <KioskText variant="answer" face="serif" headingLevel={1}>
          {title}
        </KioskText>
      </View>
    );
  }
  return (
    <View style={styles.heading}>
      <View style={styles.caption}>
        <KioskIcon name="lock" color={captionColor} size={20} />
        <KioskText variant="caption" color={captionColor}>
          {caption}
        </KioskText>
      </View>
      <KioskText variant="question" headingLevel={1}>
        {title}
      </KioskText>
      <KioskText variant="help" color="textMuted">
        {message}
      </KioskText>
    </View>
  );
}

const useStyles = createRendererStyles(({ theme, layout, insets, isTablet, isLandscape }) => {
  const verticalPadding = isTablet ? spacing.xl : spacing.md;
  return {
    panes: { flexGrow: 1, flexDirection: isLandscape ? 'row' : 'column' },
    textPane: {
      flexGrow: 4,
      flexBasis: isLandscape ? 0 : 'auto',
      gap: spacing.md,
      paddingTop: insets.top + verticalPadding,
      paddingRight: spacing.xl,
      paddingBottom: verticalPadding + (isLandscape ? insets.bottom : 0),
      paddingLeft: insets.left + layout.gutter,
      backgroundColor: theme.surface,
    },
    heading: { flexGrow: 1, justifyContent: 'center', gap: isTablet ? spacing.sm : spacing.xxs },
    caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    keypadPane: {
      flexGrow: isLandscape ? 3 : 0,
      flexBasis: isLandscape ? 0 : 'auto',
      alignItems: 'center',
      justifyContent: 'center',
      paddingTop: spacing.xs,
      paddingRight: insets.right + spacing.xl,
      paddingBottom: insets.bottom + (isTablet ? spacing.xl : spacing.xs),
      paddingLeft: spacing.xl,
    },
    keypadColumn: { width: '100%', maxWidth: KEYPAD_WIDTH },
    actions: isLandscape
      ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xl }
      : { marginTop: verticalPadding },
  };
});
