import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { MembersOnly } from '../components/kit/MembersOnly';
import { Screen } from '../components/kit/Screen';
import { CurrentLoans } from '../components/lending/CurrentLoans';
import { LoanHistory } from '../components/lending/LoanHistory';
import { Reservations } from '../components/lending/Reservations';
import type { LoansTabParams } from '../routes';
import { themedStyles, typeScale, useColors } from '../theme';

const Tab = createMaterialTopTabNavigator<LoansTabParams>();

export default function LoansScreen(): ReactElement {
  const styles = useStyles();
  const { accent, inkSoft } = useColors();
  return (
    <Screen title="My Loans">
      <MembersOnly icon="book-outline" prompt="Sign in to see your loans">
        {() => (
          <Tab.Navigator
            backBehavior="none"
            screenOptions={{
              lazy: true,
              tabBarActiveTintColor: accent,
              tabBarInactiveTintColor: inkSoft,
              tabBarStyle: styles.bar,
              tabBarItemStyle: styles.tab,
              tabBarLabelStyle: styles.label,
            }}
          >
            <Tab.Screen name="CurrentLoans" component={CurrentLoans} options={{ title: 'Current loans' }} />
            <Tab.Screen name="Reservations" component={Reservations} />
            <Tab.Screen name="History" component={LoanHistory} />
          </Tab.Navigator>
        )}
      </MembersOnly>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { elevation: 0, boxShadow: 'none', borderBottomWidth: 1, borderColor: colors.line },
  label: { ...typeScale.label, margin: 0, fontFamily: Platform.select({ web: 'System' }) },
  tab: { paddingHorizontal: 0 },
}));
