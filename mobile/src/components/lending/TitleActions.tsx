import { counted } from '@library/domain/counts';
import { E_LOAN_DAYS, MINUTE_MS } from '@library/domain/limits';
import { prefilledYear } from '@library/domain/requests';
import type { Loan } from '@library/domain/schemas/loan';
import type { Reservation } from '@library/domain/schemas/reservation';
import type { TitleDetail } from '@library/domain/schemas/title';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borrowTitle } from '../../api/loans';
import { cancelReservation, placeReservation } from '../../api/reservations';
import { useCurrentLoans } from '../../hooks/useCurrentLoans';
import { useLendingChange } from '../../hooks/useLendingChange';
import { useLibraries } from '../../hooks/useLibraries';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { isOpen, useReservations } from '../../hooks/useReservations';
import { downloadLoan } from '../../stores/shelfDownloads';
import { space } from '../../theme';
import { loanDetail, loanStatus, reservationDetail, reservationStatus } from '../../wording/loans';
import { Button } from '../kit/Button';
import { ChangeFailure } from './ChangeFailure';
import { PickupPicker } from './PickupPicker';
import { StatusBox } from './StatusBox';

interface OfferProps {
  title: TitleDetail;
  busy: boolean;
  /** Makes the change, or sends a guest to sign in first. */
  run: (change: () => Promise<unknown>) => void;
}

function BorrowButton({ title, busy, run }: OfferProps): ReactElement {
  const borrow = async (): Promise<void> => downloadLoan(await borrowTitle(title.id));
  return <Button label="Borrow" icon="download-outline" busy={busy} onPress={() => run(borrow)} />;
}

function OnLoan({ loan }: { loan: Loan }): ReactElement {
  const navigation = useNavigation();
  const { label, tone } = loanStatus(loan, useNow(MINUTE_MS));
  const audio = loan.title.format === 'audiobook';
  return (
    <>
      <StatusBox
        tone={tone}
        icon={tone === 'bad' ? 'alert-circle' : 'checkmark-circle'}
        heading={`Borrowed · ${label}`}
        detail={loanDetail(loan)}
      />
      {loan.kind === 'eresource' && (
        <Button
          label={audio ? 'Listen' : 'Read'}
          icon={audio ? 'headset-outline' : 'book-outline'}
          onPress={() => navigation.navigate(audio ? 'Player' : 'Reader', { titleId: loan.titleId })}
        />
      )}
    </>
  );
}

function Reserved({ reservation, ...offer }: OfferProps & { reservation: Reservation }): ReactElement {
  const { label, tone } = reservationStatus(reservation);
  const ready = reservation.state === 'ready';
  const print = reservation.pickupLibraryId !== null;
  return (
    <>
      <StatusBox
        tone={tone}
        icon={ready ? 'checkmark-circle' : 'hourglass-outline'}
        heading={`${print ? 'Reserved' : 'On hold'} · ${label}`}
        detail={reservationDetail(reservation)}
      >
        <Button
          look="quiet"
          label="Cancel"
          disabled={offer.busy}
          onPress={() => offer.run(() => cancelReservation(reservation.id))}
        />
      </StatusBox>
      {ready && !print && <BorrowButton {...offer} />}
    </>
  );
}

const waiting = ({ queueLength }: TitleDetail): string =>
  queueLength > 0 ? `${counted(queueLength, 'member')} waiting` : 'Nobody waiting';

function ElectronicOffer(offer: OfferProps): ReactElement {
  const { title, busy, run } = offer;
  if (title.available) {
    return (
      <>
        <StatusBox
          tone="good"
          icon="checkmark-circle-outline"
          heading="Available now"
          detail={`Yours for ${E_LOAN_DAYS} days, and it works offline`}
        />
        <BorrowButton {...offer} />
      </>
    );
  }
  const wait = title.waitDays ? ` · About ${counted(title.waitDays, 'day')} to wait` : '';
  return (
    <>
      <StatusBox tone="caution" icon="time-outline" heading="All copies in use" detail={waiting(title) + wait} />
      <Button
        label="Hold"
        icon="hourglass-outline"
        busy={busy}
        onPress={() => run(() => placeReservation({ titleId: title.id }))}
      />
    </>
  );
}

function PrintOffer({ title, busy, run }: OfferProps): ReactElement {
  const member = useMember();
  const [chosenId, setChosenId] = useState<string>();
  const isHome = ({ id }: { id: string }): number => Number(id === member?.homeLibraryId);
  const libraries = [...(useLibraries().data ?? [])].sort((one, other) => isHome(other) - isHome(one));
  const pickupLibraryId = chosenId ?? libraries[0]?.id;
  const onShelf = title.holdings.filter(({ copiesAvailable }) => copiesAvailable > 0).length;
  return (
    <>
      <StatusBox
        tone={onShelf ? 'good' : 'caution'}
        icon={onShelf ? 'checkmark-circle-outline' : 'time-outline'}
        heading={onShelf ? `On the shelf at ${counted(onShelf, 'library', 'libraries')}` : 'All copies are out'}
        detail={`${waiting(title)} · Pick up at any library`}
      />
      {member && pickupLibraryId && (
        <PickupPicker libraries={libraries} chosenId={pickupLibraryId} onChange={setChosenId} />
      )}
      <Button
        label="Reserve"
        icon="bookmark-outline"
        busy={busy}
        onPress={() => run(() => placeReservation({ titleId: title.id, pickupLibraryId }))}
      />
    </>
  );
}

function NotHeld({ title: { isbn, title, author, publisher, year } }: { title: TitleDetail }): ReactElement {
  const navigation = useNavigation();
  const member = useMember();
  const book = { isbn: isbn ?? undefined, title, author, publisher, year: prefilledYear(year) };
  return (
    <>
      <StatusBox tone="plain" icon="remove-circle-outline" heading="Not held" detail="You can ask us to buy it" />
      <Button
        label="Add to purchase request"
        icon="add"
        onPress={() => (member ? navigation.navigate('NewRequest', book) : navigation.navigate('SignIn'))}
      />
    </>
  );
}

function Actions({ title }: { title: TitleDetail }): ReactElement {
  const navigation = useNavigation();
  const member = useMember();
  const change = useLendingChange((call: () => Promise<unknown>) => call());
  const loan = useCurrentLoans().data?.find(({ titleId }) => titleId === title.id);
  const reservation = useReservations().data?.find((each) => each.titleId === title.id && isOpen(each));
  const offer: OfferProps = {
    title,
    busy: change.isPending,
    run: (call) => (member ? change.mutate(call) : navigation.navigate('SignIn')),
  };

  function standing(): ReactElement {
    if (loan) return <OnLoan loan={loan} />;
    if (reservation) return <Reserved reservation={reservation} {...offer} />;
    if (!title.held) return <NotHeld title={title} />;
    return title.format === 'print' ? <PrintOffer {...offer} /> : <ElectronicOffer {...offer} />;
  }

  return (
    <View style={styles.block}>
      {standing()}
      <ChangeFailure change={change} />
    </View>
  );
}

/** Where the member stands with a title, and what they can do about it. */
export function TitleActions({ title }: { title: TitleDetail }): ReactElement {
  // A refusal or a chosen library belongs to one title and one member.
  return <Actions key={`${title.id} ${useMember()?.id}`} title={title} />;
}

const styles = StyleSheet.create({ block: { gap: space.md } });
