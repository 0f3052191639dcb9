import { MAX_E_LOANS, MINUTE_MS } from '@library/domain/limits';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/kit/Button';
import { MembersOnly } from '../components/kit/MembersOnly';
import { Notice } from '../components/kit/Notice';
import { Screen, Scroll } from '../components/kit/Screen';
import { Empty } from '../components/kit/States';
import { Text } from '../components/kit/Text';
import { ReturnDialog } from '../components/lending/ReturnDialog';
import { ReminderPrompt } from '../components/settings/ReminderPrompt';
import { ShelfCard } from '../components/shelf/ShelfCard';
import { useMember } from '../hooks/useMember';
import { useNow } from '../hooks/useNow';
import { useOnline } from '../hooks/useOnline';
import { useSession } from '../stores/session';
import { loanTime, useShelf } from '../stores/shelf';
import { refreshLoans } from '../stores/shelfDownloads';
import type { ShelfItem } from '../stores/shelfRules';
import { space } from '../theme';

function Items({ items }: { items: ShelfItem[] }): ReactElement {
  const navigation = useNavigation();
  const member = useMember();
  const online = useOnline();
  const [returningId, setReturningId] = useState<string>();
  const returning = items.find(({ loanId }) => loanId === returningId);
  const signIn = useCallback(() => navigation.navigate('SignIn'), [navigation]);
  useNow(MINUTE_MS);
  return (
    <>
      <Text ink="inkSoft">
        {items.length} of {MAX_E_LOANS} e-loans{online ? '' : ' · Offline: downloaded titles still open'}
      </Text>
      {!member && (
        <Notice tone="caution" message="Your downloads still open. Sign in again to download or return a title.">
          <Button look="outlined" label="Sign in" onPress={signIn} />
        </Notice>
      )}
      <View role="list" style={styles.list}>
        {items.map((item) => (
          <ShelfCard key={item.loanId} item={item} now={loanTime()} onReturn={member ? setReturningId : signIn} />
        ))}
      </View>
      <ReminderPrompt onlyToAsk />
      {returning && (
        <ReturnDialog
          loanId={returning.loanId}
          title={returning.title.title}
          onClose={() => setReturningId(undefined)}
        />
      )}
    </>
  );
}

function NoItems(): ReactElement {
  const navigation = useNavigation();
  return (
    <MembersOnly icon="library-outline" prompt="Sign in to see your shelf">
      {() => (
        <Empty
          icon="library-outline"
          title="Your shelf is empty"
          message="E-books and audiobooks that you borrow are kept here, to enjoy offline."
        >
          <Button label="Browse the e-library" onPress={() => navigation.navigate('Categories')} />
        </Empty>
      )}
    </MembersOnly>
  );
}

export default function ShelfScreen(): ReactElement {
  const memberId = useSession(({ member }) => member?.id);
  const items = useShelf((shelf) => shelf.items)
    .filter((item) => item.memberId === memberId)
    .sort((one, other) => other.expiresAt.localeCompare(one.expiresAt));
  // Offline, the shelf simply stays as it is.
  useFocusEffect(useCallback(() => void refreshLoans().catch(Boolean), []));
  const pulled = useMutation({ mutationFn: refreshLoans });
  return (
    <Screen title="My Shelf" bar="tab">
      <Scroll query={{ isRefetching: pulled.isPending, refetch: () => pulled.mutate() }}>
        {items.length ? <Items items={items} /> : <NoItems />}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.md } });
