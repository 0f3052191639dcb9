import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchRequest } from '../api/catalogue';
import { CallFailure } from '../api/http';
import { Button, IconButton } from '../components/kit/Button';
import { Chip, ChipGroup } from '../components/kit/Chip';
import { Notice } from '../components/kit/Notice';
import { Screen } from '../components/kit/Screen';
import { Answered, Empty, Loading } from '../components/kit/States';
import { FilterLine } from '../components/search/FilterLine';
import { FilterSheet } from '../components/search/FilterSheet';
import { NoMatches } from '../components/search/NoMatches';
import { QueryField } from '../components/search/QueryField';
import { RecentSearches } from '../components/search/RecentSearches';
import { Results } from '../components/search/Results';
import { ResultsBar } from '../components/search/ResultsBar';
import { countFilters, NO_FILTERS, readSearchLink, writeSearchLink } from '../hooks/searchLink';
import { useSearch, useSuggestions } from '../hooks/useSearch';
import type { ScreenProps } from '../routes';
import { rememberSearch } from '../stores/searchHabits';
import { space } from '../theme';

/** The route's parameters are the search, which is what makes it a link and keeps it while a title is open. */
export default function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const navigation = useNavigation();
  const request = useMemo(() => readSearchLink(route.params), [route.params]);
  const search = useSearch(request);
  const [typed, setTyped] = useState<string>();
  const [filtering, setFiltering] = useState(false);
  // A search opened from a tag or a category lies above the screen that it came from.
  const stack = navigation.getParent();
  const [stacked] = useState(() => (stack?.getState().index ?? 0) > 0);
  const suggestions = useSuggestions(request.q, typed === request.q);

  const change = (changes: Partial<SearchRequest>): void => {
    setTyped(undefined);
    setFiltering(false);
    navigation.dispatch(CommonActions.replaceParams(writeSearchLink({ ...request, ...changes })));
  };
  const type = (q: string): void => {
    change({ q });
    setTyped(q);
  };
  const submit = (q: string): void => {
    rememberSearch(q);
    change({ q });
    if (q === request.q) void search.refetch();
  };

  const filters = countFilters(request);
  return (
    <Screen title={request.q ? `Search: ${request.q}` : 'Search'} bar="tab-bare">
      <View style={styles.controls}>
        <QueryField
          query={request.q}
          onType={type}
          onSubmit={submit}
          onBack={stacked ? () => stack?.goBack() : undefined}
        >
          <IconButton
            look="idle"
            icon={filters ? 'funnel' : 'funnel-outline'}
            ink={filters ? 'accent' : 'inkSoft'}
            label={filters ? `Filters, ${filters} chosen` : 'Filters'}
            onPress={() => setFiltering(true)}
          />
        </QueryField>
        {suggestions.length > 0 && (
          <ChipGroup scrolls>
            {suggestions.map(({ kind, text }) => (
              <Chip
                key={kind + text}
                icon={kind === 'author' ? 'person-outline' : 'search-outline'}
                label={text}
                onPress={() => submit(text)}
              />
            ))}
          </ChipGroup>
        )}
        {(filters > 0 || suggestions.length === 0) && <FilterLine filters={request} onChange={change} />}
      </View>
      {search.error instanceof CallFailure && search.error.status === 422 ? (
        <Empty icon="link-outline" title="This search link is not valid">
          <Button label="Start a new search" onPress={() => change({ ...NO_FILTERS, q: '' })} />
        </Empty>
      ) : (
        <Answered query={search} keepsLast={search.isFetchNextPageError}>
          {({ items, total, correctedQuery }) =>
            total === 0 ? (
              search.isPlaceholderData ? (
                <Loading />
              ) : (
                <NoMatches request={request} onClearFilters={() => change(NO_FILTERS)} />
              )
            ) : (
              <>
                {!request.q && filters === 0 && <RecentSearches onChoose={submit} />}
                <ResultsBar
                  total={total}
                  outdated={search.isPlaceholderData}
                  sort={request.sort}
                  onSort={(sort) => change({ sort })}
                />
                <Results
                  request={request}
                  search={search}
                  items={items}
                  header={
                    correctedQuery ? (
                      <View style={styles.corrected}>
                        <Notice
                          tone="accent"
                          message={`Nothing matched as typed. Showing results for “${correctedQuery}”.`}
                        />
                      </View>
                    ) : null
                  }
                />
              </>
            )
          }
        </Answered>
      )}
      {filtering && <FilterSheet request={request} onApply={change} onClose={() => setFiltering(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: space.md, gap: space.xs },
  corrected: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
