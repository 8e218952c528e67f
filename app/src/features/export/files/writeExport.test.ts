import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { buildDefinition, buildOptions, buildQuestion } from '../../../../../domain/test/builders';
import { seedForm } from '../../../../dev/sampleData/seedForm';
import { createTestServices } from '../../../../test/createTestServices';
import { readXlsx } from '../../../../test/readXlsx';
import { resetTemporarySubdirectory } from '../../../storage/temporaryFiles';
import { writeExport } from './writeExport';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Publishes the next version of the form. Questions get the ids `a`, `b`, `c` by default. */
function seedVersion(questions, responses = []) {
  const definition = buildDefinition({
    questions: questions.map((question, index) => buildQuestion({ id: 'abc'[index], ...question })),
  });
  return seedForm(services, { formId: 'form', definition, responses });
}

async function exportBytes({ format = 'csv', delimiter = ',', filter, ...control } = {}) {
  const { path } = await writeExport(
    services,
    { format, delimiter, filter: { formId: 'form', ...filter } },
    await resetTemporarySubdirectory(services.files, 'output'),
    { signal: new AbortController().signal, onProgress: () => undefined, ...control },
  );
  return Buffer.from(await services.files.readBytes(path));
}

async function exportCsvRecords(options) {
  return parse(await exportBytes(options), { bom: true, columns: true });
}

async function exportAnswerCells() {
  return parse(await exportBytes(), { bom: true }).map((row) => row.slice(4));
}

describe('CSV', () => {
  test('the file has a byte order mark, the four fixed columns and CRLF line breaks', async () => {
    await seedVersion([{ label: 'Name' }], [{ id: 'r1', submittedAt: 0, values: { a: 'Ada' } }]);

    expect((await exportBytes()).toString()).toBe(
      '\uFEFFresponse_id,submitted_at,version,status,Name\r\n' +
        'r1,1970-01-01T00:00:00+00:00,1,complete,Ada\r\n',
    );
  });

  test('a rating that becomes text exports both values', async () => {
    await seedVersion([{ type: 'rating' }], [{ submittedAt: 1, values: { a: 4 } }]);
    await seedVersion([{}], [{ submittedAt: 2, values: { a: 'Good' } }]);

    expect(await exportAnswerCells()).toEqual([['Question'], ['Good'], ['4']]);
  });

  test('a removed question keeps its column', async () => {
    await seedVersion(
      [{ label: 'Name' }, { label: 'Host' }],
      [{ values: { a: 'Ada', b: 'Tess' } }],
    );
    await seedVersion([{ label: 'Name' }]);

    expect(await exportCsvRecords()).toMatchObject([{ Name: 'Ada', Host: 'Tess' }]);
  });

  test('a choice keeps the label of its own version', async () => {
    const question = { type: 'single_choice', options: buildOptions('Tea') };
    await seedVersion([question], [{ values: { a: { optionIds: ['tea'] } } }]);
    await seedVersion([{ ...question, options: [{ id: 'tea', label: 'Green tea' }] }]);

    expect(await exportCsvRecords()).toMatchObject([{ Question: 'Tea' }]);
  });

  test('repeated headers are numbered', async () => {
    await seedVersion([{ label: 'Name' }, { label: 'Name' }, { label: 'status' }]);

    expect(await exportAnswerCells()).toEqual([['Name', 'Name (2)', 'status (2)']]);
  });

  test('a header that starts a formula gets an apostrophe', async () => {
    await seedVersion([{ label: '=1+1' }]);

    expect(await exportAnswerCells()).toEqual([["'=1+1"]]);
  });

  test('0, No and a skipped question stay distinct', async () => {
    await seedVersion(
      [{ type: 'number' }, { type: 'yes_no' }, {}],
      [{ values: { a: 0, b: false } }],
    );

    expect((await exportAnswerCells())[1]).toEqual(['0', 'No', '']);
  });

  test('text with a comma, quotes, a line break and several scripts is one identical cell', async () => {
    const text = 'a, "b"\nZoë 山田 😀 \\n';
    await seedVersion([{ type: 'long_text' }], [{ values: { a: text } }]);

    expect((await exportAnswerCells())[1]).toEqual([text]);
  });

  test('submitted_at uses the offset at capture', async () => {
    const submittedAt = Date.parse('2027-03-10T15:30:00Z');
    await seedVersion([{}], [{ submittedAt, utcOffsetMinutes: 540, values: {} }]);

    expect(await exportCsvRecords()).toMatchObject([{ submitted_at: '2027-03-11T00:30:00+09:00' }]);
  });

  test('a partial response without answers has a row', async () => {
    await seedVersion([{}], [{ status: 'partial', values: {} }]);

    expect(await exportCsvRecords()).toMatchObject([{ status: 'partial', Question: '' }]);
  });
});

