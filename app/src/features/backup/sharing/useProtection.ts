import {
  buildPassphrase,
  findPassphraseProblem,
  GENERATED_PASSPHRASE_LENGTH,
} from '@form-kiosk/domain';
import { useState } from 'react';
import { useServices } from '../../../services/useServices';

export type ProtectionMode = 'generated' | 'custom' | 'none';

export interface Protection {
  mode: ProtectionMode;
  setMode(mode: ProtectionMode): void;
  customText: string;
  setCustomText(text: string): void;
  /** Absent if `mode` is `none`. */
  passphrase: string | undefined;
  /** Present from a failed `validate` until the text changes. */
  error: string | undefined;
  validate(): boolean;
}

export function useProtection(): Protection {
  const { crypto } = useServices();
  const [mode, setMode] = useState<ProtectionMode>('generated');
  const [generatedText] = useState(() =>
    buildPassphrase(crypto.getRandomBytes(GENERATED_PASSPHRASE_LENGTH)),
  );
  const [customText, setCustomText] = useState('');
  const [error, setError] = useState<string>();
  const passphrases = { generated: generatedText, custom: customText.trim(), none: undefined };

  return {
    mode,
    setMode,
    customText,
    setCustomText(text) {
      setCustomText(text);
      setError(undefined);
    },
    passphrase: passphrases[mode],
    error,
    validate() {
      const problem = mode === 'custom' ? findPassphraseProblem(passphrases.custom) : undefined;
      setError(problem);
      return problem === undefined;
    },
  };
}
