import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';
import type { Camera, CameraAccess } from '../services/Camera';
import { CameraView } from './CameraView';

const ACCESS_BY_PERMISSION_STATUS: Record<PermissionStatus, CameraAccess> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

async function getAccess(): Promise<CameraAccess> {
  const { cameraDevices } = await VisionCamera.createDeviceFactory();
  if (cameraDevices.length === 0) {
    return 'no_camera';
  }
  return ACCESS_BY_PERMISSION_STATUS[VisionCamera.cameraPermissionStatus];
}

async function requestAccess(): Promise<CameraAccess> {
  const access = await getAccess();
  if (access !== 'undetermined') {
    return access;
  }
  // After a first refusal, Android's status is still `not-determined`, so the result decides.
  const isGranted = await VisionCamera.requestCameraPermission();
  return isGranted ? 'granted' : 'denied';
}

export const camera: Camera = { getAccess, requestAccess, CameraView };
