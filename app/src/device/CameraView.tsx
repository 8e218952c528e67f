import { useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraDevices,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../services/Camera';
import { moveToTemporaryDirectory } from './moveToTemporaryDirectory';

export function CameraView({ ref, facing, style, onError }: CameraViewProps): ReactNode {
  const preferredDevice = useCameraDevice(facing);
  const [firstDevice] = useCameraDevices();
  const device = preferredDevice ?? firstDevice;
  const photoOutput = usePhotoOutput({
    // The default on iOS is HEIC, which Skia cannot decode.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return moveToTemporaryDirectory(filePath);
      },
    }),
    [photoOutput],
  );

  // The list of devices loads asynchronously.
  if (device === undefined) {
    return <View style={style} />;
  }
  return (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput]}
      orientationSource="interface"
      // Android's default SurfaceView ignores the rounded corners and opacity of its ancestors.
      implementationMode="compatible"
      resizeMode="cover"
      style={style}
      onError={onError}
    />
  );
}
