import { isAnswerable, type Question } from '@form-kiosk/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../ui';
import { KioskText } from '../controls/KioskText';
import { formatExampleDate } from '../i18n/dateFormats';
import { createRendererStyles, useRenderer, type Renderer } from '../RendererContext';
import { PageHeading } from './PageHeading';

interface QuestionTitleProps {
  question: Question;
  isSectionVisible: boolean;
}

/** The section, the label and the help text of a question page. */
export function QuestionTitle({ question, isSectionVisible }: QuestionTitleProps): ReactNode {
  const renderer = useRenderer();
  const styles = useStyles();
  const sectionTitle = question.sectionTitle?.trim() ?? '';
  const help = question.help?.trim() ?? '';
  const isOptional = isAnswerable(question) && !question.required;
  const instruction = compact([
    isOptional && renderer.translate('optional'),
    (help === '' || question.type === 'multi_choice') && findHint(question, renderer),
  ]).join(' ');

  return (
    <View style={styles.title}>
      {isSectionVisible && sectionTitle !== '' && (
        <KioskText variant="caption" color="accent">
          {sectionTitle}
        </KioskText>
      )}
      <PageHeading variant="question" text={question.label} />
      {compact([help, instruction]).map((text, index) => (
        <KioskText key={index} variant="help" color="textMuted">
          {text}
        </KioskText>
      ))}
    </View>
  );
}

function findHint(question: Question, { translate, locale }: Renderer): string | undefined {
  switch (question.type) {
    case 'yes_no':
    case 'single_choice':
      return translate('singleChoiceHint');
    case 'multi_choice':
      return translate('multiChoiceHint');
    case 'rating':
      return translate('ratingHint');
    case 'nps':
      return translate('npsHint');
    case 'date':
      return translate('dateHint', { example: formatExampleDate(locale) });
    default:
      return undefined;
  }
}

const useStyles = createRendererStyles(({ isTablet }) => ({
  title: { gap: isTablet ? spacing.xs : 6 },
}));
