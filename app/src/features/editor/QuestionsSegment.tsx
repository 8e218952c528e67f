import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormSegmentLayout } from '../../navigation/FormSegmentLayout';
import { Notice, spacing, useLayout } from '../../ui';
import { DetailsSheet } from './details/DetailsSheet';
import { EditorAppBarActions } from './EditorAppBarActions';
import { EditorToolbar } from './EditorToolbar';
import { QuestionInspector } from './inspector/QuestionInspector';
import { LanguagesSheet } from './languages/LanguagesSheet';
import { TranslationEditor } from './languages/TranslationEditor';
import { QuestionLimitDialog } from './outline/QuestionLimitDialog';
import { QuestionList } from './outline/QuestionList';
import { QuestionTypeSheet } from './outline/QuestionTypeSheet';
import { ChangesBanner } from './publishing/ChangesBanner';
import { ProblemsSheet } from './publishing/ProblemsSheet';
import { usePublishDraft } from './publishing/usePublishDraft';
import { useSaveDraft, type DraftWrite } from './saving/useSaveDraft';
import { EditSectionDialog } from './sections/EditSectionDialog';
import { NewSectionDialog } from './sections/NewSectionDialog';

export function QuestionsSegment(): ReactNode {
  const save = useSaveDraft();
  const publish = usePublishDraft({ onPublished: save.clearError });
  return (
    <FormSegmentLayout actions={<EditorAppBarActions save={save} publish={publish} />}>
      <View style={styles.panes}>
        <View style={styles.outlinePane}>
          <ChangesBanner />
          <WriteErrorNotice write={publish.error === undefined ? save : publish} />
          <QuestionList />
          <EditorToolbar publish={publish} />
        </View>
        <QuestionInspector />
      </View>
      <DetailsSheet />
      <QuestionTypeSheet />
      <QuestionLimitDialog />
      <NewSectionDialog />
      <EditSectionDialog />
      <LanguagesSheet />
      <TranslationEditor />
      <ProblemsSheet />
    </FormSegmentLayout>
  );
}

function WriteErrorNotice({ write }: { write: DraftWrite }): ReactNode {
  const { gutter } = useLayout();
  if (write.error === undefined) {
    return null;
  }
  return (
    <Notice
      tone="error"
      {...write.error}
      actions={[{ label: 'Try again', onPress: write.run }]}
      onDismiss={write.clearError}
      style={{ marginHorizontal: gutter, marginVertical: spacing.xs }}
    />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  outlinePane: { flex: 1 },
});
