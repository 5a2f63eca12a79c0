import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator } from 'react-native';

import { useScrollProps } from '../../hooks/useScrollProps';
import { useUiState } from '../../stores/services';
import { colors } from '../../theme';
import { Column } from './Column';
import { OutdatedNotice } from './OutdatedNotice';
import { CardShapes } from './Placeholder';
import { QueryStatus } from './QueryStatus';

/** A query's entries as a list that pages, refreshes, and shows when it is empty or has failed. */
export function CardList({
  query,
  entries,
  hero,
  header,
  footer,
  empty,
  hidesAge,
  cardShape,
  renderCard,
}) {
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  const isOnline = useUiState((state) => state.isOnline);
  const isOutdated = Boolean(query.data) && (Boolean(query.error) || !isOnline) && !hidesAge;

  return (
    <FlashList
      {...scrollProps}
      data={entries ?? query.data ?? []}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => <Column>{renderCard(item, index)}</Column>}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponent={
        <>
          {hero}
          {isOutdated && (
            <Column>
              <OutdatedNotice query={query} />
            </Column>
          )}
          {header}
        </>
      }
      ListEmptyComponent={
        <Column>
          {query.data ? (
            empty
          ) : (
            <QueryStatus query={query} shapes={<CardShapes {...cardShape} />} />
          )}
        </Column>
      }
      ListFooterComponent={
        <Column>
          {query.isFetchingNextPage ? <ActivityIndicator color={colors.primary} /> : footer}
        </Column>
      }
    />
  );
}
