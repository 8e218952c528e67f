import { buildSummaryOptions, getLocalDate } from '@form-kiosk/domain';
import type { FormResponse, LocalDate } from '@form-kiosk/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSkeleton, Notice, spacing } from '../../../ui';
import type { LoadedResponses, ResponsePages } from '../useResponsePages';
import { DayHeader } from './DayHeader';
import { ResponseRow } from './ResponseRow';
import { SwipeToDelete } from './SwipeToDelete';

type ListItem =
  { kind: 'day'; key: LocalDate } | { kind: 'response'; key: string; response: FormResponse };

interface ResponseListProps {
  loaded: LoadedResponses;
  pages: ResponsePages;
  countsByDate: Record<LocalDate, number> | undefined;
  selectedId: string | undefined;
  header: ReactElement | undefined;
  onOpen(responseId: string): void;
  onDelete(responseId: string): void;
}

export function ResponseList(props: ResponseListProps): ReactNode {
  const { loaded, pages, countsByDate, selectedId, header, onOpen, onDelete } = props;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [swipedId, setSwipedId] = useState<string>();
  const items = useMemo(() => buildListItems(loaded.responses), [loaded.responses]);
  const summaryOptions = useMemo(() => buildSummaryOptions(loaded.query), [loaded.query]);
  const dayIndices = useMemo(
    () => items.flatMap((item, index) => (item.kind === 'day' ? [index] : [])),
    [items],
  );

  const scrollToResponse = useEffectEvent((responseId: string | undefined) => {
    const index = items.findIndex((item) => item.key === responseId);
    if (listRef.current !== null && index !== -1) {
      scrollIntoView(listRef.current, index);
    }
  });
  useEffect(() => scrollToResponse(selectedId), [selectedId]);

  function requestDeletion(responseId: string): void {
    setSwipedId(undefined);
    onDelete(responseId);
  }

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item.kind === 'day') {
      return <DayHeader localDate={item.key} responseCount={countsByDate?.[item.key]} />;
    }
    const isAboveSelection = selectedId !== undefined && items[index + 1]?.key === selectedId;
    return (
      <SwipeToDelete
        itemId={item.key}
        isOpen={item.key === swipedId}
        onOpen={() => setSwipedId(item.key)}
        onClose={() => setSwipedId((id) => (id === item.key ? undefined : id))}
        onDelete={() => requestDeletion(item.key)}
      >
        <ResponseRow
          response={item.response}
          versions={loaded.versions}
          summaryOptions={summaryOptions}
          isSelected={item.key === selectedId}
          hasDivider={item.key !== selectedId && !isAboveSelection}
          onOpen={() => onOpen(item.key)}
          onDelete={() => requestDeletion(item.key)}
        />
      </SwipeToDelete>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        stickyHeaderIndices={dayIndices}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={<NextPageFooter pages={pages} />}
        onEndReached={() => pages.hasNextPage && void pages.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        onScrollBeginDrag={() => setSwipedId(undefined)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

function NextPageFooter({ pages }: { pages: ResponsePages }): ReactNode {
  if (pages.isFetchNextPageError) {
    return (
      <Notice
        tone="error"
        title="Couldn’t load more responses"
        actions={[{ label: 'Try again', onPress: () => void pages.fetchNextPage() }]}
        style={styles.notice}
      />
    );
  }
  return pages.isFetchingNextPage && <ListSkeleton />;
}

function buildListItems(responses: FormResponse[]): ListItem[] {
  const responsesByDate = groupBy(responses, (response) =>
    getLocalDate(response.submittedAt, response.utcOffsetMinutes),
  );
  return Object.entries(responsesByDate).flatMap(([localDate, dayResponses]): ListItem[] => [
    { kind: 'day', key: localDate },
    ...dayResponses.map((response): ListItem => ({ kind: 'response', key: response.id, response })),
  ]);
}

function scrollIntoView(list: FlashListRef<ListItem>, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const isMeasured = endIndex > startIndex;
  // The first and the last visible item may be cut off.
  if (isMeasured && (index <= startIndex || index >= endIndex)) {
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.xxs, overflow: 'hidden' },
  notice: { margin: spacing.lg },
});
