import { noop } from 'es-toolkit';
import { createContext } from 'react';

/** What the inputs and pages need from the feature that shows them. */
export interface FormHost {
  /** Called when the respondent touches, types, scrolls or draws. */
  onActivity(): void;
  /** Called once no input refers to `attachmentPath`. The host deletes the file. */
  onPhotoDiscard(attachmentPath: string): void;
  /** Whether a page takes focus and makes room for the keyboard. */
  isInteractive: boolean;
}

/** The default suits a page that is only displayed, such as a miniature. */
export const FormHostContext = createContext<FormHost>({
  onActivity: noop,
  onPhotoDiscard: noop,
  isInteractive: false,
});
