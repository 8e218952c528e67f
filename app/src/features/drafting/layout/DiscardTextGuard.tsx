import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { ConfirmDialog } from '../../../ui';

/** Asks before Back, Android Back or an edge swipe discards typed text. */
export function DiscardTextGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    // Opening a new form in the editor resets the stack.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title="Discard your text?"
      message="What you entered here isn’t saved."
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
