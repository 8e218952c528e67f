import type { ReactNode } from 'react';
import { useProAccess } from '../../../entitlement/useProAccess';
import { useAppNavigation } from '../../../navigation/routes';
import { Button, ListRow } from '../../../ui';

export function FillInRow({ formId }: { formId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { hasProAccess, runWithProAccess } = useProAccess();
  return (
    <ListRow
      title="Answering it yourself?"
      description="Staff can fill in this form without the kiosk."
      trailing={
        <Button
          label="Fill in"
          isLocked={!hasProAccess}
          onPress={() => runWithProAccess(() => navigation.navigate('FillIn', { formId }))}
        />
      }
    />
  );
}
