import { formatKm, isLocated } from '@library/domain/distance';
import { openByDistance } from '@library/domain/nearby';
import type { Library } from '@library/domain/schemas/library';
import type { ReactElement } from 'react';
import { useLibraries } from '../../../hooks/useLibraries';
import { usePosition } from '../../../hooks/usePosition';
import { Card } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Text } from '../../kit/Text';
import { LibraryRow } from '../LibraryRow';

/** Where to go instead of a closed library: the open one nearest to the phone or, without a position, to this one. */
export function NearestOpen({ closed, now }: { closed: Library; now: number }): ReactElement | null {
  const { data: libraries = [] } = useLibraries();
  const position = usePosition();
  const from = position ?? (isLocated(closed) ? closed : null);
  const nearest = from && openByDistance(libraries, from, now).find(({ id }) => id !== closed.id);
  if (!nearest) return null;
  return (
    <Card>
      <Text kind="eyebrow" ink="inkSoft" heading={2}>
        Nearest open library{!position && `, ${formatKm(nearest.km)} from this one`}
      </Text>
      <LibraryRow brief library={{ ...nearest, km: position && nearest.km }} now={now}>
        <Icon name="chevron-forward" ink="inkFaint" />
      </LibraryRow>
    </Card>
  );
}
