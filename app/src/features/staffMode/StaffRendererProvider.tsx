import { noop } from 'es-toolkit';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { FormHostContext, RendererProvider, type FormHost } from '../../formRenderer';
import { KIOSK_THEMES, useAppTheme, type KioskTheme } from '../../ui';
import type { StaffEntry } from './StaffEntry';

export const MAX_COLUMN_WIDTH = 680;

/** Gives the kiosk's inputs the admin area's colours and sizes. */
export function StaffRendererProvider({
  entry,
  children,
}: PropsWithChildren<{ entry: StaffEntry }>): ReactNode {
  const { colors, dark } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const theme = useMemo(
    (): KioskTheme => ({
      ...KIOSK_THEMES.pine,
      isDark: dark,
      background: colors.background,
      surface: colors.surface,
      text: colors.onSurface,
      textMuted: colors.onSurfaceVariant,
      accent: colors.primary,
      onAccent: colors.onPrimary,
      border: colors.outline,
      track: colors.outlineVariant,
      error: colors.error,
    }),
    [colors, dark],
  );
  const host = useMemo(
    (): FormHost => ({
      isInteractive: true,
      onActivity: noop,
      onInputPending: (operation) => void entry.session.trackPendingInput(operation),
      onPhotoDiscard: (attachmentPath) => void entry.deletePhoto(attachmentPath),
    }),
    [entry],
  );
  return (
    <RendererProvider
      theme={theme}
      textSize="admin"
      language={entry.session.state.language}
      viewport={{ width: Math.min(width, MAX_COLUMN_WIDTH), height }}
    >
      <FormHostContext value={host}>{children}</FormHostContext>
    </RendererProvider>
  );
}
