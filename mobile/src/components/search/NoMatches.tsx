import { compactIsbn, hasIsbnLength } from '@library/domain/isbn';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { SearchRequest } from '../../api/catalogue';
import { countFilters } from '../../hooks/searchLink';
import { Button } from '../kit/Button';
import { Scroll } from '../kit/Screen';
import { Empty } from '../kit/States';

function advice(request: SearchRequest): string {
  if (countFilters(request) > 0) return 'Try removing the filters.';
  return request.q
    ? 'Check the spelling or try fewer words. If no library has it, you can ask us to buy it.'
    : 'The catalogue is empty.';
}

export function NoMatches({
  request,
  onClearFilters,
}: {
  request: SearchRequest;
  onClearFilters: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { q } = request;
  const ask = (): void => navigation.navigate('NewRequest', hasIsbnLength(q) ? { isbn: compactIsbn(q) } : { title: q });
  return (
    <Scroll>
      <Empty icon="search-outline" title="No matches" message={advice(request)}>
        {countFilters(request) > 0 ? (
          <Button label="Clear filters" onPress={onClearFilters} />
        ) : (
          Boolean(q) && <Button look="outlined" label="Request this book" onPress={ask} />
        )}
      </Empty>
    </Scroll>
  );
}
