import type { ReactNode } from 'react';
import { ProGate } from '../../entitlement/ProGate';
import type { ScreenProps } from '../../navigation/routes';
import { useFormSummaries } from '../../queries/formQueries';
import { AppBar, QueryView, Screen } from '../../ui';
import { ExportForm } from './ExportForm';
import { ExportSkeleton } from './ExportSkeleton';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const formsQuery = useFormSummaries();
  return (
    <Screen>
      <AppBar isModal onBack={navigation.goBack} />
      <ProGate
        title="Export is part of Pro"
        message="Save responses as CSV or Excel, with their signatures and photos."
      >
        <QueryView query={formsQuery} subject="your forms" skeleton={<ExportSkeleton />}>
          {(forms) => <ExportForm forms={forms} initialFilter={route.params} />}
        </QueryView>
      </ProGate>
    </Screen>
  );
}
