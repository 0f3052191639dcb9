import type { Reservation } from '@library/domain/schemas/reservation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cancelReservation } from '../../api/reservations';
import { useLendingChange } from '../../hooks/useLendingChange';
import { useOpenTab } from '../../hooks/useOpenTab';
import { isOpen, useReservations } from '../../hooks/useReservations';
import { space } from '../../theme';
import { reservationDetail, reservationStatus } from '../../wording/loans';
import { Button } from '../kit/Button';
import { Scroll } from '../kit/Screen';
import { Answered, Empty } from '../kit/States';
import { Text } from '../kit/Text';
import { ChangeFailure } from './ChangeFailure';
import { LendingRow } from './LendingRow';

function ReservationRow({ reservation }: { reservation: Reservation }): ReactElement {
  const cancel = useLendingChange(cancelReservation);
  return (
    <>
      <LendingRow
        title={reservation.title}
        status={reservationStatus(reservation)}
        detail={reservationDetail(reservation)}
        trailing={
          isOpen(reservation) && (
            <Button look="quiet" label="Cancel" busy={cancel.isPending} onPress={() => cancel.mutate(reservation.id)} />
          )
        }
      />
      {cancel.isError && (
        <View style={styles.failure}>
          <ChangeFailure change={cancel} />
        </View>
      )}
    </>
  );
}

export function Reservations(): ReactElement {
  const query = useReservations();
  const openTab = useOpenTab();
  const firstEnded = query.data?.find((reservation) => !isOpen(reservation));
  return (
    <Scroll flush query={query}>
      <Answered query={query}>
        {(reservations) =>
          reservations.length === 0 ? (
            <Empty
              icon="bookmark-outline"
              title="No reservations"
              message="Reserve a book for pickup, or place a hold on an e-book that is in use."
            >
              <Button label="Find a book" onPress={() => openTab('Search')} />
            </Empty>
          ) : (
            <View>
              {reservations.map((reservation) => (
                <View key={reservation.id}>
                  {reservation === firstEnded && (
                    <Text kind="eyebrow" ink="inkSoft" heading={2} style={styles.heading}>
                      Recently ended
                    </Text>
                  )}
                  <ReservationRow reservation={reservation} />
                </View>
              ))}
            </View>
          )
        }
      </Answered>
    </Scroll>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.sm },
  failure: { padding: space.md },
});
