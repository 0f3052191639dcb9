import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PasskeyOffer } from '../components/account/PasskeyOffer';
import { Button } from '../components/kit/Button';
import { Card, MenuRow } from '../components/kit/Card';
import { Icon } from '../components/kit/Icon';
import { Screen, Scroll } from '../components/kit/Screen';
import { Text } from '../components/kit/Text';
import { DueSummary } from '../components/lending/DueSummary';
import { useLibraryPlaces } from '../hooks/useLibraryPlaces';
import { useMember } from '../hooks/useMember';
import { radius, space, themedStyles } from '../theme';

export default function AccountScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const member = useMember();
  const { nameOf } = useLibraryPlaces();
  const memberLine = member?.homeLibraryId ? `Member at ${nameOf(member.homeLibraryId)}` : 'Member';
  return (
    <Screen title="My Library" bar="tab">
      <Scroll>
        <Card>
          <View style={styles.person}>
            <View style={styles.portrait}>
              <Icon name={member ? 'person' : 'person-outline'} size={26} ink="accent" />
            </View>
            <View style={styles.grow}>
              <Text kind="title">{member?.name ?? 'Welcome'}</Text>
              <Text ink="inkSoft">{member ? memberLine : 'Members can borrow, reserve and show their card here.'}</Text>
            </View>
          </View>
          {!member && <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
        </Card>
        <PasskeyOffer />
        <DueSummary />
        <MenuRow
          icon="card-outline"
          label="Mobile Card"
          detail="Show it at the desk"
          onPress={() => navigation.navigate('Card')}
        />
        <MenuRow
          icon="swap-horizontal-outline"
          label="My Loans"
          detail="Current loans, reservations and history"
          onPress={() => navigation.navigate('Loans')}
        />
        <MenuRow
          icon="gift-outline"
          label="Purchase Requests"
          detail="Ask us to buy a book"
          onPress={() => navigation.navigate('Requests')}
        />
        <MenuRow
          icon="settings-outline"
          label="Settings"
          detail="Reminders, appearance and storage"
          onPress={() => navigation.navigate('Settings')}
        />
      </Scroll>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  portrait: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.tint },
  grow: { flex: 1 },
}));
