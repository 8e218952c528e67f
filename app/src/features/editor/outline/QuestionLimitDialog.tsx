import { LIMITS } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { Dialog } from '../../../ui';
import { useEditorSnapshot, useEditorStore } from '../state/EditorStoreContext';

export function QuestionLimitDialog(): ReactNode {
  const { closeOverlay } = useEditorStore();
  const { overlay } = useEditorSnapshot();
  return (
    <Dialog
      title="This form is full"
      message={`A form can have at most ${LIMITS.questionCount} questions. Delete one to add another.`}
      isVisible={overlay?.kind === 'questionLimit'}
      onDismiss={closeOverlay}
      actions={[{ label: 'OK', variant: 'filled', onPress: closeOverlay }]}
    />
  );
}
