import type { ResponseQuery } from '@form-kiosk/domain';
import { hashKey } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useResponseCounts } from '../../responseFilters/useResponseCounts';
import { QueryView, SidePane, spacing, Text, useLayout } from '../../ui';
import { DeleteResponsesDialog } from './DeleteResponsesDialog';
import { ResponseDetailPane } from './detail/ResponseDetailPane';
import { ResponseStepper } from './detail/ResponseStepper';
import { MatchSummary } from './list/MatchSummary';
import { ResponseList } from './list/ResponseList';
import { useAdjacentResponses } from './useAdjacentResponses';
import { useResponsePages } from './useResponsePages';

const LIST_PANE_WIDTH = 440;

interface ResponseBrowserProps {
  query: ResponseQuery;
  /** Fixed above the list. */
  header: ReactNode;
  emptyView: ReactNode;
  /** If defined, the list starts with the number of matches and a "Clear filters" button. */
  onClearFilters?(): void;
}

/** The responses that match `query`. The detail is beside the list if it fits, otherwise pushed. */
export function ResponseBrowser(props: ResponseBrowserProps): ReactNode {
  const { query, header, emptyView, onClearFilters } = props;
  const navigation = useAppNavigation();
  const { gutter, isExpanded, isShort } = useLayout();
  const pages = useResponsePages(query);
  // Counting a search scans every response, so it waits until the first page has loaded.
  const counts = useResponseCounts(query, pages.data !== undefined && !pages.isPlaceholderData);
  const [openedId, setOpenedId] = useState<string>();
  const [idToDelete, setIdToDelete] = useState<string>();

  const responses = pages.data?.responses ?? [];
  const selectedResponse = isExpanded
    ? (responses.find(({ id }) => id === openedId) ?? responses[0])
    : undefined;
  const adjacent = useAdjacentResponses(pages, selectedResponse?.id);

  function openResponse(responseId: string): void {
    Keyboard.dismiss();
    setOpenedId(responseId);
    if (!isExpanded) {
      navigation.navigate('ResponseDetail', { responseId, query });
    }
  }

  function selectAdjacentResponse(): void {
    if (idToDelete === selectedResponse?.id) {
      setOpenedId(adjacent.nextId ?? adjacent.previousId);
    }
  }

  return (
    <View style={styles.panes}>
      <View style={isExpanded ? styles.listPane : styles.fill}>
        <View style={[{ paddingHorizontal: gutter }, isShort && styles.shortHeader]}>{header}</View>
        <QueryView query={pages} subject="the responses">
          {(loaded) =>
            loaded.responses.length === 0 ? (
              emptyView
            ) : (
              <ResponseList
                // A new query starts at the top, with no row swiped open.
                key={hashKey([loaded.query])}
                loaded={loaded}
                pages={pages}
                countsByDate={counts.data?.countsByDate}
                selectedId={selectedResponse?.id}
                header={
                  onClearFilters && (
                    <MatchSummary matchCount={counts.data?.totalCount} onClear={onClearFilters} />
                  )
                }
                onOpen={openResponse}
                onDelete={setIdToDelete}
              />
            )
          }
        </QueryView>
      </View>
      {isExpanded && (
        <SidePane contentStyle={styles.detailPane}>
          {selectedResponse && pages.data && (
            <ResponseDetailPane
              response={selectedResponse}
              versions={pages.data.versions}
              stepper={<ResponseStepper {...adjacent} variant="outlined" onSelect={setOpenedId} />}
              onDelete={() => setIdToDelete(selectedResponse.id)}
            />
          )}
          {pages.data?.responses.length === 0 && (
            <Text variant="bodyLarge" color="onSurfaceVariant" style={styles.emptyDetail}>
              No response selected
            </Text>
          )}
        </SidePane>
      )}
      <DeleteResponsesDialog
        responseIds={idToDelete === undefined ? undefined : [idToDelete]}
        onDismiss={() => setIdToDelete(undefined)}
        onDeleted={selectAdjacentResponse}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  shortHeader: { paddingTop: spacing.xs },
  listPane: { width: LIST_PANE_WIDTH, paddingTop: spacing.lg },
  detailPane: { paddingHorizontal: spacing.xxl, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  emptyDetail: { margin: 'auto' },
});
