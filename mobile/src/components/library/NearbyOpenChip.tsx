import { openNearby } from '@library/domain/nearby';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useLibraries } from '../../hooks/useLibraries';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useWhereabouts } from '../../hooks/usePosition';
import { Chip } from '../kit/Chip';
import { Dialog } from '../kit/Sheet';
import { LOCATION_PROMISE } from './LocationBanner';

interface Props {
  chosen: boolean;
  /** The libraries to search for a free copy, or none when the chip is switched off. */
  onChange: (libraryIds: string[]) => void;
}

const LABEL = 'Near me, open now';

/** Chooses the open libraries near the phone. Only their ids are searched by, in an order that tells nothing of distance. */
export function NearbyOpenChip({ chosen, onChange }: Props): ReactElement {
  const libraries = useLibraries();
  const { permission, locate } = useWhereabouts();
  const openTab = useOpenTab();
  const [explaining, setExplaining] = useState(false);
  const choice = useMutation({
    mutationFn: async () => {
      const position = await locate();
      if (!position)
        throw new Error('Your location is off or cannot be found. Choose a library in the filters instead.');
      const all = libraries.data ?? (await libraries.refetch({ throwOnError: true })).data ?? [];
      const nearby = openNearby(all, position, Date.now());
      if (!nearby.length) throw new Error('No library near you is open just now. You can still reserve a book.');
      return nearby.map(({ id }) => id).sort();
    },
    onSuccess: (ids) => onChange(ids),
    onSettled: () => setExplaining(false),
  });

  function press(): void {
    if (chosen) onChange([]);
    else if (permission === 'granted' || permission === 'blocked') choice.mutate();
    else setExplaining(true);
  }

  return (
    <>
      <Chip icon="navigate-outline" label={LABEL} chosen={chosen} disabled={choice.isPending} onPress={press} />
      {explaining && (
        <Dialog
          eyebrow={LABEL}
          title="Find it on a shelf near you"
          message={`This shows books with a free copy at nearby libraries that are open. ${LOCATION_PROMISE}`}
          confirmLabel="Use location"
          busy={choice.isPending}
          onConfirm={() => choice.mutate()}
          onClose={() => setExplaining(false)}
        />
      )}
      {choice.error && (
        <Dialog
          title={LABEL}
          message={choice.error.message}
          cancelLabel="Close"
          confirmLabel="See libraries"
          onConfirm={() => {
            choice.reset();
            openTab('Libraries');
          }}
          onClose={choice.reset}
        />
      )}
    </>
  );
}
