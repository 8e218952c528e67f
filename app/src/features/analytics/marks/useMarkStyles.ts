import { createThemedStyles } from '../../../ui';

export type MarkTone = 'leading' | 'muted' | 'partial';

export const useMarkStyles = createThemedStyles(({ colors }) => ({
  leading: { backgroundColor: colors.primary },
  muted: { backgroundColor: colors.chartMuted },
  partial: {
    borderWidth: 1,
    borderColor: colors.chartWarning,
    backgroundColor: colors.chartPartial,
  },
}));

export function getMarkTone(count: number, siblings: { count: number }[]): MarkTone {
  return siblings.every((sibling) => sibling.count <= count) ? 'leading' : 'muted';
}
