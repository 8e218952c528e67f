import {
  buildResponse,
  listPhotoPaths,
  listSignatureAttachments,
  type Answer,
  type FormResponse,
  type PendingResponse,
  type ResponseStatus,
} from '@form-kiosk/domain';
import { difference } from 'es-toolkit';
import { getFormVersion } from '../database/formVersions';
import { getKioskSettings } from '../database/kioskSettings';
import { deletePendingResponse } from '../database/pendingResponses';
import { getPreferences } from '../database/preferences';
import { saveResponse } from '../database/saveResponse';
import { logError } from '../logError';
import { deleteAttachments, writeAttachment } from './attachments';
import { truncateWriteAheadLog } from './transientFiles';
import { renderSignaturePng } from './renderSignaturePng';
import type { Storage } from './Storage';

// A pending response ends in one of the three exported functions. Each is safe to retry.

/** Stores a complete response. Every visible question must have a valid input. */
export async function submitResponse(
  storage: Storage,
  pendingResponse: PendingResponse,
): Promise<void> {
  const response = await convertPendingResponse(storage, pendingResponse, 'complete');
  await storeResponse(storage, response, pendingResponse);
}

/** Stores a partial response if there is a valid answer, without answers if the form says so. */
export async function abandonResponse(
  storage: Storage,
  pendingResponse: PendingResponse,
): Promise<void> {
  const response = await convertPendingResponse(storage, pendingResponse, 'partial');
  if (response.answers.length === 0) {
    await discardResponse(storage, pendingResponse);
    return;
  }
  const settings = await getKioskSettings(storage.database, response.formId);
  const answers = settings.shouldKeepPartialAnswers ? response.answers : [];
  await storeResponse(storage, { ...response, answers }, pendingResponse);
}

/** Deletes the pending response and its photos, and stores nothing. */
export async function discardResponse(
  storage: Storage,
  pendingResponse: PendingResponse,
): Promise<void> {
  await deletePendingResponse(storage.database, pendingResponse.id);
  await purgeDroppedInputs(storage, pendingResponse, []);
}

async function convertPendingResponse(
  { database }: Storage,
  pendingResponse: PendingResponse,
  status: ResponseStatus,
): Promise<FormResponse> {
  const { definition } = await getFormVersion(database, pendingResponse.versionId);
  const { deviceName } = await getPreferences(database);
  return buildResponse({ pendingResponse, questions: definition.questions, status, deviceName });
}

async function storeResponse(
  storage: Storage,
  response: FormResponse,
  pendingResponse: PendingResponse,
): Promise<void> {
  for (const { attachmentPath, strokes } of listSignatureAttachments(response, pendingResponse)) {
    await writeAttachment(storage.files, attachmentPath, renderSignaturePng(strokes));
  }
  await saveResponse(storage.database, response);
  await purgeDroppedInputs(storage, pendingResponse, response.answers);
}

/** Runs after the commit, so a failure is only logged. The next launch repeats both steps. */
async function purgeDroppedInputs(
  { database, files }: Storage,
  { inputs }: PendingResponse,
  storedAnswers: Answer[],
): Promise<void> {
  const storedPaths = storedAnswers.flatMap((answer) => answer.attachmentPath ?? []);
  try {
    await deleteAttachments(files, difference(listPhotoPaths(inputs), storedPaths));
    await truncateWriteAheadLog(database);
  } catch (error) {
    logError('Purging dropped inputs failed', error);
  }
}
