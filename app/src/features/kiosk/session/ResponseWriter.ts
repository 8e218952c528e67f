import type { PendingResponse, ResponseStatus } from '@form-kiosk/domain';
import { proxy } from 'valtio';
import { logError } from '../../../logError';
import { abandonResponse, submitResponse } from '../../../storage/finishResponse';
import type { Storage } from '../../../storage/Storage';

const RETRY_DELAY_MILLISECONDS = 5_000;

/**
 * Stores responses that have left the screen, and retries a failed write from memory until it
 * commits. It outlives the kiosk, because staff leave the kiosk to free storage.
 */
export class ResponseWriter {
  readonly state = proxy({ unsavedResponseCount: 0 });
  private readonly storage: Storage;
  private readonly unsavedResponseIds = new Set<string>();

  constructor(storage: Storage) {
    this.storage = storage;
  }

  /** Resolves after the first attempt, whether or not it succeeded. */
  async writeResponse(pendingResponse: PendingResponse, status: ResponseStatus): Promise<void> {
    const finishResponse = status === 'complete' ? submitResponse : abandonResponse;
    try {
      await finishResponse(this.storage, pendingResponse);
      this.unsavedResponseIds.delete(pendingResponse.id);
    } catch (error) {
      logError(`Storing a response failed: responseId=${pendingResponse.id}`, error);
      this.unsavedResponseIds.add(pendingResponse.id);
      setTimeout(() => void this.writeResponse(pendingResponse, status), RETRY_DELAY_MILLISECONDS);
    }
    this.state.unsavedResponseCount = this.unsavedResponseIds.size;
  }
}
