import { isLocated, nearestFirst } from '@library/domain/distance';
import { centredOn, fitting, project, type Camera, type Size } from '@library/domain/mapView';
import type { Library } from '@library/domain/schemas/library';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useOutline } from '../../../hooks/useLibraries';
import { usePosition } from '../../../hooks/usePosition';
import { radius, space, themedStyles } from '../../../theme';
import { IconButton } from '../../kit/Button';
import { Empty } from '../../kit/States';
import { LibraryMap } from './LibraryMap';
import { PinSheet } from './PinSheet';

const PIN_MARGIN = 48;
/** Someone farther than this from every library is shown the region, not the way to it. */
const IN_REGION_KM = 30;

interface Props {
  libraries: Library[];
  size: Size;
  /** The library to open on. */
  startId?: string;
}

export function RegionMap({ libraries, size, startId }: Props): ReactElement {
  const styles = useStyles();
  const position = usePosition();
  const outline = useOutline();
  const pins = useMemo(() => libraries.filter(isLocated), [libraries]);
  const byDistance = useMemo(() => nearestFirst(pins, position), [pins, position]);
  const start = pins.find(({ id }) => id === startId);
  const [chosenIds, setChosenIds] = useState(start ? [start.id] : []);
  const [wanted, setWanted] = useState<Camera | undefined>(start && centredOn(start));

  // Taken apart into numbers, so that a refreshed list or position that changes nothing leaves the map where it is.
  const { x, y, scale } = useMemo(() => {
    const inRegion = position && (byDistance[0]?.km ?? Infinity) < IN_REGION_KM;
    const ofPins = fitting([...pins, ...(inRegion ? [position] : [])].map(project), size, PIN_MARGIN);
    const border = outline?.flat().map(([lng, lat]) => project({ lat, lng })) ?? [];
    const ofAll = fitting([...border, ...pins.map(project)], size, space.md);
    return border.length && ofAll.scale < ofPins.scale ? ofAll : ofPins;
  }, [pins, byDistance, position, outline, size]);
  const whole = useMemo(() => ({ x, y, scale }), [x, y, scale]);

  if (!pins.length) {
    return <Empty icon="map-outline" title="Nothing to map yet" message="No library has its coordinates on record." />;
  }
  const chosen = chosenIds.flatMap((id) => byDistance.filter((library) => library.id === id));
  return (
    <GestureHandlerRootView style={styles.stage}>
      <LibraryMap
        pins={pins}
        size={size}
        camera={wanted ?? whole}
        position={position}
        chosenIds={chosenIds}
        onChoose={setChosenIds}
      />
      <View style={styles.views}>
        <IconButton icon="scan-outline" label="Show the whole region" onPress={() => setWanted({ ...whole })} />
        {position && (
          <IconButton icon="locate-outline" label="Show where I am" onPress={() => setWanted(centredOn(position))} />
        )}
      </View>
      {chosen.length > 0 && (
        <PinSheet libraries={chosen} maxHeight={size.height * 0.6} onClose={() => setChosenIds([])} />
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden' },
  views: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
