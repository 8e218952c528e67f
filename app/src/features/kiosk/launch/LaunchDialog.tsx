import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import { Dialog, type ButtonProps } from '../../../ui';
import type { PausedLaunch } from './useLaunchFlow';

interface LaunchDialogProps {
  pausedLaunch: PausedLaunch | undefined;
  onSetPin(): void;
  onCancel(): void;
}

interface DialogContent {
  title: string;
  message: string;
  secondaryAction?: ButtonProps;
  mainAction: ButtonProps;
}

/** Describes the launch blocker, and offers the actions that remove or accept it. */
export function LaunchDialog({ pausedLaunch, onSetPin, onCancel }: LaunchDialogProps): ReactNode {
  const navigation = useAppNavigation();

  function openEditor(formId: string): void {
    onCancel();
    navigation.navigate('Form', { formId, segment: 'questions' });
  }

  const content = pausedLaunch && getDialogContent(pausedLaunch, { onSetPin, onEdit: openEditor });
  const actions: ButtonProps[] = [{ label: 'Cancel', variant: 'text', onPress: onCancel }];
  if (content?.secondaryAction !== undefined) {
    actions.push({ ...content.secondaryAction, isDisabled: pausedLaunch?.isBusy });
  }
  if (content !== undefined) {
    actions.push({ ...content.mainAction, variant: 'filled', isBusy: pausedLaunch?.isBusy });
  }

  return (
    <Dialog
      isVisible={content !== undefined}
      onDismiss={onCancel}
      title={content?.title ?? 'Launch kiosk'}
      message={content?.message}
      actions={actions}
    />
  );
}

function getDialogContent(
  launch: PausedLaunch,
  { onSetPin, onEdit }: { onSetPin(): void; onEdit(formId: string): void },
): DialogContent {
  const { blocker } = launch;
  const publishAction = { label: 'Publish and launch', onPress: launch.publishAndLaunch };
  const editAction = { label: 'Edit form', onPress: () => onEdit(launch.formId) };

  switch (blocker.status) {
    case 'archived':
      return {
        title: 'This form is archived',
        message: 'An archived form doesn’t collect responses.',
        mainAction: { label: 'Unarchive and launch', onPress: launch.unarchiveAndLaunch },
      };
    case 'unpublished':
      return {
        title: 'This form isn’t published yet',
        message: blocker.isPublishable
          ? 'The kiosk shows the published form. You can still edit it afterwards.'
          : 'The kiosk shows the published form. Finish it in the editor, then publish it.',
        mainAction: blocker.isPublishable ? publishAction : editAction,
      };
    case 'changed':
      return {
        title: 'Your latest changes aren’t published',
        message: blocker.isPublishable
          ? `People will see v${blocker.versionName} unless you publish them.`
          : `They aren’t ready to publish, so people will see v${blocker.versionName}.`,
        secondaryAction: {
          label: `Launch v${blocker.versionName}`,
          onPress: launch.acceptBlocker,
        },
        mainAction: blocker.isPublishable ? publishAction : editAction,
      };
    case 'no_pin':
      return {
        title: 'Protect the kiosk with a PIN?',
        message:
          'You leave the kiosk by holding the top-right corner for 3 seconds. Without a PIN, anyone can do that and read your responses.',
        secondaryAction: { label: 'Launch without PIN', onPress: launch.acceptBlocker },
        mainAction: { label: 'Set PIN', onPress: onSetPin },
      };
    case 'no_camera_access':
      return {
        title: blocker.hasCamera ? 'Camera access is off' : 'This device has no camera',
        message: 'This form asks for a photo, and people won’t be able to take one.',
        secondaryAction: { label: 'Launch anyway', onPress: launch.acceptBlocker },
        mainAction: blocker.hasCamera
          ? { label: 'Open Settings', onPress: () => void Linking.openSettings() }
          : editAction,
      };
  }
}
