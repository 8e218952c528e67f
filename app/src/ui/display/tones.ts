import type { ColorRole } from '../theme/colors';

/** Green is complete, yellow is unfinished or Pro, and red is an error or a deletion. */
export type Tone = 'neutral' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { container: ColorRole; content: ColorRole }> = {
  neutral: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
  success: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  warning: { container: 'tertiaryContainer', content: 'onTertiaryContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
};
