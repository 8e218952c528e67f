import type { AnswerInputs, FormDefinition, PendingResponse } from '@form-kiosk/domain';
import { Mutex } from 'async-mutex';
import { proxy, ref } from 'valtio/vanilla';
import { deletePendingResponse, savePendingResponse } from '../../database/pendingResponses';
import { AnswerSession } from '../../formRenderer/session/AnswerSession';
import { logError } from '../../logError';
import type { AppServices } from '../../services/AppServices';
import { deleteAttachments } from '../../storage/attachments';
import { discardResponse, submitResponse } from '../../storage/finishResponse';

export interface EntryRecord {
  /** The version that the entry was started on, which may no longer be the current one. */
  definition: FormDefinition;
  pendingResponse: PendingResponse;
}

/** An answer session that is stored as a pending response until it is submitted or discarded. */
export class StaffEntry {
  readonly session: AnswerSession;
  readonly state = proxy({ savedInputs: ref<AnswerInputs>({}), hasSaveFailed: false });
  private readonly services: AppServices;
  private readonly initialResponse: PendingResponse;
  /** Orders the writes, so that a late save cannot recreate a finished entry. */
  private readonly mutex = new Mutex();
  private isFinished = false;

  constructor(services: AppServices, { definition, pendingResponse }: EntryRecord) {
    this.services = services;
    this.initialResponse = pendingResponse;
    this.state.savedInputs = ref(pendingResponse.inputs);
    this.session = new AnswerSession({
      definition,
      deviceLocale: pendingResponse.locale,
      hasWelcomePage: false,
    });
    this.session.restoreInputs(pendingResponse.inputs);
  }

  /** Stores the latest inputs, so changes during one write share the next. It never rejects. */
  saveChanges(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { database } = this.services;
      const pendingResponse = this.buildPendingResponse();
      if (this.isFinished || pendingResponse.inputs === this.state.savedInputs) {
        return;
      }
      try {
        if (Object.keys(pendingResponse.inputs).length === 0) {
          await deletePendingResponse(database, pendingResponse.id);
        } else {
          await savePendingResponse(database, pendingResponse);
        }
        this.state.savedInputs = ref(pendingResponse.inputs);
        this.state.hasSaveFailed = false;
      } catch (error) {
        logError('Saving a staff entry failed', error);
        this.state.hasSaveFailed = true;
      }
    });
  }

  /** Keeps the file while an input or the stored row refers to it. */
  async deletePhoto(attachmentPath: string): Promise<void> {
    await this.saveChanges();
    if (!this.state.hasSaveFailed && !this.session.hasPhoto(attachmentPath)) {
      await deleteAttachments(this.services.files, [attachmentPath]);
    }
  }

  submit(): Promise<void> {
    return this.session.submit(() => this.finishEntry(submitResponse));
  }

  discard(): Promise<void> {
    return this.finishEntry(discardResponse);
  }

  private finishEntry(finishResponse: typeof submitResponse): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await finishResponse(this.services, this.buildPendingResponse());
      this.isFinished = true;
      this.state.hasSaveFailed = false;
    });
  }

  private buildPendingResponse(): PendingResponse {
    const { clock } = this.services;
    return {
      ...this.initialResponse,
      inputs: this.session.state.inputs,
      lastActivityAt: clock.getTime(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    };
  }
}
