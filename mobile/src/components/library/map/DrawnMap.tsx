import {
  crowdsOf,
  fitting,
  MAX_SCALE,
  moved,
  onScreen,
  project,
  scaleBar,
  type Crowd,
  type Spot,
} from '@library/domain/mapView';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { MapProps, Pin } from '../../../device/mapProps';
import { radius, space, TARGET, themedStyles } from '../../../theme';
import { IconButton } from '../../kit/Button';
import { chosenState } from '../../kit/Chip';
import { Icon } from '../../kit/Icon';
import { Tap } from '../../kit/Tap';
import { Text } from '../../kit/Text';
import { PIN_DIAMETER, placeLabels, shortName } from './labels';
import { Land } from './Land';
import { useMapGestures } from './useMapGestures';

const SCALE_BAR_WIDTH = 110;
const DOT_DIAMETER = 36;
const CROWD_MARGIN = 110;
const NAMES_IN_CROWD = 5;
/** Stops a browser from scrolling the page, or selecting labels, under a drag. */
const GRIPPED = Platform.select<object>({ web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' } });

const around = ({ x, y }: Spot, width: number, height = width): ViewStyle => ({
  position: 'absolute',
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
});

function nameOf({ items }: Crowd<Pin>): string {
  const names = items
    .slice(0, NAMES_IN_CROWD)
    .map(({ name }) => name)
    .join(', ');
  return items.length === 1
    ? names
    : `${items.length} libraries: ${names}${items.length > NAMES_IN_CROWD ? ' and others' : ''}`;
}

/** A map that needs no tiles: pins, labels and a scale over the region's outline. */
export function DrawnMap({ pins, size, camera: given, position, chosenIds, onChoose }: MapProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [camera, setCamera] = useState(given);
  useEffect(() => setCamera(given), [given]);
  const gestures = useMapGestures(size, setCamera);

  const crowds = useMemo(() => crowdsOf(pins, camera.scale, TARGET), [pins, camera.scale]);
  const visible = crowds
    .map((crowd) => ({
      ...crowd,
      ...onScreen(crowd, camera, size),
      label: crowd.items.length > 1 ? '' : shortName(crowd.items[0]!.name),
    }))
    .filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);
  const labels = placeLabels(visible, size.width, fontScale);
  const bar = scaleBar(camera, SCALE_BAR_WIDTH);

  function zoom(factor: number): void {
    const middle = { x: size.width / 2, y: size.height / 2 };
    setCamera(moved(camera, size, middle, middle, factor));
  }

  /** A crowd opens out, unless its libraries share a building and no zoom would part them. */
  function press({ items }: Crowd<Pin>): void {
    if (crowdsOf(items, MAX_SCALE, TARGET).length === 1) onChoose?.(items.map(({ id }) => id));
    else setCamera(fitting(items.map(project), size, CROWD_MARGIN));
  }

  function renderPin(crowd: Crowd<Pin>): ReactElement {
    const { items } = crowd;
    const chosen = items.some(({ id }) => chosenIds.includes(id));
    const head = (
      <View style={[styles.head, chosen && styles.chosenHead]}>
        {items.length > 1 ? (
          <Text kind="badge" ink="onAccent" allowFontScaling={false}>
            {items.length}
          </Text>
        ) : (
          <Icon name="book" size={14} ink="onAccent" />
        )}
      </View>
    );
    const style = [around(crowd, TARGET), styles.pin, chosen && styles.halo];
    return onChoose ? (
      <Tap
        key={items[0]!.id}
        aria-label={nameOf(crowd)}
        {...chosenState(chosen)}
        onPress={() => press(crowd)}
        style={style}
      >
        {head}
      </Tap>
    ) : (
      <View key={items[0]!.id} style={style}>
        {head}
      </View>
    );
  }

  return (
    <View {...(onChoose && gestures)} style={[styles.map, size, onChoose && GRIPPED]}>
      <Land camera={camera} size={size} square={bar.width} />
      {labels.map(
        (box, place) =>
          box && (
            <View key={visible[place]!.items[0]!.id} aria-hidden style={around(box, box.width, box.height)}>
              <Text kind="badge" centered numberOfLines={1}>
                {visible[place]!.label}
              </Text>
            </View>
          ),
      )}
      {visible.map(renderPin)}
      {position && (
        <View
          accessible
          role="img"
          aria-label="Your location"
          style={[around(onScreen(project(position), camera, size), DOT_DIAMETER), styles.glow]}
        >
          <View style={styles.dot} />
        </View>
      )}
      <View accessible role="img" aria-label={`Scale: ${bar.label}`} style={[styles.scale, { width: bar.width }]}>
        <Text kind="meta" ink="inkSoft" numberOfLines={1}>
          {bar.label}
        </Text>
      </View>
      {onChoose && (
        <View style={styles.zoom}>
          <IconButton icon="add" label="Zoom in" onPress={() => zoom(2)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => zoom(0.5)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.ground },
  pin: { alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2 },
  halo: { backgroundColor: `${colors.accent}33` },
  head: {
    width: PIN_DIAMETER,
    height: PIN_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_DIAMETER / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    boxShadow: colors.shadow,
  },
  chosenHead: { transform: [{ scale: 1.15 }] },
  glow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DOT_DIAMETER / 2,
    backgroundColor: `${colors.good}33`,
    pointerEvents: 'none',
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.button,
    borderWidth: 2.5,
    borderColor: colors.card,
    backgroundColor: colors.good,
  },
  scale: {
    position: 'absolute',
    left: space.lg,
    bottom: space.md,
    borderBottomWidth: 2,
    borderColor: colors.inkSoft,
    pointerEvents: 'none',
  },
  zoom: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
