import {
  isAnswerable,
  type AnswerError,
  type AnswerInput,
  type Question,
} from '@form-kiosk/domain';
import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  ErrorMessage,
  formatAnswerError,
  KioskText,
  useRenderer,
  type AnswerSession,
} from '../../formRenderer';
import { QuestionInput } from '../../questions/inputs/QuestionInput';
import { Card, createThemedStyles, spacing } from '../../ui';

interface QuestionCardProps {
  session: AnswerSession;
  question: Question;
  input: AnswerInput | undefined;
  error: AnswerError | undefined;
}

/** Memoized, so that a change renders only its own question. */
export const QuestionCard = memo(function QuestionCard(props: QuestionCardProps): ReactNode {
  const { session, question, input, error } = props;
  const renderer = useRenderer();
  const styles = useStyles();
  const isOptional = isAnswerable(question) && !question.required;
  const help = compact([isOptional && renderer.translate('optional'), question.help?.trim()]).join(
    ' ',
  );
  return (
    <Card
      role="group"
      aria-label={question.label}
      style={[styles.card, error && styles.invalidCard]}
    >
      <View style={styles.title}>
        <KioskText variant="input" face="semiBold">
          {question.label}
        </KioskText>
        {help !== '' && (
          <KioskText variant="help" color="textMuted">
            {help}
          </KioskText>
        )}
      </View>
      <QuestionInput
        question={question}
        input={input}
        error={error}
        onChange={(nextInput) => session.setInput(question.id, nextInput)}
      />
      <ErrorMessage
        message={error && formatAnswerError(error, question, renderer)}
        isAnnounced={false}
      />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  invalidCard: { boxShadow: `0 0 0 1px ${colors.error}` },
  title: { gap: 2 },
}));
