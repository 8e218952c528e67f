import { MAX_DRAFT_QUESTION_COUNT, type DraftRequest } from '@form-kiosk/domain';
import { delay, range } from 'es-toolkit';
import type {
  DraftEngineResult,
  DraftErrorCode,
  ModelAvailability,
  ModelDownloadOutcome,
  OnDeviceModel,
} from '../../../src/services/DraftEngine';
import { createCannedReply } from '../../fakes/FakeDraftEngine';
import { FakeOnDeviceModel } from '../../fakes/FakeOnDeviceModel';
import { findQueryParameter } from '../findQueryParameter';

const AVAILABILITIES: ModelAvailability[] = [
  'unsupported_system',
  'unsupported_device',
  'disabled',
  'not_ready',
  'consent_required',
  'downloadable',
  'downloading',
];
const ERROR_CODES: DraftErrorCode[] = [
  'busy',
  'refused',
  'invalid_output',
  'context_overflow',
  'unsupported_language',
  'unavailable',
];
const LATENCY_MILLISECONDS = 900;
const SLOW_LATENCY_MILLISECONDS = 600_000;
const DOWNLOAD_STEP_COUNT = 5;

/**
 * The query parameter `model` selects the availability. `draft` selects an error code, `slow`,
 * `ignore_limit` or, for the download, `insufficient_storage`.
 */
export function createPreviewModel(): OnDeviceModel {
  const model = new FakeOnDeviceModel(createReply);
  model.availability =
    AVAILABILITIES.find((name) => name === findQueryParameter('model')) ?? 'available';
  model.runDownload = simulateDownload;
  return model;
}

function waitForLatency(): Promise<void> {
  return delay(
    findQueryParameter('draft') === 'slow' ? SLOW_LATENCY_MILLISECONDS : LATENCY_MILLISECONDS,
  );
}

async function createReply(request: DraftRequest): Promise<DraftEngineResult> {
  const behavior = findQueryParameter('draft');
  await waitForLatency();
  const code = ERROR_CODES.find((name) => name === behavior);
  if (code !== undefined) {
    return { status: 'failed', code };
  }
  const maxQuestionCount =
    behavior === 'ignore_limit' ? MAX_DRAFT_QUESTION_COUNT : request.maxQuestionCount;
  return createCannedReply({ ...request, maxQuestionCount });
}

async function simulateDownload(
  onProgress: (fraction: number) => void,
): Promise<ModelDownloadOutcome> {
  if (findQueryParameter('draft') === 'insufficient_storage') {
    return 'insufficient_storage';
  }
  for (const step of range(1, DOWNLOAD_STEP_COUNT)) {
    onProgress(step / DOWNLOAD_STEP_COUNT);
    await waitForLatency();
  }
  return 'completed';
}
