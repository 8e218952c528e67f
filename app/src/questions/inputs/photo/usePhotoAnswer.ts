import { compact } from 'es-toolkit';
import { useContext, useEffect, useRef, useState } from 'react';
import { FormHostContext } from '../../../formRenderer/FormHostContext';
import { logError } from '../../../logError';
import { useServices } from '../../../services/useServices';
import { deleteAttachments } from '../../../storage/attachments';
import { importImage } from '../../../storage/importImage';
import type { InputProps } from '../InputProps';

const PHOTO_OPTIONS = { maxDimension: 1600, format: 'jpg' } as const;

/** Each value is also the key of its message. */
export type PhotoProblem = 'cameraDenied' | 'cameraMissing' | 'photoFailed';

interface PhotoAnswer {
  attachmentPath: string | null;
  problem: PhotoProblem | undefined;
  isCameraOpen: boolean;
  isBusy: boolean;
  openCamera(): void;
  closeCamera(): void;
  /** `getSourcePath` resolves to a temporary image file, or to `undefined` if the user cancels. */
  addPhoto(getSourcePath: () => Promise<string | undefined>): void;
  removePhoto(): void;
  reportProblem(problem: PhotoProblem): void;
}

export function usePhotoAnswer({ input, onChange }: InputProps): PhotoAnswer {
  const services = useServices();
  const { onPhotoDiscard, onInputPending } = useContext(FormHostContext);
  const [problem, setProblem] = useState<PhotoProblem>();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const attachmentPath = input?.kind === 'photo' ? input.attachmentPath : null;

  // A result that arrives after a reset must not reach the next respondent.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function replacePhoto(nextPath: string | null): void {
    onChange(nextPath === null ? undefined : { kind: 'photo', attachmentPath: nextPath });
    // A pending submit refuses the change, so either file can be the unused one.
    compact([attachmentPath, nextPath]).forEach((path) => onPhotoDiscard(path));
    setProblem(undefined);
    setIsCameraOpen(false);
  }

  function reportProblem(nextProblem: PhotoProblem): void {
    setProblem(nextProblem);
    setIsCameraOpen(false);
    if (isMounted.current && attachmentPath === null) {
      onChange({ kind: 'camera_unavailable' });
    }
  }

  async function requestCamera(): Promise<void> {
    const access = await services.camera.requestAccess();
    if (access === 'granted') {
      setProblem(undefined);
      setIsCameraOpen(true);
    } else {
      reportProblem(access === 'no_camera' ? 'cameraMissing' : 'cameraDenied');
    }
  }

  async function importPhoto(sourcePath: string | undefined): Promise<void> {
    if (sourcePath === undefined) {
      return;
    }
    const importedPath = await importImage(services, sourcePath, PHOTO_OPTIONS);
    if (isMounted.current) {
      replacePhoto(importedPath);
    } else {
      await deleteAttachments(services.files, [importedPath]);
    }
  }

  function trackOperation(operation: Promise<void>): Promise<void> {
    setIsBusy(true);
    return operation
      .catch((error: unknown) => {
        logError('Adding a photo failed', error);
        reportProblem('photoFailed');
      })
      .finally(() => setIsBusy(false));
  }

  return {
    attachmentPath,
    problem,
    isCameraOpen,
    isBusy,
    openCamera: () => void trackOperation(requestCamera()),
    closeCamera: () => setIsCameraOpen(false),
    addPhoto: (getSourcePath) => onInputPending(trackOperation(getSourcePath().then(importPhoto))),
    removePhoto: () => replacePhoto(null),
    reportProblem,
  };
}
