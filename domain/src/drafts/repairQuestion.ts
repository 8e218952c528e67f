import { clamp, compact, isUndefined, omitBy } from 'es-toolkit';
import { DEFAULT_RATING_MAX, LIMITS, MAX_TEXT_ANSWER_LENGTHS } from '../questions';
import { countCodePoints, isValidPattern, truncateCodePoints } from '../text';
import { fitOptionalText, fitText } from './fitText';
import type { GeneratedQuestion } from './generatedForm';

const REGEX_LITERAL = /^\/(.+)\/([gimsu]*)$/;
/** Omits the period and parentheses, which also occur in examples and input masks. */
const REGEX_METACHARACTER = /[\\[|*+?{^]/;
const CONTROL_CHARACTER = /\p{Cc}/u;

type QuestionFields = Partial<GeneratedQuestion>;

/** Returns `question` within the publish limits, with only the fields that its type uses. */
export function repairQuestion(question: GeneratedQuestion): GeneratedQuestion {
  const typeFields = repairTypeFields(question);
  const overflowHelp = typeFields.body === undefined ? findOverlongLabel(question) : undefined;
  const optionalFields: QuestionFields = {
    help: fitOptionalText(question.help ?? overflowHelp, LIMITS.helpLength),
    sectionTitle: fitOptionalText(question.sectionTitle, LIMITS.sectionTitleLength),
    ...typeFields,
  };
  return {
    type: question.type,
    label: fitText(question.label, LIMITS.labelLength),
    required: question.required,
    ...omitBy(optionalFields, isUndefined),
  };
}

function findOverlongLabel({ label }: GeneratedQuestion): string | undefined {
  return countCodePoints(label) > LIMITS.labelLength ? label : undefined;
}

function repairTypeFields(question: GeneratedQuestion): QuestionFields {
  switch (question.type) {
    case 'short_text':
    case 'long_text':
      return {
        ...repairLengthLimits(question, MAX_TEXT_ANSWER_LENGTHS[question.type]),
        pattern: repairPattern(question.pattern ?? ''),
      };
    case 'number':
      return repairNumberLimits(question);
    case 'single_choice':
    case 'multi_choice':
      return repairOptions(question.options ?? []);
    case 'rating':
      return { ratingMax: repairRatingMax(question), ...repairScaleLabels(question) };
    case 'nps':
      return repairScaleLabels(question);
    case 'consent':
      return { body: fitBody(question.body) || fitBody(question.help) || fitBody(question.label) };
    case 'statement':
      return { required: false, body: fitBody(question.body ?? findOverlongLabel(question)) };
    default:
      return {};
  }
}

function fitBody(body = ''): string {
  return truncateCodePoints(body.trim(), LIMITS.bodyLength);
}

/** Contradictory limits are both dropped, because either one may be the wrong one. */
function repairNumberLimits({ min, max }: GeneratedQuestion): QuestionFields {
  return (min ?? -Infinity) > (max ?? Infinity) ? {} : { min, max };
}

function repairLengthLimits(question: GeneratedQuestion, typeLimit: number): QuestionFields {
  const minLength = Math.round(question.minLength ?? 0);
  const maxLength = Math.round(question.maxLength ?? 0);
  if (maxLength > 0 && minLength > maxLength) {
    return {};
  }
  return {
    minLength: minLength > 0 && minLength <= typeLimit ? minLength : undefined,
    maxLength: maxLength > 0 ? Math.min(maxLength, typeLimit) : undefined,
  };
}

/** A format name or a mask, such as `email` or `(XXX) XXX`, compiles but rejects every answer. */
function repairPattern(rawPattern: string): string | undefined {
  const [, source = rawPattern.trim(), flags = ''] = REGEX_LITERAL.exec(rawPattern.trim()) ?? [];
  const pattern = flags.includes('i') ? `(?i)${source}` : source;
  const isUsable =
    pattern.length <= LIMITS.patternLength &&
    REGEX_METACHARACTER.test(source) &&
    !CONTROL_CHARACTER.test(pattern) &&
    isValidPattern(pattern);
  return isUsable ? pattern : undefined;
}

function repairOptions(rawOptions: string[]): QuestionFields {
  const options = compact(rawOptions.map((option) => fitText(option, LIMITS.optionLabelLength)));
  return options.length === 0
    ? { type: 'short_text' }
    : { options: options.slice(0, LIMITS.optionCount) };
}

function repairRatingMax({ ratingMax, max }: GeneratedQuestion): number {
  const scale = Math.round(ratingMax ?? max ?? DEFAULT_RATING_MAX);
  return clamp(scale, LIMITS.minRatingScale, LIMITS.maxRatingScale);
}

function repairScaleLabels({ minLabel, maxLabel }: GeneratedQuestion): QuestionFields {
  return {
    minLabel: fitOptionalText(minLabel, LIMITS.scaleLabelLength),
    maxLabel: fitOptionalText(maxLabel, LIMITS.scaleLabelLength),
  };
}
