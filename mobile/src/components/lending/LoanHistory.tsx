import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchLoanHistory } from '../../api/loans';
import { PERSONAL_KEY } from '../../api/queries';
import { useMember } from '../../hooks/useMember';
import { space } from '../../theme';
import { loanDetail, loanStatus } from '../../wording/loans';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Answered, Empty } from '../kit/States';
import { LendingRow } from './LendingRow';

export function LoanHistory(): ReactElement {
  const query = useInfiniteQuery({
    queryKey: [PERSONAL_KEY, useMember()?.id, 'history'],
    queryFn: ({ pageParam }) => fetchLoanHistory(pageParam),
    initialPageParam: 1,
    getNextPageParam: ({ page, pageSize, total }) => (page * pageSize < total ? page + 1 : undefined),
    // A loan that ends between two pages pushes another onto both.
    select: ({ pages }) => [...new Map(pages.flatMap(({ items }) => items).map((loan) => [loan.id, loan])).values()],
  });
  const pageFailure = query.isFetchNextPageError && query.error;
  const footer = query.hasNextPage ? (
    <View style={styles.footer}>
      {pageFailure && <Notice message={pageFailure.message} />}
      <Button
        look="outlined"
        label={pageFailure ? 'Retry' : 'Show earlier loans'}
        busy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  ) : null;
  return (
    <Answered query={query} keepsLast={query.isFetchNextPageError}>
      {(loans) =>
        loans.length === 0 ? (
          <Empty icon="time-outline" title="No loan history yet" message="Loans show here once they have ended." />
        ) : (
          <FlashList
            data={loans}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <LendingRow title={item.title} status={loanStatus(item, query.dataUpdatedAt)} detail={loanDetail(item)} />
            )}
            ListFooterComponent={footer}
          />
        )
      }
    </Answered>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.md, padding: space.lg } });
