import { generateCannedDraftText } from '../../../domain/dev/generateCannedDraftText';
import type { DraftEngine } from '../../src/services/DraftEngine';
import type { Services } from '../../src/services/Services';

export function createFakeDraftServices(): Pick<Services, 'onDeviceModel' | 'cloudDraftEngine'> {
  const engine: DraftEngine = {
    generateDraft: async (request) => ({
      status: 'generated',
      text: generateCannedDraftText(request),
    }),
  };
  return {
    cloudDraftEngine: engine,
    onDeviceModel: {
      ...engine,
      initializeModel: async () => undefined,
      getAvailability: async () => 'available',
      downloadModel: async () => 'completed',
    },
  };
}
