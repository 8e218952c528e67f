import type { DraftRequest } from '@form-kiosk/domain';
import { generateCannedDraftText } from '../../../domain/dev/generateCannedDraftText';
import type { DraftEngine, DraftEngineResult } from '../../src/services/DraftEngine';

type CreateReply = (request: DraftRequest) => DraftEngineResult | Promise<DraftEngineResult>;

export function createCannedReply(request: DraftRequest): DraftEngineResult {
  return { status: 'generated', text: generateCannedDraftText(request) };
}

/** Ignores the abort signal, like a model whose reply is already on its way. */
export class FakeDraftEngine implements DraftEngine {
  readonly requests: DraftRequest[] = [];
  /** Each request takes the first of these. With none left, `createReply` answers. */
  readonly queuedReplies: ReturnType<CreateReply>[] = [];

  constructor(private readonly createReply: CreateReply = createCannedReply) {}

  async generateDraft(request: DraftRequest): Promise<DraftEngineResult> {
    this.requests.push(request);
    return this.queuedReplies.shift() ?? this.createReply(request);
  }
}
