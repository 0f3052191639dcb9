import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

/** A search as its link spells it: the parameters of `GET /search`, several values of one joined by `|`. */
export type SearchParams = Partial<
  Record<'q' | 'library' | 'format' | 'category' | 'language' | 'year' | 'available' | 'sort', string>
>;

export type TabParams = {
  Home: undefined;
  Search: SearchParams | undefined;
  Shelf: undefined;
  Libraries: undefined;
  Account: undefined;
};

export type LoansTabParams = Record<'CurrentLoans' | 'Reservations' | 'History', undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Title: { id: string };
  Categories: undefined;
  Scan: undefined;
  SignIn: undefined;
  Library: { id: string };
  Map: { library?: string } | undefined;
  Loans: NavigatorScreenParams<LoansTabParams> | undefined;
  Card: undefined;
  Requests: undefined;
  NewRequest: Partial<Record<'isbn' | 'title' | 'author' | 'publisher' | 'year', string>> | undefined;
  Settings: undefined;
  Reader: { titleId: string };
  Player: { titleId: string };
  NotFound: undefined;
};

export interface ScreenProps<Name extends keyof (StackParams & TabParams)> {
  route: RouteProp<StackParams & TabParams, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns an app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own interface
    interface RootParamList extends StackParams {}
  }
}
