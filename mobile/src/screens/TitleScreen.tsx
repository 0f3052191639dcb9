import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureCode } from '../api/http';
import { Button } from '../components/kit/Button';
import { Card } from '../components/kit/Card';
import { Screen, Scroll } from '../components/kit/Screen';
import { Answered, Empty } from '../components/kit/States';
import { TitleActions } from '../components/lending/TitleActions';
import { LastUpdated } from '../components/library/LastUpdated';
import { WorkCarousel } from '../components/search/WorkCarousel';
import { About } from '../components/title/About';
import { FormatSwitch, OtherEditions } from '../components/title/Editions';
import { Holdings } from '../components/title/Holdings';
import { TitleHeader } from '../components/title/TitleHeader';
import { useTitle } from '../hooks/useCatalogue';
import { useOpenTab } from '../hooks/useOpenTab';
import type { ScreenProps } from '../routes';
import { space } from '../theme';

export default function TitleScreen({ route }: ScreenProps<'Title'>): ReactElement {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const query = useTitle(route.params.id);
  const switchTo = (id: string): void => navigation.dispatch(CommonActions.setParams({ id }));

  if (failureCode(query.error) === 'not_found') {
    return (
      <Screen title="Not found">
        <Empty icon="book-outline" title="This title is not in the catalogue">
          <Button label="Search the catalogue" onPress={() => openTab('Search')} />
        </Empty>
      </Screen>
    );
  }
  return (
    <Screen title={query.data?.title ?? 'Title'}>
      <Answered query={query} keepsLast>
        {(title) => (
          <Scroll key={title.id} flush query={query}>
            {!query.isPlaceholderData && <LastUpdated query={query} />}
            <View style={styles.cards}>
              <Card>
                <TitleHeader title={title} />
                <FormatSwitch title={title} onChoose={switchTo} />
                {/* Until the chosen edition has loaded, the buttons would act on the one before it. */}
                {query.isPlaceholderData ? <Button label="Loading" busy /> : <TitleActions title={title} />}
              </Card>
              <Holdings holdings={title.holdings} />
              <OtherEditions title={title} onChoose={switchTo} />
              <About title={title} />
            </View>
            <WorkCarousel title={`More by ${title.author}`} items={title.moreByAuthor} />
          </Scroll>
        )}
      </Answered>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs } });
