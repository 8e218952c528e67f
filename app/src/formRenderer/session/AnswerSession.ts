import {
  evaluateQuestions,
  listPhotoPaths,
  listVisibleQuestions,
  parseAnswer,
  resolveLocale,
  translateDefinition,
  type AnswerError,
  type AnswerInput,
  type AnswerInputs,
  type FormDefinition,
  type LanguageCode,
  type PendingResponse,
  type Question,
} from '@form-kiosk/domain';
import { omit } from 'es-toolkit';
import { proxy, ref } from 'valtio/vanilla';

/** A value that valtio does not proxy. It is replaced on each change and never mutated. */
type Immutable<TValue extends object> = ReturnType<typeof ref<TValue>>;

/** Keyed by question id. */
type AnswerErrors = Record<string, AnswerError | undefined>;

interface AnswerSessionOptions {
  definition: FormDefinition;
  deviceLocale: string;
  hasWelcomePage: boolean;
}

interface AnswerSessionState {
  /** Increases with each reset. */
  respondentIndex: number;
  page: 'welcome' | 'question' | 'thank_you';
  language: LanguageCode;
  locale: string;
  /** The form in `language`. */
  definition: Immutable<FormDefinition>;
  inputs: Immutable<AnswerInputs>;
  errors: Immutable<AnswerErrors>;
  visibleQuestions: Immutable<Question[]>;
  currentQuestionId: string | null;
  /** How the respondent reached the current page. It is `none` on the first page. */
  lastMove: 'none' | 'forward' | 'backward';
  submitStatus: 'idle' | 'pending' | 'failed';
  /** The number of photos that are being captured. Leaving the page would discard them. */
  pendingInputCount: number;
}

type PendingFields = Pick<PendingResponse, 'language' | 'locale' | 'currentQuestionId' | 'inputs'>;

/** The inputs, errors and position of one respondent at a time. It performs no I/O. */
export class AnswerSession {
  readonly state: AnswerSessionState;
  private readonly options: AnswerSessionOptions;
  private readonly conditionSourceIds: Set<string>;

  constructor(options: AnswerSessionOptions) {
    this.options = options;
    this.conditionSourceIds = new Set(
      options.definition.questions.flatMap(({ condition }) => condition?.questionId ?? []),
    );
    this.state = proxy(createInitialState(options, 0));
  }

  getPendingFields(): PendingFields {
    const { language, locale, currentQuestionId, inputs } = this.state;
    return { language, locale, currentQuestionId, inputs };
  }

  hasPhoto(attachmentPath: string): boolean {
    return listPhotoPaths(this.state.inputs).includes(attachmentPath);
  }

  reset(): void {
    Object.assign(this.state, createInitialState(this.options, this.state.respondentIndex + 1));
  }

  restoreInputs(inputs: AnswerInputs): void {
    this.state.inputs = ref(inputs);
    this.updateVisibleQuestions();
  }

  setLanguage(language: LanguageCode): void {
    this.state.language = language;
    this.state.locale = resolveLocale(language, this.options.deviceLocale);
    this.state.definition = ref(translateDefinition(this.options.definition, language));
    this.updateVisibleQuestions();
  }

  start(): void {
    this.state.lastMove = 'forward';
    this.state.page = 'question';
  }

  /** Clears the question's error. An `input` of `undefined` clears its answer. */
  setInput(questionId: string, input: AnswerInput | undefined): void {
    const { state } = this;
    if (!this.isEditable()) {
      return;
    }
    const inputs: AnswerInputs = { ...state.inputs, [questionId]: input };
    state.inputs = ref<AnswerInputs>(input === undefined ? omit(inputs, [questionId]) : inputs);
    if (state.errors[questionId] !== undefined) {
      this.setError(questionId, undefined);
    }
    if (this.conditionSourceIds.has(questionId)) {
      this.updateVisibleQuestions();
    }
  }

  /** `operation` must not reject. After a reset, its end no longer changes the state. */
  async trackPendingInput(operation: Promise<void>): Promise<void> {
    const { respondentIndex } = this.state;
    this.state.pendingInputCount += 1;
    await operation;
    if (this.state.respondentIndex === respondentIndex) {
      this.state.pendingInputCount -= 1;
    }
  }

