import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmDialog } from '../../ui';

/** Asks before the screen closes with changes that could not be stored. */
export function UnsavedChangesGuard({ hasSaveFailed }: { hasSaveFailed: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasSaveFailed, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title="Leave without your latest changes?"
      message="They couldn’t be saved, and will be lost if you leave now."
      confirmLabel="Leave"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