describe('filters and pages', () => {
  const seedTwoPages = () =>
    seedVersion(
      [{}],
      range(553).map((index) => ({ id: `r${index}`, submittedAt: 0, values: {} })),
    );

  test('a version filter omits the other versions', async () => {
    const { versionId } = await seedVersion([{}], [{ values: {} }]);
    await seedVersion([{}, {}], [{ values: {} }]);

    expect(await exportCsvRecords({ filter: { versionId } })).toMatchObject([{ version: '1' }]);
  });

  test('a date range includes both end days', async () => {
    const times = ['01T23:59', '02T00:00', '03T23:59', '04T00:00'];
    await seedVersion(
      [{}],
      times.map((time) => ({ submittedAt: Date.parse(`2027-03-${time}Z`), values: { a: time } })),
    );

    const records = await exportCsvRecords({
      filter: { startDate: '2027-03-02', endDate: '2027-03-03' },
    });

    expect(records.map((record) => record.Question)).toEqual(['03T23:59', '02T00:00']);
  });

  test('553 responses of the same instant are each exported once', async () => {
    await seedTwoPages();

    const records = await exportCsvRecords({ filter: { endDate: '1970-01-01' } });

    const expectedIds = range(553).map((index) => `r${index}`);
    expect(records.map((record) => record.response_id).sort()).toEqual(expectedIds.sort());
  });

  test('an abort stops the export after the current page', async () => {
    await seedTwoPages();
    const controller = new AbortController();
    const fractions = [];
    function onProgress(fraction) {
      fractions.push(fraction);
      controller.abort();
    }

    await expect(exportBytes({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');

    expect(fractions).toEqual([500 / 553]);
  });
});

describe('XLSX', () => {
  const exportXlsx = async () => readXlsx(await exportBytes({ format: 'xlsx' }));

  test('a phone number and a postcode are strings, and a negative number is a number', async () => {
    const values = { a: '07700900123', b: '02138', c: -18 };
    await seedVersion([{ type: 'phone' }, {}, { type: 'number' }], [{ values }]);

    expect((await exportXlsx()).rows[1]).toMatchObject({ E: '07700900123', F: '02138', G: -18 });
  });

  test('a formula is a string without an apostrophe', async () => {
    await seedVersion([{}], [{ values: { a: '=SUM(A1)' } }]);

    expect((await exportXlsx()).rows[1].E).toBe('=SUM(A1)');
  });

  test('submitted_at and dates are serial numbers of the local time', async () => {
    const submittedAt = Date.parse('2027-03-09T03:00:00Z');
    await seedVersion(
      [{ type: 'date' }],
      [{ submittedAt, utcOffsetMinutes: 540, values: { a: '1990-03-01' } }],
    );

    expect((await exportXlsx()).rows[1]).toMatchObject({ B: 46_455.5, E: 32_933 });
  });

  test('the language, the device and the offset follow the answers', async () => {
    await seedVersion(
      [{}],
      [{ language: 'ar', deviceName: 'Lobby', utcOffsetMinutes: -210, values: {} }],
    );

    expect((await exportXlsx()).rows).toMatchObject([
      { F: 'language', G: 'device_name', H: 'utc_offset' },
      { F: 'Arabic', G: 'Lobby', H: '-03:30' },
    ]);
  });

  test('the header row is frozen', async () => {
    await seedVersion([{}], [{ values: {} }]);

    const { worksheet } = await exportXlsx();

    expect(worksheet.sheetViews.sheetView.pane).toMatchObject({ ySplit: '1', state: 'frozen' });
  });
});

describe('ZIP', () => {
  const questions = [
    { type: 'signature', label: 'Sign here' },
    { type: 'photo', label: 'Sign here?' },
  ];
  const exportZip = async (filter) => unzipSync(await exportBytes({ format: 'zip', filter }));

  test('each image is named after its date, response id and column', async () => {
    await seedVersion(questions, [{ id: 'r1', values: { a: true, b: true } }]);

    expect(Object.keys(await exportZip()).sort()).toEqual([
      'images/2027-03-09_r1_E-sign-here.png',
      'images/2027-03-09_r1_F-sign-here.png',
      'visitor-sign-in-2027-03-09.csv',
    ]);
  });

  test('an image has the bytes of its attachment', async () => {
    await seedVersion(questions, [{ id: 'r1', values: { a: true, b: true } }]);
    await services.files.writeFile('/data/attachments/r1_b.png', 'photo', 'utf8');

    const entries = await exportZip();

    expect(Buffer.from(entries['images/2027-03-09_r1_F-sign-here.png']).toString()).toBe('photo');
  });

  test('a missing image does not prevent the export of the others', async () => {
    await seedVersion(questions, [{ id: 'r1', values: { a: true, b: true } }]);
    await services.files.deletePath('/data/attachments/r1_a.png');

    expect(Object.keys(await exportZip())).toContain('images/2027-03-09_r1_F-sign-here.png');
  });

  test('the CSV equals the CSV export', async () => {
    await seedVersion(questions, [{ values: { a: true } }]);

    const entries = await exportZip();

    expect(Buffer.from(entries['visitor-sign-in-2027-03-09.csv'])).toEqual(await exportBytes());
  });

  test('the images of responses outside the filter are omitted', async () => {
    await seedVersion(questions, [
      { id: 'old', submittedAt: 0, values: { a: true } },
      { id: 'new', values: { a: true } },
    ]);

    const paths = Object.keys(await exportZip({ startDate: '2027-01-01' }));

    expect(paths.filter((path) => path.startsWith('images/'))).toEqual([
      'images/2027-03-09_new_E-sign-here.png',
    ]);
  });

  test('only the archive remains in the output directory', async () => {
    await seedVersion(questions, [{ values: { a: true } }]);

    await exportZip();

    expect(await services.files.listDirectory('/temporary/output')).toMatchObject([
      { name: 'visitor-sign-in-2027-03-09.zip' },
    ]);
  });
});
