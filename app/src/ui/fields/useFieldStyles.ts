import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { typography } from '../theme/typography';

/** The outlined box and the text input that all admin fields share. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  paddedBox: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  hairlineBox: { borderColor: colors.outlineVariant },
  // The inset shadow thickens the border without moving the content.
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  value: { flexGrow: 1, flexShrink: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: 11,
    // A line height would shift single-line text off centre on iOS.
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.onSurface,
  },
}));
