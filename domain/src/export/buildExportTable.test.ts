import { expect, test } from 'vitest';
import {
  buildDefinition,
  buildFormResponse,
  buildOptions,
  buildQuestion,
} from '../../test/builders';
import { buildExportTable } from './buildExportTable';
import { buildSpreadsheetTable } from './xlsx/buildSpreadsheetTable';

function buildVersions(...questionLists) {
  return questionLists.map((questions, index) => ({
    id: `v${index + 1}`,
    number: index + 1,
    deviceName: `Tablet ${index + 1}`,
    definition: buildDefinition({ questions }),
  }));
}

function buildQuestions(labelsById) {
  return Object.entries(labelsById).map(([id, label]) => buildQuestion({ id, label }));
}

function buildRecord(values = {}) {
  return { ...buildFormResponse({ versionId: 'v1' }), values };
}

test('columns follow the latest order, with removed questions last', () => {
  const versions = buildVersions(
    buildQuestions({ a: 'A', b: 'B', c: 'C' }),
    buildQuestions({ c: 'C', b: 'B' }),
  );

  expect(buildExportTable(versions).headers.slice(4)).toEqual(['C', 'B', 'A']);
});

test('the latest label names the column', () => {
  const versions = buildVersions(buildQuestions({ a: 'Name' }), buildQuestions({ a: 'Full name' }));

  expect(buildExportTable(versions).headers.slice(4)).toEqual(['Full name']);
});

test('one version has only its own questions and labels', () => {
  const versions = buildVersions(
    buildQuestions({ a: 'Name' }),
    buildQuestions({ a: 'Full name', b: 'Host' }),
  );

  expect(buildExportTable(versions, 'v1').headers.slice(4)).toEqual(['Name']);
});

test('a numbered header skips a number that a label uses', () => {
  const versions = buildVersions(buildQuestions({ a: 'Name', b: 'Name (2)', c: 'Name ' }));

  expect(buildExportTable(versions).headers.slice(4)).toEqual(['Name', 'Name (2)', 'Name (3)']);
});

test('a statement has no column', () => {
  const versions = buildVersions([buildQuestion({ type: 'statement' })]);

  expect(buildExportTable(versions).headers).toHaveLength(4);
});

test.each([
  [{ type: 'multi_choice', options: buildOptions('A', 'B') }, { optionIds: ['a', 'b'] }, 'A; B'],
  [
    { type: 'single_choice', allowOther: true },
    { optionIds: ['other'], otherText: 'C' },
    'Other: C',
  ],
  [{ type: 'signature' }, true, '[signature]'],
  [{ type: 'photo' }, true, '[photo]'],
  [{ type: 'consent' }, true, 'Agreed'],
  [{ type: 'nps' }, 0, 0],
  [{ type: 'date' }, '1990-03-01', { kind: 'date', text: '1990-03-01' }],
])('the question %j with the value %j gives the cell %j', (question, value, expected) => {
  const table = buildExportTable(buildVersions([buildQuestion(question)]));

  expect(table.buildRow(buildRecord({ question: value })).at(-1)).toEqual(expected);
});

test('versions with the same number are named by device', () => {
  const versions = buildVersions([], []).map((version) => ({ ...version, number: 3 }));

  expect(buildExportTable(versions, 'v1').buildRow(buildRecord())[2]).toBe('3 (Tablet 1)');
});

test('a question labelled language is numbered in the spreadsheet', () => {
  const table = buildSpreadsheetTable(buildVersions(buildQuestions({ a: 'language' })));

  expect(table.headers.slice(4)).toEqual(['language (2)', 'language', 'device_name', 'utc_offset']);
});
