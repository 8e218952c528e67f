import { formatAnswer } from '@form-kiosk/domain';
import type { AnsweredQuestion, AnswerValue, ChoiceQuestion } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamilies, formatDate, Icon, spacing, Text } from '../../ui';
import { AttachmentImage } from './AttachmentImage';
import { RatingStars } from './RatingStars';

/** Shows a stored answer to the admin. */
export function AnswerView({ question, answer }: AnsweredQuestion): ReactNode {
  const { value, attachmentPath } = answer;
  const text = formatAnswer(question, value);
  switch (question.type) {
    case 'short_text':
    case 'long_text':
    case 'email':
    case 'phone':
    case 'number':
    case 'yes_no':
    case 'single_choice':
      return <AnswerText text={text} />;
    case 'date':
      return <AnswerText text={formatDate(text, 'd MMMM yyyy')} />;
    case 'multi_choice':
      return listSelectedLabels(question, value).map((label, index) => (
        <CheckedText key={index} text={label} />
      ));
    case 'rating':
      return (
        <View style={styles.rating}>
          <AnswerText text={`${text} of ${question.ratingMax}`} />
          <RatingStars rating={Number(value)} ratingMax={question.ratingMax} />
        </View>
      );
    case 'nps':
      return <AnswerText text={`${text} out of 10`} />;
    case 'signature':
    case 'photo':
      return (
        attachmentPath !== null && (
          <AttachmentImage kind={question.type} attachmentPath={attachmentPath} />
        )
      );
    case 'consent':
      return (
        <>
          <CheckedText text="Agreed" />
          {attachmentPath !== null && (
            <AttachmentImage kind="signature" attachmentPath={attachmentPath} />
          )}
        </>
      );
    case 'statement':
      return null;
  }
}

function listSelectedLabels(question: ChoiceQuestion, value: AnswerValue): string[] {
  if (typeof value !== 'object') {
    return [];
  }
  const { optionIds, otherText } = value;
  const labels = question.options
    .filter(({ id }) => optionIds.includes(id))
    .map(({ label }) => label);
  return otherText === undefined ? labels : [...labels, `Other: ${otherText}`];
}

function AnswerText({ text }: { text: string }): ReactNode {
  return (
    <Text selectable variant="bodyLarge" style={styles.text}>
      {text}
    </Text>
  );
}

function CheckedText({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.checkedText}>
      <Icon name="check" color="primary" style={styles.check} />
      <AnswerText text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontFamily: fontFamilies.medium },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  checkedText: { flexDirection: 'row', gap: spacing.xs },
  check: { marginTop: 2 },
});
