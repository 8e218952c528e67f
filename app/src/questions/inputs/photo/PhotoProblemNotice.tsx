import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KioskIcon } from '../../../formRenderer/controls/KioskIcon';
import { KioskText } from '../../../formRenderer/controls/KioskText';
import { useFieldBoxStyles } from '../../../formRenderer/controls/useFieldBoxStyles';
import { createRendererStyles, useRenderer } from '../../../formRenderer/RendererContext';
import { useAnnouncement } from '../../../ui';
import type { PhotoProblem } from './usePhotoAnswer';

interface PhotoProblemNoticeProps {
  problem: PhotoProblem;
  hasPhoto: boolean;
}

export function PhotoProblemNotice({ problem, hasPhoto }: PhotoProblemNoticeProps): ReactNode {
  const { metrics, translate } = useRenderer();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  useAnnouncement(translate(problem));
  return (
    <View style={[boxStyles.box, styles.notice]}>
      <KioskIcon name="camera-off-outline" color="textMuted" size={metrics.iconSize * 1.4} />
      <View style={styles.texts}>
        <KioskText variant="answer">{translate(problem)}</KioskText>
        {!hasPhoto && (
          <KioskText variant="help" color="textMuted">
            {translate('skipPhotoHint')}
          </KioskText>
        )}
      </View>
    </View>
  );
}

const useStyles = createRendererStyles(({ theme, metrics }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.padding,
    padding: metrics.padding,
    borderColor: theme.track,
  },
  texts: { flex: 1, gap: 2 },
}));
