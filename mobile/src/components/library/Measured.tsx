import type { Size } from '@library/domain/mapView';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** Draws its content once it knows its size. */
export function Measured({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser gives a covered screen no size, and it should come back as it was left.
        const changed = layout.width !== size?.width || layout.height !== size.height;
        if (layout.width && changed) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}
