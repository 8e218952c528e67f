import type { ResponseFilter } from '@form-kiosk/domain';
import type { ReactNode } from 'react';
import { useProAccess } from '../entitlement/useProAccess';
import { useAppNavigation } from '../navigation/routes';
import { Button, IconButton, ProBadge, useLayout } from '../ui';

/** The app bar action that opens Export with `filter`. */
export function ExportButton({ filter }: { filter: ResponseFilter }): ReactNode {
  const navigation = useAppNavigation();
  const { isCompact, isShort } = useLayout();
  const { hasProAccess, runWithProAccess } = useProAccess();
  const buttonProps = {
    label: 'Export',
    icon: 'tray-arrow-up',
    onPress: () => runWithProAccess(() => navigation.navigate('Export', filter)),
  } as const;

  if (isCompact || isShort) {
    return (
      <>
        {!hasProAccess && <ProBadge />}
        <IconButton {...buttonProps} />
      </>
    );
  }
  return <Button {...buttonProps} isLocked={!hasProAccess} />;
}
