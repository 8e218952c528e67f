import type { FormDefinition } from '../../forms';
import type { KioskSettings } from '../../kiosk';
import type { FormResponse } from '../../responses';

/** Returns the kiosk's own wording for a control, in one language. */
export type TranslateControl = (key: 'yes' | 'no' | 'other' | 'agree') => string;

export interface ResponseDocument {
  response: FormResponse;
  /** The definition of the response's own version, in its base language. */
  definition: FormDefinition;
  versionName: string;
  settings: Pick<KioskSettings, 'businessName' | 'logoPath'>;
  /** The `data:` URIs of the logo, the signatures and the photos, by attachment path. */
  imageUris: Map<string, string>;
  /** For the respondent's language. */
  translateControl: TranslateControl;
  /** For the base language. */
  translateSourceControl: TranslateControl;
}
