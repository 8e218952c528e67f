import { mapValues, sortBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { getAnalytics } from '../src/database/analytics';
import { listFormSummaries } from '../src/database/formSummaries';
import { writeExport } from '../src/features/export/files/writeExport';
import { getCurrentDate } from '../src/services/Clock';
import { createTaskControl } from './createTaskControl';

/** Returns each form's summary, its statistics and the contents of its export in every format. */
export async function readResults(services) {
  const today = getCurrentDate(services.clock);
  const results = [];
  for (const summary of sortBy(await listFormSummaries(services.database, today), ['id'])) {
    const filter = { formId: summary.id };
    results.push({
      summary,
      analytics: await getAnalytics(services.database, filter, today),
      csv: decodeBytes(await readExport(services, filter, 'csv')),
      xlsx: mapValues(unzipSync(await readExport(services, filter, 'xlsx')), decodeBytes),
      zip: mapValues(unzipSync(await readExport(services, filter, 'zip')), decodeBytes),
    });
  }
  return results;
}

async function readExport(services, filter, format) {
  const { files, generateId } = services;
  const directory = `${files.temporaryDirectory}/${generateId()}`;
  await files.createDirectory(directory);
  const options = { filter, format, delimiter: ',' };
  const { path } = await writeExport(services, options, directory, createTaskControl());
  return files.readBytes(path);
}

/** Latin-1 keeps every byte, so equal strings mean equal files. */
function decodeBytes(bytes) {
  return Buffer.from(bytes).toString('latin1');
}
