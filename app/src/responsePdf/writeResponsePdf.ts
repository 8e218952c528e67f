import { buildFileName, buildResponseHtml, getLocalDate, getVersionName } from '@form-kiosk/domain';
import { compact } from 'es-toolkit';
import { getFormVersion, listFormVersions } from '../database/formVersions';
import { getKioskSettings } from '../database/kioskSettings';
import { findResponse } from '../database/responses';
import { createTranslate } from '../formRenderer/i18n/createTranslate';
import type { AppServices } from '../services/AppServices';
import type { FileSystem } from '../services/FileSystem';
import type { SharedFile } from '../services/system';
import { readAttachmentDataUri } from '../storage/attachments';

/** The end of a UUIDv7 is random, so it distinguishes the responses of one day. */
const ID_SUFFIX_LENGTH = 8;

export async function writeResponsePdf(
  { database, files, pdfRenderer }: AppServices,
  responseId: string,
  outputDirectory: string,
): Promise<SharedFile> {
  const response = await findResponse(database, responseId);
  if (response === undefined) {
    throw new Error(`Response not found: responseId=${responseId}`);
  }
  const version = await getFormVersion(database, response.versionId);
  const versionName = getVersionName(version, await listFormVersions(database, response.formId));
  const settings = await getKioskSettings(database, response.formId);
  const answerPaths = response.answers.map((answer) => answer.attachmentPath);
  const imageUris = await readImageUris(files, compact([settings.logoPath, ...answerPaths]));
  const { definition } = version;
  const html = buildResponseHtml({
    response,
    definition,
    versionName,
    settings,
    imageUris,
    translateControl: createTranslate(response.language),
    translateSourceControl: createTranslate(definition.language),
  });

  const date = getLocalDate(response.submittedAt, response.utcOffsetMinutes);
  const suffix = `${date}-${responseId.slice(-ID_SUFFIX_LENGTH)}`;
  const path = `${outputDirectory}/${buildFileName(definition.title, suffix, 'pdf')}`;
  await pdfRenderer.renderPdf(html, path);
  return { path, mimeType: 'application/pdf' };
}

async function readImageUris(
  files: FileSystem,
  attachmentPaths: string[],
): Promise<Map<string, string>> {
  const imageUris = new Map<string, string>();
  for (const attachmentPath of attachmentPaths) {
    imageUris.set(attachmentPath, await readAttachmentDataUri(files, attachmentPath));
  }
  return imageUris;
}
