import { centredOn } from '@library/domain/mapView';
import { render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { checkLocationPermission, readPosition } from '../../src/device/location';
import { StreetMap } from '../../src/device/StreetMap';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: true } } }));

test.each([
  [{ granted: true, status: 'granted' }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'unasked'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (answer, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  expect(await checkLocationPermission()).toBe(permission);
});

test('a recent fix is used, and a new one is taken without it', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({ coords: { latitude: 1, longitude: 2 } });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });
  expect([await readPosition(), await readPosition()]).toEqual([
    { lat: 1, lng: 2 },
    { lat: 3, lng: 4 },
  ]);
});

test('a tap on a marker also chooses those beneath it', () => {
  const pins = [52, 52.00001, 53].map((lat, id) => ({ id: String(id), name: 'Quay', lat, lng: 1 }));
  const onChoose = jest.fn();
  const view = { size: { width: 390, height: 600 }, camera: centredOn(pins[0]) };
  render(<StreetMap pins={pins} {...view} position={null} chosenIds={[]} onChoose={onChoose} />);
  screen.UNSAFE_getAllByType('Marker')[1].props.onPress();
  expect(onChoose).toHaveBeenCalledWith(['1', '0']);
  expect(screen.UNSAFE_getByType('MapView').props.showsUserLocation).toBe(false);
});

test('without a Maps key only iOS has a street map', () => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: {} } }));
  expect(require('../../src/device/StreetMap').StreetMap !== null).toBe(Platform.OS === 'ios');
});
