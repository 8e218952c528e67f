import type { ResponseStatus } from './response';
import type { ResponseFilter } from './responseFilter';

/** Selects the responses that a question's counters count, such as those behind a chart's bar. */
export interface CounterSelection {
  questionId: string;
  versionIds: string[];
  /** `CounterKey` metrics. No response may contribute to more than one of them. */
  metrics: string[];
}

/** Everything that can narrow a list of responses. */
export interface ResponseQuery extends ResponseFilter {
  status?: ResponseStatus;
  /** As typed. */
  searchText?: string;
  counter?: CounterSelection;
}
