import { groupBy, sumBy, uniqBy } from 'es-toolkit';
import type { FormVersion } from '../forms';
import { isAnswerable, listCategories, type Category, type Question } from '../questions';
import { ANSWERED_METRIC } from '../responses';
import type { QuestionCount } from './counts';

export interface CategoryCount extends Category {
  count: number;
}

/** The answers to one question, over the versions in which it has the same type and scale. */
export interface QuestionStatistics {
  key: string;
  /** As worded in the latest of `versionIds`. */
  question: Question;
  versionIds: string[];
  answerCount: number;
  /** Empty for types whose answers are not counted by value. */
  categories: CategoryCount[];
}

interface QuestionOccurrence {
  versionId: string;
  question: Question;
}

/**
 * `versions` is ordered oldest first. The result has the latest version's order, followed by
 * removed questions and earlier types or scales, if they have answers.
 */
export function listQuestionStatistics(
  versions: FormVersion[],
  counts: QuestionCount[],
): QuestionStatistics[] {
  const occurrences = [...versions]
    .reverse()
    .flatMap(({ id, definition }) =>
      definition.questions.filter(isAnswerable).map((question) => ({ versionId: id, question })),
    );
  const occurrencesByKey = groupBy(occurrences, getStatisticsKey);
  const countsByOccurrence = groupBy(counts, (row) => `${row.versionId}:${row.questionId}`);

  return uniqBy(occurrences, getStatisticsKey).flatMap((latest) => {
    const key = getStatisticsKey(latest);
    const group = occurrencesByKey[key] ?? [];
    const groupCounts = group.flatMap(
      ({ versionId, question }) => countsByOccurrence[`${versionId}:${question.id}`] ?? [],
    );
    const statistics = {
      key,
      question: latest.question,
      versionIds: group.map(({ versionId }) => versionId),
      answerCount: sumMetric(groupCounts, ANSWERED_METRIC),
      categories: countCategories(group, groupCounts),
    };
    const isCurrent = latest.versionId === versions.at(-1)?.id;
    return isCurrent || statistics.answerCount > 0 ? [statistics] : [];
  });
}

function getStatisticsKey({ question }: QuestionOccurrence): string {
  const scale = question.type === 'rating' ? question.ratingMax : '';
  return `${question.id}:${question.type}:${scale}`;
}

/** `occurrences` is ordered latest first. A removed option is kept only if it was selected. */
function countCategories(
  occurrences: QuestionOccurrence[],
  counts: QuestionCount[],
): CategoryCount[] {
  const categoryLists = occurrences.map(({ question }) => listCategories(question));
  const currentCategoryCount = categoryLists[0]?.length ?? 0;
  return uniqBy(categoryLists.flat(), ({ key }) => key)
    .map((category) => ({ ...category, count: sumMetric(counts, category.key) }))
    .filter(({ count }, index) => index < currentCategoryCount || count > 0);
}

function sumMetric(counts: QuestionCount[], metric: string): number {
  return sumBy(counts, (row) => (row.metric === metric ? row.count : 0));
}
