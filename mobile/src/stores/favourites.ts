import { keptStore } from './kept';

/** The libraries that this phone's user has marked. They stay on the phone. */
export const useFavourites = keptStore<{ libraryIds: string[] }>('favourites', { libraryIds: [] });

export function toggleFavourite(id: string): void {
  useFavourites.setState(({ libraryIds }) => ({
    libraryIds: libraryIds.includes(id) ? libraryIds.filter((other) => other !== id) : [...libraryIds, id],
  }));
}
