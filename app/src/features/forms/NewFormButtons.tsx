import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useOpenNewForm } from '../../navigation/useOpenNewForm';
import { Button } from '../../ui';

export function NewFormButtons({ shouldGrow }: { shouldGrow?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const openNewForm = useOpenNewForm();
  const sizeProps = { shouldGrow, isProminent: shouldGrow };
  return (
    <>
      <Button label="New blank" icon="plus" {...sizeProps} onPress={openNewForm} />
      <Button
        label="New with AI"
        icon="auto-fix"
        variant="filled"
        {...sizeProps}
        onPress={() => navigation.navigate('AiDraft')}
      />
    </>
  );
}
