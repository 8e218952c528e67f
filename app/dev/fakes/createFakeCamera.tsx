import type { Camera } from '../../src/services/Camera';
import type { FileSystem } from '../../src/services/FileSystem';

export function createFakeCamera(files: FileSystem): Camera {
  void files;
  return {
    getAccess: async () => 'no_camera',
    requestAccess: async () => 'no_camera',
    CameraView: () => null,
  };
}
