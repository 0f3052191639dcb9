import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gripOf, UNZOOMED, zoomAbout, zoomWith, type Grip, type Zoom } from '@library/viewer/zoom';
import { space } from '../../theme';
import { LIGHTBOX } from '../../theme/reading';
import { IconButton } from '../kit/Button';

const ZOOM_STEP = 2;

/** A picture on the whole screen, to pinch and drag. */
export function PictureZoom({
  url,
  label,
  onClose,
}: {
  url: string;
  label: string;
  onClose: () => void;
}): ReactElement {
  const screen = useWindowDimensions();
  const { top, bottom, right } = useSafeAreaInsets();
  const [proportion, setProportion] = useState(1);
  const [zoom, setZoom] = useState<Zoom>(UNZOOMED);
  const grip = useRef<Grip>(null);
  const width = Math.min(screen.width, screen.height * proportion);

  const take = ({ nativeEvent: { touches } }: GestureResponderEvent): void => {
    const before = grip.current;
    const now = (grip.current = gripOf([...touches].map(({ pageX, pageY }) => ({ x: pageX, y: pageY }))));
    if (before && now) setZoom((current) => zoomWith(current, before, now, screen));
  };
  const step = (factor: number): void => setZoom(zoomAbout(zoom, factor, screen));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label="Picture"
      onRequestClose={onClose}
    >
      <View
        style={styles.ground}
        onStartShouldSetResponder={() => true}
        onResponderStart={take}
        onResponderMove={take}
        onResponderEnd={() => (grip.current = null)}
      >
        <View
          style={[styles.moved, { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] }]}
        >
          <Image
            source={{ uri: url }}
            accessibilityLabel={label || 'Picture from the book'}
            cachePolicy="none"
            allowDownscaling={false}
            contentFit="contain"
            onLoad={({ source }) => setProportion(source.width / source.height || 1)}
            style={{ width, height: width / proportion, backgroundColor: LIGHTBOX.paper }}
          />
        </View>
      </View>
      <View style={[styles.buttons, { top: top + space.md, right: right + space.md }]}>
        <IconButton look="idle" icon="close" label="Close" onPress={onClose} />
      </View>
      <View style={[styles.buttons, { bottom: bottom + space.md, right: right + space.md }]}>
        <IconButton look="idle" icon="remove" label="Zoom out" onPress={() => step(1 / ZOOM_STEP)} />
        <IconButton look="idle" icon="add" label="Zoom in" onPress={() => step(ZOOM_STEP)} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // `touchAction` keeps a browser from taking the pinch for itself.
  ground: { flex: 1, overflow: 'hidden', backgroundColor: LIGHTBOX.ground, ...({ touchAction: 'none' } as object) },
  moved: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  buttons: { position: 'absolute', flexDirection: 'row', gap: space.sm },
});
