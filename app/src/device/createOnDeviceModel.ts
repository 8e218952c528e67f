import { buildDraftInstruction, buildDraftJsonSchema } from '@form-kiosk/domain';
import type { NativeOnDeviceModel } from 'kiosk-native';
import { z } from 'zod';
import type { OnDeviceModel } from '../services/DraftEngine';
import { buildGenerationSchema } from './buildGenerationSchema';
import { findErrorCode } from './findErrorCode';

const errorCodeSchema = z
  .enum([
    'busy',
    'refused',
    'invalid_output',
    'context_overflow',
    'unsupported_language',
    'unavailable',
    'cancelled',
    'unknown',
  ])
  .catch('unknown');

export function createOnDeviceModel(nativeModule: typeof NativeOnDeviceModel): OnDeviceModel {
  let nextRequestId = 1;

  return {
    initializeModel: () => nativeModule.initializeModel(),

    getAvailability: () => nativeModule.getAvailability(),

    async downloadModel(onProgress) {
      const subscription = nativeModule.onDownloadProgress(onProgress);
      try {
        return await nativeModule.downloadModel();
      } finally {
        subscription.remove();
      }
    },

    async generateDraft({ prompt, maxQuestionCount }, signal) {
      if (signal.aborted) {
        return { status: 'failed', code: 'cancelled' };
      }
      const requestId = nextRequestId++;
      const instruction = buildDraftInstruction(maxQuestionCount);
      const schema = buildGenerationSchema(buildDraftJsonSchema(maxQuestionCount), 'Form');
      const schemaJson = JSON.stringify(schema);
      const cancelGeneration = (): void => nativeModule.cancelGeneration(requestId);

      signal.addEventListener('abort', cancelGeneration);
      try {
        const text = await nativeModule.generateText(requestId, instruction, prompt, schemaJson);
        return { status: 'generated', text };
      } catch (error) {
        return { status: 'failed', code: errorCodeSchema.parse(findErrorCode(error)) };
      } finally {
        signal.removeEventListener('abort', cancelGeneration);
      }
    },
  };
}
