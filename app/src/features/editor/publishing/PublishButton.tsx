import { hasSameDefinition } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../ui';
import type { DraftWrite } from '../saving/useSaveDraft';
import { useEditorSelector } from '../state/EditorStoreContext';
import { useStoredForm } from '../state/StoredFormContext';

interface PublishButtonProps extends Pick<ButtonProps, 'shouldGrow' | 'isProminent' | 'style'> {
  publish: DraftWrite;
}

export function PublishButton({ publish, ...sizeProps }: PublishButtonProps): ReactNode {
  const { publishedVersion, nextVersionNumber } = useStoredForm();
  const isUpToDate = useEditorSelector(
    ({ definition }) =>
      publishedVersion !== undefined && hasSameDefinition(definition, publishedVersion.definition),
  );
  const actionLabel = publishedVersion === undefined ? 'Publish' : `Publish v${nextVersionNumber}`;
  return (
    <Button
      {...sizeProps}
      label={isUpToDate ? 'Published' : actionLabel}
      icon={isUpToDate ? 'check' : undefined}
      variant="filled"
      isDisabled={isUpToDate}
      isBusy={publish.isBusy}
      onPress={publish.run}
    />
  );
}
