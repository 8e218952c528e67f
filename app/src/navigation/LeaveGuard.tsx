import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../ui';
import { useAppNavigation } from './routes';

interface LeaveGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** Asks before Back, Android Back or an edge swipe closes a screen with unsaved input. */
export function LeaveGuard({ isActive, ...dialogProps }: LeaveGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isActive, ({ data: { action } }) => {
    // Opening a new form in the editor resets the stack.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible={blockedAction !== undefined}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
