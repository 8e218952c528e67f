import type { FormDefinition } from '../../forms';
import type { KioskSettings } from '../../kiosk';
import type { FormResponse } from '../../responses';

export interface ResponseDocument {
  response: FormResponse;
  /** The definition of the response's own version, in its base language. */
  definition: FormDefinition;
  versionName: string;
  settings: Pick<KioskSettings, 'businessName' | 'logoPath'>;
  /** The `data:` URIs of the logo, the signatures and the photos, by attachment path. */
  imageUris: Map<string, string>;
}
