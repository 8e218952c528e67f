import { noop } from 'es-toolkit';
import { createContext } from 'react';

/** What the inputs and pages need from the feature that shows them. */
export interface FormHost {
  /** Called when the respondent touches, types, scrolls or draws. */
  onActivity(): void;
  /** Deletes the file at `attachmentPath`, unless an input refers to it. */
  onPhotoDiscard(attachmentPath: string): void;
  /** Keeps the respondent on the page until `operation`, which produces an input, has ended. */
  onInputPending(operation: Promise<void>): void;
  /** Whether a page takes focus and makes room for the keyboard. */
  isInteractive: boolean;
}

/** The default suits a page that is only displayed, such as a miniature. */
export const FormHostContext = createContext<FormHost>({
  onActivity: noop,
  onPhotoDiscard: noop,
  onInputPending: noop,
  isInteractive: false,
});
