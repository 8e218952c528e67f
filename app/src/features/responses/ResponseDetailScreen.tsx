import type { FormResponse, FormVersion, ResponseQuery } from '@form-kiosk/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { listFormVersions } from '../../database/formVersions';
import { findResponse } from '../../database/responses';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/useServices';
import {
  ActionBar,
  AppBar,
  createThemedStyles,
  QueryView,
  Screen,
  ScreenContent,
  StateView,
  useLayout,
} from '../../ui';
import { DeleteResponsesDialog } from './DeleteResponsesDialog';
import { AnswerList } from './detail/AnswerList';
import { ResponseActions } from './detail/ResponseActions';
import { ResponseHeading } from './detail/ResponseHeading';
import { ResponseOrigin } from './detail/ResponseOrigin';
import { ResponseStepper } from './detail/ResponseStepper';
import { getResponseVersion } from './getResponseVersion';
import { useAdjacentResponses } from './useAdjacentResponses';
import { useResponsePages } from './useResponsePages';

export function ResponseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ResponseDetail'>): ReactNode {
  const { responseId, query } = route.params;
  const { database } = useServices();
  const detail = useQuery({
    queryKey: ['responseDetail', responseId],
    async queryFn() {
      const response = await findResponse(database, responseId);
      if (response === undefined) {
        return null;
      }
      return { response, versions: await listFormVersions(database, response.formId) };
    },
    placeholderData: keepPreviousData,
    // A response never changes, and stays on screen while the screen closes after its deletion.
    staleTime: 'static',
  });

  if (detail.data) {
    const listQuery = query ?? { formId: detail.data.response.formId };
    return <LoadedResponseScreen {...detail.data} query={listQuery} navigation={navigation} />;
  }
  return (
    <Screen>
      <AppBar title="Response" onBack={navigation.goBack} />
      <QueryView query={detail} subject="this response">
        {() => (
          <StateView
            kind="empty"
            title="This response was deleted"
            message="It is no longer on this device."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface LoadedResponseScreenProps extends Pick<ScreenProps<'ResponseDetail'>, 'navigation'> {
  response: FormResponse;
  versions: FormVersion[];
  /** The list through which Previous and Next step. */
  query: ResponseQuery;
}

function LoadedResponseScreen(props: LoadedResponseScreenProps): ReactNode {
  const { response, versions, query, navigation } = props;
  const styles = useStyles();
  const { isCompact } = useLayout();
  const adjacent = useAdjacentResponses(useResponsePages(query), response.id);
  const [idsToDelete, setIdsToDelete] = useState<string[]>();
  const version = getResponseVersion(response, versions);
  const showResponse = (responseId: string): void => navigation.setParams({ responseId });
  const actions = (
    <ResponseActions responseId={response.id} onDelete={() => setIdsToDelete([response.id])} />
  );

  return (
    <Screen>
      <View testID="response-detail" style={styles.fill}>
        <AppBar
          title="Response"
          onBack={navigation.goBack}
          actions={
            <>
              <ResponseStepper {...adjacent} variant="plain" onSelect={showResponse} />
              {/* Without a column around them, Yoga would stretch the actions over Back. */}
              {!isCompact && <View>{actions}</View>}
            </>
          }
        />
        <ScreenContent key={response.id} style={styles.content}>
          <ResponseHeading response={response} version={version} />
          <View style={styles.answers}>
            <AnswerList response={response} definition={version.definition} />
          </View>
          <ResponseOrigin response={response} versionLabel={version.label} />
        </ScreenContent>
        {isCompact && <ActionBar>{actions}</ActionBar>}
      </View>
      <DeleteResponsesDialog
        responseIds={idsToDelete}
        onDismiss={() => setIdsToDelete(undefined)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { maxWidth: 800 },
  answers: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.outlineVariant },
}));
