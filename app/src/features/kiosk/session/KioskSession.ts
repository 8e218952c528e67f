import {
  getIdleWarningSeconds,
  type AnswerInputs,
  type FormVersion,
  type PendingResponse,
  type Timestamp,
} from '@form-kiosk/domain';
import { debounce } from 'es-toolkit';
import { proxy } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { savePendingResponse } from '../../../database/pendingResponses';
import type { AnswerSession } from '../../../formRenderer';
import { logError } from '../../../logError';
import type { AppServices } from '../../../services/AppServices';
import { deleteAttachments } from '../../../storage/attachments';
import { submitResponse } from '../../../storage/finishResponse';
import { Countdown } from '../Countdown';
import type { ResponseWriter } from './ResponseWriter';

const AUTOSAVE_DELAY_MILLISECONDS = 750;

interface KioskSessionOptions {
  services: AppServices;
  version: Pick<FormVersion, 'id' | 'formId'>;
  idleResetSeconds: number;
  /** Must be on its first page. */
  answerSession: AnswerSession;
  responseWriter: ResponseWriter;
}

/** Exists from a respondent's first activity until their response is stored or handed over. */
interface Respondent {
  responseId: string;
  startedAt: Timestamp;
  lastActivityAt: Timestamp;
  /** The inputs of a Submit that has not committed. */
  submittedInputs?: AnswerInputs;
}

/** Adds autosave, submission and the idle reset to an `AnswerSession`, for one respondent at a time. */
export class KioskSession {
  /** `remainingWarningSeconds` is 0 while the idle warning is hidden. */
  readonly state = proxy({ remainingWarningSeconds: 0, isInBackground: false });
  private readonly options: KioskSessionOptions;
  private readonly firstPage: Pick<AnswerSession['state'], 'page' | 'currentQuestionId'>;
  private readonly idleCountdown: Countdown;
  private readonly autosave = debounce(() => void this.saveProgress(), AUTOSAVE_DELAY_MILLISECONDS);
  private respondent: Respondent | undefined;
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(options: KioskSessionOptions) {
    const { clock } = options.services;
    const { page, currentQuestionId } = options.answerSession.state;
    this.options = options;
    this.firstPage = { page, currentQuestionId };
    this.idleCountdown = new Countdown({
      // The monotonic clock pauses while the device sleeps, and the wall clock can be set back.
      timeSources: [clock.getMonotonicTime, clock.getTime],
      onTick: (remainingSeconds) => this.updateIdleWarning(remainingSeconds),
      onEnd: () => void this.resetForm(),
    });
  }

  start(): void {
    const { state } = this.options.answerSession;
    this.options.services.kioskDevice.clearClipboard();
    this.unsubscribeFunctions = [
      subscribeKey(state, 'inputs', () => this.handleFormChange()),
      subscribeKey(state, 'currentQuestionId', () => {
        this.handleFormChange();
        this.autosave.flush();
      }),
    ];
  }

  stop(): void {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    void this.resetForm();
  }

  /** True on the first page while it has no input. */
  isFormBlank(): boolean {
    const { page, currentQuestionId, inputs } = this.options.answerSession.state;
    return (
      page === this.firstPage.page &&
      currentQuestionId === this.firstPage.currentQuestionId &&
      Object.keys(inputs).length === 0
    );
  }

  recordActivity(): void {
    if (this.options.answerSession.state.page !== 'thank_you') {
      this.activateRespondent();
    }
  }

  handleBackground(): void {
    this.state.isInBackground = true;
    this.autosave.flush();
  }

  handleForeground(): void {
    this.idleCountdown.checkDeadline();
    this.state.isInBackground = false;
  }

  /** Rejects if the write fails. The idle timeout keeps running, so answers never stay on screen. */
  async submitAnswers(): Promise<void> {
    const respondent = this.activateRespondent();
    const pendingResponse = this.buildPendingResponse(respondent);
    respondent.submittedInputs = pendingResponse.inputs;
    await submitResponse(this.options.services, pendingResponse);
    if (this.respondent === respondent) {
      this.releaseRespondent();
    }
  }

  /** Clears the screen synchronously, then stores whatever the respondent left. */
  async resetForm(): Promise<void> {
    const { answerSession, responseWriter, services } = this.options;
    const submittedInputs = this.respondent?.submittedInputs;
    const pendingResponse = this.respondent && this.buildPendingResponse(this.respondent);
    this.releaseRespondent();
    answerSession.reset();
    services.kioskDevice.clearClipboard();
    if (pendingResponse !== undefined) {
      const status = pendingResponse.inputs === submittedInputs ? 'complete' : 'partial';
      await responseWriter.writeResponse(pendingResponse, status);
    }
  }

  /**
   * Saves the pending response, then deletes the photos that it no longer refers to. A failure is
   * only logged, because the answers are still in memory.
   */
  async saveProgress(discardedPhotoPaths: string[] = []): Promise<void> {
    const { database, files } = this.options.services;
    try {
      if (this.respondent !== undefined) {
        await savePendingResponse(database, this.buildPendingResponse(this.respondent));
      }
      await deleteAttachments(files, discardedPhotoPaths);
    } catch (error) {
      logError('Saving the pending response failed', error);
    }
  }

  private handleFormChange(): void {
    // A reset changes the form too, and is not a respondent's activity.
    if (!this.isFormBlank()) {
      this.recordActivity();
    }
    if (this.respondent !== undefined) {
      this.autosave();
    }
  }

  private activateRespondent(): Respondent {
    const { services, idleResetSeconds } = this.options;
    const now = services.clock.getTime();
    this.respondent ??= { responseId: services.generateId(), startedAt: now, lastActivityAt: now };
    this.respondent.lastActivityAt = now;
    this.idleCountdown.start(idleResetSeconds);
    return this.respondent;
  }

  private releaseRespondent(): void {
    this.respondent = undefined;
    this.autosave.cancel();
    this.idleCountdown.stop();
    this.state.remainingWarningSeconds = 0;
  }

  private updateIdleWarning(remainingSeconds: number): void {
    const isDue = remainingSeconds <= getIdleWarningSeconds(this.options.idleResetSeconds);
    this.state.remainingWarningSeconds = isDue && !this.isFormBlank() ? remainingSeconds : 0;
  }

  private buildPendingResponse(respondent: Respondent): PendingResponse {
    const { services, version, answerSession } = this.options;
    return {
      id: respondent.responseId,
      formId: version.formId,
      versionId: version.id,
      source: 'kiosk',
      startedAt: respondent.startedAt,
      lastActivityAt: respondent.lastActivityAt,
      utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
      ...answerSession.getPendingFields(),
    };
  }
}
