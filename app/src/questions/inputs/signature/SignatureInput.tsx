import type { ReactNode } from 'react';
import type { InputProps } from '../InputProps';
import { SignaturePad } from './SignaturePad';

export function SignatureInput({ input, error, onChange }: InputProps): ReactNode {
  return (
    <SignaturePad
      strokes={input?.kind === 'signature' ? input.strokes : []}
      hasError={error !== undefined}
      onChange={(strokes) =>
        onChange(strokes.length === 0 ? undefined : { kind: 'signature', strokes })
      }
    />
  );
}
