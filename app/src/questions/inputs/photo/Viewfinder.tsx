import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KioskButton } from '../../../formRenderer/controls/KioskButton';
import { createRendererStyles, useRenderer } from '../../../formRenderer/RendererContext';
import type { CameraHandle, CameraViewProps } from '../../../services/Camera';
import { useServices } from '../../../services/useServices';
import { PhotoLayout } from './PhotoLayout';

interface ViewfinderProps {
  isBusy: boolean;
  onCapture(capturePhoto: () => Promise<string | undefined>): void;
  onClose(): void;
  onError(): void;
}

/** The in-app camera. A kiosk starts with the front camera, and staff with the back one. */
export function Viewfinder({ isBusy, onCapture, onClose, onError }: ViewfinderProps): ReactNode {
  const { CameraView } = useServices().camera;
  const { isStaffMode, translate } = useRenderer();
  const styles = useStyles();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraViewProps['facing']>(isStaffMode ? 'back' : 'front');
  return (
    <PhotoLayout
      picture={
        <>
          <CameraView
            ref={cameraRef}
            facing={facing}
            style={StyleSheet.absoluteFill}
            onError={onError}
          />
          <View style={styles.cornerButtons}>
            <KioskButton
              variant="outlined"
              label={translate('closeCamera')}
              leadingIcon="close"
              isLabelHidden
              isDisabled={isBusy}
              onPress={onClose}
              style={styles.cornerButton}
            />
            <KioskButton
              variant="outlined"
              label={translate('switchCamera')}
              leadingIcon="camera-flip-outline"
              isLabelHidden
              isDisabled={isBusy}
              onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
              style={styles.cornerButton}
            />
          </View>
        </>
      }
    >
      <KioskButton
        label={translate('takePhoto')}
        leadingIcon="camera"
        isBusy={isBusy}
        onPress={() => onCapture(async () => cameraRef.current?.capturePhoto())}
      />
    </PhotoLayout>
  );
}

const useStyles = createRendererStyles(({ theme, metrics }) => ({
  cornerButtons: {
    flex: 1,
    alignSelf: 'flex-end',
    justifyContent: 'space-between',
    padding: metrics.gap,
  },
  cornerButton: { borderColor: theme.surface, backgroundColor: theme.surface },
}));
