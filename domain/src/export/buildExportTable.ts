import { uniqBy } from 'es-toolkit';
import { getVersionName, type FormVersion } from '../forms';
import { formatAnswer, isAnswerable, type AnswerValue, type Question } from '../questions';
import type { FormResponse } from '../responses';
import { formatIsoDateTime } from '../time';

const LEADING_HEADERS = ['response_id', 'submitted_at', 'version', 'status'];

export interface ExportRecord extends Pick<
  FormResponse,
  'id' | 'versionId' | 'status' | 'submittedAt' | 'utcOffsetMinutes' | 'language' | 'deviceName'
> {
  /** Answer values by question id. */
  values: Record<string, AnswerValue | undefined>;
}

/** Text that a spreadsheet stores as a date. `text` is ISO 8601. */
export interface DateCell {
  kind: 'date' | 'date_time';
  text: string;
}

/** A missing answer is an empty string. */
export type ExportCell = string | number | DateCell;

export interface ExportTable {
  /** Unique within the table. */
  headers: string[];
  buildRow(record: ExportRecord): ExportCell[];
  getColumnIndex(questionId: string): number;
}

interface VersionLayout {
  versionCell: ExportCell;
  /** The version's own question for each question column, if it has one. */
  questions: (Question | undefined)[];
}

/**
 * `versions` are all of a form's versions, oldest first. `versionId` selects one of them.
 * No question's header equals an element of `reservedHeaders`.
 */
export function buildExportTable(
  versions: FormVersion[],
  versionId?: string,
  reservedHeaders: string[] = [],
): ExportTable {
  const selectedVersions = versions.filter(({ id }) => versionId === undefined || id === versionId);
  const columns = listColumnQuestions(selectedVersions);
  const labels = columns.map((question) => question.label.trim());
  const layouts = new Map(
    selectedVersions.map((version) => [version.id, buildVersionLayout(version, versions, columns)]),
  );

  return {
    headers: [
      ...LEADING_HEADERS,
      ...numberDuplicates(labels, [...LEADING_HEADERS, ...reservedHeaders]),
    ],
    buildRow(record) {
      const layout = layouts.get(record.versionId);
      if (layout === undefined) {
        throw new Error(`Version is not in the export: versionId=${record.versionId}`);
      }
      return buildCells(record, layout);
    },
    getColumnIndex: (questionId) =>
      LEADING_HEADERS.length + columns.findIndex(({ id }) => id === questionId),
  };
}

export function getCellText(cell: ExportCell): string {
  return typeof cell === 'object' ? cell.text : String(cell);
}

/** Returns each question once, in its latest wording: the latest order, then removed questions. */
function listColumnQuestions(versions: FormVersion[]): Question[] {
  const questions = [...versions].reverse().flatMap(({ definition }) => definition.questions);
  return uniqBy(questions.filter(isAnswerable), (question) => question.id);
}

function numberDuplicates(labels: string[], reservedHeaders: string[]): string[] {
  const usedHeaders = new Set(reservedHeaders);
  return labels.map((label) => {
    let header = label;
    for (let occurrence = 2; usedHeaders.has(header); occurrence += 1) {
      header = `${label} (${occurrence})`;
    }
    usedHeaders.add(header);
    return header;
  });
}

function buildVersionLayout(
  version: FormVersion,
  allVersions: FormVersion[],
  columns: Question[],
): VersionLayout {
  const name = getVersionName(version, allVersions);
  const questionsById = new Map(
    version.definition.questions.map((question) => [question.id, question]),
  );
  return {
    versionCell: name === String(version.number) ? version.number : name,
    questions: columns.map(({ id }) => questionsById.get(id)),
  };
}

function buildCells(record: ExportRecord, { versionCell, questions }: VersionLayout): ExportCell[] {
  const { id, status, submittedAt, utcOffsetMinutes, values } = record;
  const time = formatIsoDateTime(submittedAt, utcOffsetMinutes);
  const cells: ExportCell[] = [id, { kind: 'date_time', text: time }, versionCell, status];
  for (const question of questions) {
    cells.push(question === undefined ? '' : buildAnswerCell(question, values[question.id]));
  }
  return cells;
}

function buildAnswerCell(question: Question, value: AnswerValue | undefined): ExportCell {
  if (value === undefined) {
    return '';
  }
  if (typeof value === 'number') {
    return value;
  }
  const text = formatAnswer(question, value);
  return question.type === 'date' ? { kind: 'date', text } : text;
}
