import type { ReactElement } from 'react';
import { Player } from '../components/player/Player';
import { ShelfGate } from '../components/shelf/ShelfGate';
import type { ScreenProps } from '../routes';

export default function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  return <ShelfGate titleId={route.params.titleId}>{(item) => <Player item={item} />}</ShelfGate>;
}
