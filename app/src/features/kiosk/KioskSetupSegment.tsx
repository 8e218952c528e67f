import type { ReactNode } from 'react';
import { useProAccess } from '../../entitlement/useProAccess';
import { FormSegmentLayout } from '../../navigation/FormSegmentLayout';
import { useLaunchKiosk } from '../../navigation/useLaunchKiosk';
import { ActionBar, Button, QueryView, useLayout } from '../../ui';
import { SetupContent } from './setup/SetupContent';
import { useKioskSetup } from './setup/useKioskSetup';

export function KioskSetupSegment({ formId }: { formId: string }): ReactNode {
  const { isCompact } = useLayout();
  const { hasProAccess } = useProAccess();
  const launchKiosk = useLaunchKiosk();
  const setupQuery = useKioskSetup(formId);
  const launchButton = (
    <Button
      label="Launch kiosk"
      icon="play"
      variant="filled"
      isProminent={isCompact}
      shouldGrow={isCompact}
      isLocked={!hasProAccess}
      onPress={() => launchKiosk(formId)}
    />
  );
  return (
    <FormSegmentLayout actions={!isCompact && launchButton}>
      <QueryView query={setupQuery} subject="the kiosk settings">
        {(setup) => (
          <>
            <SetupContent key={formId} setup={setup} />
            {isCompact && <ActionBar>{launchButton}</ActionBar>}
          </>
        )}
      </QueryView>
    </FormSegmentLayout>
  );
}
