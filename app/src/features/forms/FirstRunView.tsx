import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useOpenNewForm } from '../../navigation/useOpenNewForm';
import { Button, Icon, ScreenContent, spacing, Text, useLayout } from '../../ui';
import { KioskIllustration } from './KioskIllustration';

export function FirstRunView({ notices }: { notices: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const openNewForm = useOpenNewForm();
  const { isCompact, isShort, isSmallPhone } = useLayout();
  const compactTitleVariant = isSmallPhone ? 'headlineMedium' : 'headlineLarge';
  return (
    <ScreenContent>
      {notices}
      <View style={[styles.body, isSmallPhone && styles.denseBody]}>
        {!isShort && <KioskIllustration />}
        <View style={styles.texts}>
          <Text
            variant={isCompact ? compactTitleVariant : 'displayLarge'}
            headingLevel={2}
            style={styles.centered}
          >
            What would you like to ask?
          </Text>
          <Text
            variant="bodyLarge"
            color="onSurfaceVariant"
            style={[styles.centered, isCompact ? styles.compactMessage : styles.message]}
          >
            Describe your first form in a sentence and get a draft to edit, or build it one question
            at a time.
          </Text>
        </View>
        <View style={[styles.buttons, !isCompact && styles.buttonRow]}>
          <Button
            label="Describe a form"
            icon="auto-fix"
            variant="filled"
            isProminent
            style={styles.button}
            onPress={() => navigation.navigate('AiDraft')}
          />
          <Button
            label="Start blank"
            icon="plus"
            isProminent
            style={styles.button}
            onPress={openNewForm}
          />
        </View>
      </View>
      <PrivacyNote />
    </ScreenContent>
  );
}

function PrivacyNote(): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View style={styles.privacy}>
      {!isCompact && <Icon name="shield-check-outline" size={16} />}
      <Text color="onSurfaceVariant" style={styles.privacyText}>
        Forms and responses stay on this device.{isCompact ? '\n' : ' '}No ads, no tracking.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  denseBody: { gap: spacing.sm },
  texts: { maxWidth: '100%', alignItems: 'center', gap: spacing.sm },
  centered: { textAlign: 'center' },
  message: { maxWidth: 470 },
  compactMessage: { maxWidth: 300 },
  buttons: { alignSelf: 'stretch', justifyContent: 'center', gap: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  button: { minWidth: 200 },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  privacyText: { flexShrink: 1, textAlign: 'center' },
});
