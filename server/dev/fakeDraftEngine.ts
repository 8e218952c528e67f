import { generateCannedDraftText } from '@form-kiosk/domain/dev/generateCannedDraftText';
import type { DraftEngine } from '../src/drafts/DraftEngine';

export const fakeDraftEngine: DraftEngine = {
  async generateDraft(request) {
    return { status: 'generated', text: generateCannedDraftText(request) };
  },
};
