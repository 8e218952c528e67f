import { evaluateQuestions, getDisplayTitle } from '@form-kiosk/domain';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSnapshot } from 'valtio';
import { LeaveGuard } from '../../navigation/LeaveGuard';
import { useAppNavigation } from '../../navigation/routes';
import {
  ActionBar,
  AppBar,
  Button,
  formatCount,
  IconButton,
  MenuButton,
  Notice,
  ProgressBar,
  spacing,
  useSnackbar,
  type MenuItem,
} from '../../ui';
import { DiscardEntryDialog } from './DiscardEntryDialog';
import { listSections, measureProgress } from './entryProgress';
import { QuestionList } from './QuestionList';
import type { EntryRecord } from './StaffEntry';
import { MAX_COLUMN_WIDTH, StaffRendererProvider } from './StaffRendererProvider';
import { UnfinishedEntriesNotice } from './UnfinishedEntriesNotice';
import { useQuestionScroll } from './useQuestionScroll';
import { useStaffEntry } from './useStaffEntry';

export function EntryForm({ record }: { record: EntryRecord }): ReactNode {
  const { id: responseId, formId } = record.pendingResponse;
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const entry = useStaffEntry(record);
  const scroll = useQuestionScroll();
  const { definition, inputs, locale, pendingInputCount } = useSnapshot(entry.session.state, {
    sync: true,
  });
  const { savedInputs, hasSaveFailed } = useSnapshot(entry.state, { sync: true });
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const submission = useMutation({ mutationFn: () => entry.submit() });

  const evaluatedQuestions = evaluateQuestions(definition.questions, inputs, locale);
  const progress = measureProgress(evaluatedQuestions);
  const sections = listSections(evaluatedQuestions);
  const isBlank = Object.keys(inputs).length === 0;
  const isSaved = !isBlank && savedInputs === inputs;
  const sectionItems = sections.map((section): MenuItem => ({
    label: compact([section.title, section.progress.text]).join(' · '),
    icon: section.progress.fraction === 1 ? 'check-circle' : 'circle-outline',
    onPress: () => scroll.scrollToQuestion(section.firstQuestionId),
  }));

  function closeSubmittedEntry(): void {
    navigation.goBack();
    showSnackbar('Response saved', {
      label: 'View',
      onPress: () => navigation.navigate('ResponseDetail', { responseId }),
    });
  }

  function submitEntry(): void {
    Keyboard.dismiss();
    const invalidQuestions = entry.session.validateAll();
    const [firstInvalid] = invalidQuestions;
    if (firstInvalid === undefined) {
      submission.mutate(undefined, { onSuccess: closeSubmittedEntry });
      return;
    }
    scroll.scrollToQuestion(firstInvalid.id);
    AccessibilityInfo.announceForAccessibility(
      `Check ${formatCount(invalidQuestions.length, 'question')}, starting with: ${firstInvalid.label}`,
    );
  }

  return (
    <>
      <AppBar
        title={getDisplayTitle(definition)}
        subtitle={`${progress.text} answered${isSaved ? ' · Saved' : ''}`}
        onBack={navigation.goBack}
        actions={
          <>
            {!isBlank && (
              <IconButton
                icon="trash-can-outline"
                label="Discard"
                onPress={() => setIsDiscardVisible(true)}
              />
            )}
            {sections.length > 1 && (
              <MenuButton icon="format-list-checks" label="Sections" items={sectionItems} />
            )}
          </>
        }
      />
      <ProgressBar label="Progress" fraction={progress.fraction} />
      <StaffRendererProvider entry={entry}>
        <QuestionList session={entry.session} sections={sections} scroll={scroll}>
          {isBlank && <UnfinishedEntriesNotice formId={formId} />}
        </QuestionList>
      </StaffRendererProvider>
      {(hasSaveFailed || submission.isError) && (
        <View style={styles.failureBar}>
          <Notice
            tone="error"
            title={
              submission.isError
                ? 'Couldn’t submit this entry'
                : 'Couldn’t save your latest changes'
            }
            message="Your answers are still here. Check that the device has free storage."
            actions={[
              {
                label: 'Try again',
                onPress: submission.isError ? submitEntry : () => void entry.saveChanges(),
              },
            ]}
            style={styles.failureNotice}
          />
        </View>
      )}
      {!isKeyboardOpen && (
        <ActionBar>
          <Button
            variant="filled"
            label="Submit"
            icon="check"
            isProminent
            shouldGrow
            isBusy={submission.isPending || pendingInputCount > 0}
            onPress={submitEntry}
          />
        </ActionBar>
      )}
      <DiscardEntryDialog
        isVisible={isDiscardVisible}
        onDiscard={() => entry.discard()}
        onDiscarded={navigation.goBack}
        onDismiss={() => setIsDiscardVisible(false)}
      />
      <LeaveGuard
        isActive={hasSaveFailed}
        title="Leave without your latest changes?"
        message="They couldn’t be saved, and will be lost if you leave now."
        confirmLabel="Leave"
      />
    </>
  );
}

const styles = StyleSheet.create({
  failureBar: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  failureNotice: { width: '100%', maxWidth: MAX_COLUMN_WIDTH },
});
