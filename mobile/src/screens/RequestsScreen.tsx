import { REQUESTS_PER_MONTH } from '@library/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PERSONAL_KEY } from '../api/queries';
import { fetchRequests } from '../api/requests';
import { Button } from '../components/kit/Button';
import { MembersOnly } from '../components/kit/MembersOnly';
import { Screen, Scroll } from '../components/kit/Screen';
import { Answered, Empty } from '../components/kit/States';
import { Text } from '../components/kit/Text';
import { RequestCard } from '../components/lending/RequestCard';

function Requests({ memberId }: { memberId: string }): ReactElement {
  const navigation = useNavigation();
  const query = useQuery({ queryKey: [PERSONAL_KEY, memberId, 'requests'], queryFn: fetchRequests });
  const newRequest = <Button label="New request" icon="add" onPress={() => navigation.navigate('NewRequest')} />;
  return (
    <Scroll query={query}>
      <Answered query={query}>
        {({ items, leftThisMonth }) =>
          items.length === 0 ? (
            <Empty
              icon="gift-outline"
              title="No requests yet"
              message={`Missing a book? You can ask us to buy up to ${REQUESTS_PER_MONTH} a month.`}
            >
              {newRequest}
            </Empty>
          ) : (
            <>
              {newRequest}
              <Text kind="chip" ink="inkSoft" centered>
                {leftThisMonth} of {REQUESTS_PER_MONTH} requests left this month
              </Text>
              {items.map((request) => (
                <RequestCard key={request.id} request={request} />
              ))}
            </>
          )
        }
      </Answered>
    </Scroll>
  );
}

export default function RequestsScreen(): ReactElement {
  return (
    <Screen title="Purchase Requests">
      <MembersOnly icon="gift-outline" prompt="Sign in to ask for a book">
        {({ id }) => <Requests memberId={id} />}
      </MembersOnly>
    </Screen>
  );
}
