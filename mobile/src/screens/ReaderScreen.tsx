import type { ReactElement } from 'react';
import { Reader } from '../components/reader/Reader';
import { ShelfGate } from '../components/shelf/ShelfGate';
import type { ScreenProps } from '../routes';

export default function ReaderScreen({ route }: ScreenProps<'Reader'>): ReactElement {
  return <ShelfGate titleId={route.params.titleId}>{(item) => <Reader item={item} />}</ShelfGate>;
}
