import { DEFAULT_FORM_TITLE, type GeneratedForm } from '@form-kiosk/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, formatCount, spacing, Text, useAnnouncement, useLayout } from '../../../ui';
import { DraftPanel } from '../layout/DraftPanel';
import { DraftQuestionRow } from './DraftQuestionRow';

interface DraftPreviewProps {
  form: GeneratedForm;
  controls?: ReactNode;
}

export function DraftPreview({ form, controls }: DraftPreviewProps): ReactNode {
  const { isCompact } = useLayout();
  const title = form.title ?? DEFAULT_FORM_TITLE;
  const questionCount = formatCount(form.questions.length, 'question');
  useAnnouncement(`Draft ready: ${title}, ${questionCount}`);
  return (
    <DraftPanel>
      <View style={[styles.header, !isCompact && styles.row]}>
        <View style={!isCompact && styles.titles}>
          <Text variant="headlineMedium" headingLevel={2}>
            {title}
          </Text>
          <Text color="onSurfaceVariant">{`${questionCount} · you can change everything in the editor`}</Text>
        </View>
        <View style={styles.row}>
          <Badge label="Draft, not saved" tone="warning" />
          {controls}
        </View>
      </View>
      <QuestionList questions={form.questions} />
    </DraftPanel>
  );
}

/** Memoized because each keystroke in the input renders the screen, and a draft has up to 200 rows. */
const QuestionList = memo(function QuestionList({ questions }: Pick<GeneratedForm, 'questions'>) {
  return (
    <View role="list" aria-label="Draft questions">
      {questions.map((question, index) => (
        <DraftQuestionRow
          key={index}
          question={question}
          number={index + 1}
          startsSection={question.sectionTitle !== questions[index - 1]?.sectionTitle}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { flex: 1 },
});
