import type { ReactElement } from 'react';
import { toggleFavourite, useFavourites } from '../../stores/favourites';
import { IconButton } from '../kit/Button';
import { chosenState } from '../kit/Chip';

export function FavouriteButton({ library }: { library: { id: string; name: string } }): ReactElement {
  const chosen = useFavourites(({ libraryIds }) => libraryIds.includes(library.id));
  return (
    <IconButton
      icon={chosen ? 'heart' : 'heart-outline'}
      ink={chosen ? 'accent' : 'inkFaint'}
      label={`Favourite: ${library.name}`}
      {...chosenState(chosen)}
      onPress={() => toggleFavourite(library.id)}
    />
  );
}
