import { onScreen, project, type Camera, type Size } from '@library/domain/mapView';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useOutline } from '../../../hooks/useLibraries';
import { useColors } from '../../../theme';

/** Points closer than this many pixels to the one before add nothing that can be seen. */
const DETAIL = 2;

interface Props {
  camera: Camera;
  size: Size;
  /** The side of a grid square in pixels, which is the scale bar's length. */
  square: number;
}

function gridPath(camera: Camera, size: Size, square: number): string {
  const zero = onScreen({ x: 0, y: 0 }, camera, size);
  const lines = (start: number, length: number): number[] =>
    Array.from({ length: Math.ceil(length / square) + 2 }, (_, line) => (start % square) + line * square);
  return [
    ...lines(zero.x, size.width).map((x) => `M${x.toFixed(1)} 0V${size.height}`),
    ...lines(zero.y, size.height).map((y) => `M0 ${y.toFixed(1)}H${size.width}`),
  ].join('');
}

/** What lies under the pins: the region's shape, if staff gave one, and a grid that shows the map moving. */
export function Land({ camera, size, square }: Props): ReactElement {
  const colors = useColors();
  const outline = useOutline();
  const rings = useMemo(() => outline?.map((ring) => ring.map(([lng, lat]) => project({ lat, lng }))) ?? [], [outline]);
  let shape = '';
  for (const ring of rings) {
    let last = { x: Infinity, y: Infinity };
    for (const [place, spot] of ring.entries()) {
      const pixel = onScreen(spot, camera, size);
      if (Math.hypot(pixel.x - last.x, pixel.y - last.y) < DETAIL) continue;
      shape += `${place ? 'L' : 'M'}${pixel.x.toFixed(1)} ${pixel.y.toFixed(1)}`;
      last = pixel;
    }
    shape += 'Z';
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        {Boolean(shape) && (
          <>
            <Path
              d={shape}
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.07}
              strokeWidth={14}
              strokeLinejoin="round"
            />
            <Path
              testID="region-outline"
              d={shape}
              fill={colors.dark ? colors.field : colors.card}
              stroke={colors.accent}
              strokeOpacity={0.45}
              strokeWidth={1.25}
              strokeLinejoin="round"
            />
          </>
        )}
        <Path d={gridPath(camera, size, square)} stroke={colors.lineStrong} strokeOpacity={0.4} strokeWidth={0.75} />
      </Svg>
    </View>
  );
}
