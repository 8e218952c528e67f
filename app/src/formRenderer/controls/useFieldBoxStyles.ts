import { createRendererStyles } from '../RendererContext';

/** The outlined box of text fields, date fields, scale cells and the signature pad. */
export const useFieldBoxStyles = createRendererStyles(({ theme, metrics }) => ({
  box: {
    minHeight: metrics.fieldHeight,
    borderWidth: metrics.borderWidth,
    borderColor: theme.border,
    borderRadius: metrics.radius,
    backgroundColor: theme.surface,
  },
  // The inset shadow thickens the border without moving the content.
  focused: { borderColor: theme.accent, boxShadow: `inset 0 0 0 1px ${theme.accent}` },
  invalid: { borderColor: theme.error, boxShadow: `inset 0 0 0 1px ${theme.error}` },
}));
