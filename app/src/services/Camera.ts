import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraAccess = 'granted' | 'undetermined' | 'denied' | 'no_camera';

export interface CameraHandle {
  /** Returns the path of a temporary image file that the caller deletes. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** A device with one camera uses it for both values. */
  facing: 'front' | 'back';
  style: StyleProp<ViewStyle>;
  onError(): void;
}

export interface Camera {
  getAccess(): Promise<CameraAccess>;
  /** Shows the system's permission prompt if access is undetermined. */
  requestAccess(): Promise<CameraAccess>;
  /** A live view inside the app. Render it only while access is granted. */
  CameraView: ComponentType<CameraViewProps>;
}