  /** Returns `complete` on the last question if every visible question is valid. */
  goNext(): 'blocked' | 'moved' | 'complete' {
    const { visibleQuestions, inputs, locale } = this.state;
    const index = this.getCurrentIndex();
    const question = visibleQuestions[index];
    if (question === undefined || !this.isEditable()) {
      return 'blocked';
    }
    const result = parseAnswer(question, inputs[question.id], locale);
    if (result.status === 'invalid') {
      this.setError(question.id, result.error);
      return 'blocked';
    }
    const nextQuestion = visibleQuestions[index + 1] ?? this.validateAll()[0];
    if (nextQuestion === undefined) {
      return 'complete';
    }
    this.state.lastMove = 'forward';
    this.state.currentQuestionId = nextQuestion.id;
    return 'moved';
  }

  /** From the first question it returns to the welcome page, if the form has one. */
  goBack(): void {
    const { state } = this;
    if (!this.canGoBack() || !this.isEditable()) {
      return;
    }
    const previousQuestion = state.visibleQuestions[this.getCurrentIndex() - 1];
    state.lastMove = 'backward';
    state.submitStatus = 'idle';
    state.errors = ref<AnswerErrors>({});
    if (previousQuestion === undefined) {
      state.page = 'welcome';
    } else {
      state.currentQuestionId = previousQuestion.id;
    }
  }

  canGoBack(): boolean {
    return this.getCurrentIndex() > 0 || this.options.hasWelcomePage;
  }

  /** Sets the error of each visible question that is invalid, and returns those questions. */
  validateAll(): Question[] {
    const { definition, visibleQuestions, inputs, locale } = this.state;
    const errors: AnswerErrors = {};
    for (const { question, result } of evaluateQuestions(definition.questions, inputs, locale)) {
      if (result.status === 'invalid') {
        errors[question.id] = result.error;
      }
    }
    this.state.errors = ref(errors);
    return visibleQuestions.filter(({ id }) => errors[id] !== undefined);
  }

  /**
   * Shows the Thank-You page after `saveResponse` resolves, and rethrows its rejection. A call
   * during a pending submit does nothing. After a reset, the outcome no longer changes the state.
   */
  async submit(saveResponse: () => Promise<void>): Promise<void> {
    if (!this.isEditable()) {
      return;
    }
    const { respondentIndex } = this.state;
    const settleSubmit = (outcome: Partial<AnswerSessionState>): void => {
      if (this.state.respondentIndex === respondentIndex) {
        Object.assign(this.state, outcome);
      }
    };
    this.state.submitStatus = 'pending';
    try {
      await saveResponse();
      settleSubmit({ page: 'thank_you', submitStatus: 'idle' });
    } catch (error) {
      settleSubmit({ submitStatus: 'failed' });
      throw error;
    }
  }

  private isEditable(): boolean {
    return this.state.page === 'question' && this.state.submitStatus !== 'pending';
  }

  private getCurrentIndex(): number {
    const { visibleQuestions, currentQuestionId } = this.state;
    return visibleQuestions.findIndex(({ id }) => id === currentQuestionId);
  }

  private setError(questionId: string, error: AnswerError | undefined): void {
    this.state.errors = ref<AnswerErrors>({ ...this.state.errors, [questionId]: error });
  }

  private updateVisibleQuestions(): void {
    const { definition, inputs, locale } = this.state;
    this.state.visibleQuestions = ref(listVisibleQuestions(definition.questions, inputs, locale));
  }
}

function createInitialState(
  { definition, deviceLocale, hasWelcomePage }: AnswerSessionOptions,
  respondentIndex: number,
): AnswerSessionState {
  const locale = resolveLocale(definition.language, deviceLocale);
  const visibleQuestions = listVisibleQuestions(definition.questions, {}, locale);
  return {
    respondentIndex,
    page: hasWelcomePage ? 'welcome' : 'question',
    language: definition.language,
    locale,
    definition: ref(definition),
    inputs: ref<AnswerInputs>({}),
    errors: ref<AnswerErrors>({}),
    visibleQuestions: ref(visibleQuestions),
    currentQuestionId: visibleQuestions[0]?.id ?? null,
    lastMove: 'none',
    submitStatus: 'idle',
    pendingInputCount: 0,
  };
}
