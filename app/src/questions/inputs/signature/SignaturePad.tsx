import { SIGNATURE_ASPECT_RATIO, type Stroke } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KioskButton } from '../../../formRenderer/controls/KioskButton';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { useFieldBoxStyles } from '../../../formRenderer/controls/useFieldBoxStyles';
import { formatLongDate } from '../../../formRenderer/i18n/dateFormats';
import { createRendererStyles, useRenderer } from '../../../formRenderer/RendererContext';
import { getCurrentDate } from '../../../services/Clock';
import { useServices } from '../../../services/useServices';
import { spacing } from '../../../ui';
import { StrokeCanvas } from './StrokeCanvas';

/** The drawing area takes at most this fraction of the viewport's height. */
const MAX_HEIGHT_FRACTION = 0.34;
const MIN_MAX_WIDTH = 360;

interface SignaturePadProps {
  strokes: Stroke[];
  hasError: boolean;
  onChange(strokes: Stroke[]): void;
}

export function SignaturePad({ strokes, hasError, onChange }: SignaturePadProps): ReactNode {
  const { clock } = useServices();
  const { locale, translate } = useRenderer();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  return (
    <View style={[boxStyles.box, styles.pad, hasError && boxStyles.invalid]}>
      <View style={styles.header}>
        <KioskText aria-hidden variant="caption" color="textMuted" style={styles.title}>
          {translate('signature')}
        </KioskText>
        <KioskButton
          variant="tonal"
          label={translate('clear')}
          leadingIcon="eraser"
          onPress={() => onChange([])}
        />
      </View>
      <View>
        <View style={styles.baseline} />
        <StrokeCanvas strokes={strokes} onChange={onChange} />
      </View>
      <View style={styles.footer}>
        <KioskText aria-hidden variant="caption" color="textMuted">
          {translate('signatureHint')}
        </KioskText>
        <KioskText variant="caption" color="textMuted">
          {formatLongDate(getCurrentDate(clock), locale)}
        </KioskText>
      </View>
    </View>
  );
}

const useStyles = createRendererStyles(({ theme, metrics, viewport }) => ({
  pad: {
    maxWidth: Math.max(
      MIN_MAX_WIDTH,
      viewport.height * MAX_HEIGHT_FRACTION * SIGNATURE_ASPECT_RATIO,
    ),
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: metrics.padding,
    paddingEnd: metrics.padding / 2,
    paddingTop: metrics.padding / 2,
  },
  title: { flex: 1 },
  baseline: {
    position: 'absolute',
    right: metrics.padding,
    bottom: '15%',
    left: metrics.padding,
    height: 1,
    backgroundColor: theme.border,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: metrics.padding,
    paddingBottom: metrics.padding * 0.8,
  },
}));
