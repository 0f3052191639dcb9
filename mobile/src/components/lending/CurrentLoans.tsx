import { MINUTE_MS } from '@library/domain/limits';
import type { Loan } from '@library/domain/schemas/loan';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentLoans } from '../../hooks/useCurrentLoans';
import { useNow } from '../../hooks/useNow';
import { useOpenTab } from '../../hooks/useOpenTab';
import { loanDetail, loanStatus } from '../../wording/loans';
import { Button } from '../kit/Button';
import { Scroll } from '../kit/Screen';
import { Answered, Empty } from '../kit/States';
import { LastUpdated } from '../library/LastUpdated';
import { LendingRow } from './LendingRow';
import { ReturnDialog } from './ReturnDialog';

export function CurrentLoans(): ReactElement {
  const query = useCurrentLoans();
  const now = useNow(MINUTE_MS);
  const openTab = useOpenTab();
  const [returning, setReturning] = useState<Loan>();
  return (
    <Scroll flush query={query}>
      {query.data && <LastUpdated query={query} />}
      <Answered query={query} keepsLast>
        {(loans) =>
          loans.length === 0 ? (
            <Empty icon="book-outline" title="No current loans" message="What you borrow shows here with its due date.">
              <Button label="Find a book" onPress={() => openTab('Search')} />
            </Empty>
          ) : (
            <View>
              {loans.map((loan) => (
                <LendingRow
                  key={loan.id}
                  title={loan.title}
                  status={loanStatus(loan, now)}
                  detail={loanDetail(loan)}
                  trailing={
                    loan.kind === 'eresource' && (
                      <Button look="quiet" label="Return" onPress={() => setReturning(loan)} />
                    )
                  }
                />
              ))}
            </View>
          )
        }
      </Answered>
      {returning && (
        <ReturnDialog loanId={returning.id} title={returning.title.title} onClose={() => setReturning(undefined)} />
      )}
    </Scroll>
  );
}
