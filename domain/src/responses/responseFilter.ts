import type { LocalDate } from '../time';

/** The filter that the response list, analytics and exports share. Both dates are inclusive. */
export interface ResponseFilter {
  formId: string;
  versionId?: string;
  startDate?: LocalDate;
  endDate?: LocalDate;
}
