import { gapBetween, project, unproject, type Camera, type Size } from '@library/domain/mapView';
import Constants from 'expo-constants';
import { useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { useColors } from '../theme';
import type { MapProps, Pin } from './mapProps';

/** Markers closer than this many points hide each other. */
const OVERLAP = 24;

function regionOf(camera: Camera, { width, height }: Size): Region {
  const { lat, lng } = unproject(camera);
  const latitudeAt = (pixels: number): number => unproject({ ...camera, y: camera.y + pixels / camera.scale }).lat;
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latitudeAt(-height / 2) - latitudeAt(height / 2),
    longitudeDelta: Math.min(360, width / camera.scale),
  };
}

function NativeMap({ pins, size, camera, position, chosenIds, onChoose }: MapProps): ReactElement {
  const colors = useColors();
  const map = useRef<MapView>(null);
  const scale = useRef(camera.scale);
  useEffect(() => map.current?.animateToRegion(regionOf(camera, size)), [camera, size]);

  function chooseAround(tapped: Pin): void {
    const beneath = pins.filter(
      (pin) => pin !== tapped && gapBetween(project(pin), project(tapped)) * scale.current < OVERLAP,
    );
    onChoose?.([tapped, ...beneath].map(({ id }) => id));
  }

  const moves = Boolean(onChoose);
  return (
    <MapView
      ref={map}
      style={size}
      initialRegion={regionOf(camera, size)}
      onRegionChangeComplete={({ longitudeDelta }) => (scale.current = size.width / Math.abs(longitudeDelta))}
      userInterfaceStyle={colors.dark ? 'dark' : 'light'}
      // On iOS showing the dot would itself prompt for the permission.
      showsUserLocation={position !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={moves}
      zoomEnabled={moves}
      liteMode={!moves}
    >
      {pins.map((pin) => (
        <Marker
          // Android keeps a marker's first colour, so a chosen one is made anew.
          key={`${pin.id} ${chosenIds.includes(pin.id)}`}
          identifier={pin.id}
          accessibilityLabel={pin.name}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={chosenIds.includes(pin.id) ? colors.good : colors.accent}
          onPress={() => chooseAround(pin)}
        />
      ))}
    </MapView>
  );
}

/** The phone's own map. Null on Android without a Google Maps key, where mounting it would crash the app. */
export const StreetMap: ComponentType<MapProps> | null =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey ? NativeMap : null;
