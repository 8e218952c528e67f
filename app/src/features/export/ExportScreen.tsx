import type { ReactNode } from 'react';
import { ProGate } from '../../entitlement/ProGate';
import type { ScreenProps } from '../../navigation/routes';
import { useFormSummaries } from '../../queries/formQueries';
import { AppBar, QueryView, Screen, StateView } from '../../ui';
import { ExportForm } from './ExportForm';
import { ExportSkeleton } from './ExportSkeleton';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const formsQuery = useFormSummaries();
  const emptyView = (
    <StateView
      kind="empty"
      headingLevel={1}
      title="Nothing to export yet"
      message="Launch the kiosk to collect responses, then come back for your spreadsheet."
      action={{ label: 'Back to the form', onPress: navigation.goBack }}
    />
  );
  return (
    <Screen>
      <AppBar isModal onBack={navigation.goBack} />
      <ProGate
        title="Export is part of Pro"
        message="Take your responses to any spreadsheet as CSV or Excel, with their signatures and photos."
      >
        <QueryView query={formsQuery} subject="your forms" skeleton={<ExportSkeleton />}>
          {(forms) =>
            forms.some((form) => form.responseCount > 0) ? (
              <ExportForm forms={forms} initialFilter={route.params} />
            ) : (
              emptyView
            )
          }
        </QueryView>
      </ProGate>
    </Screen>
  );
}
