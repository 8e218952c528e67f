import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../ui';

/** The text is visible, because a hidden typing error would make a backup unreadable. */
export function PassphraseField(props: ComponentProps<typeof TextField>): ReactNode {
  return (
    <TextField
      // These keyboards neither substitute typographic quotes nor suggest words.
      keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="done"
      {...props}
    />
  );
}
