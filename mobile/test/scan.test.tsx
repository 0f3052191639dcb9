import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { searchWorks } from '../src/api/catalogue';
import ScanScreen from '../src/screens/ScanScreen';

const mockNavigation = { navigate: jest.fn(), dispatch: jest.fn(), setOptions: jest.fn() };
let mockPermission;
jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: () => [mockPermission, jest.fn()] }));
jest.mock('../src/api/catalogue');
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => mockNavigation,
  useIsFocused: () => true,
}));

function open(permission = { granted: true }) {
  jest.clearAllMocks();
  mockPermission = permission;
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(<ScanScreen />, {
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
}
const see = (data) => act(async () => screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned?.({ data }));

test('a held book opens, and shop codes and repeats are ignored', async () => {
  open();
  searchWorks.mockResolvedValue({
    items: [{ formats: [{ titleId: '7', format: 'print', held: true, available: true }] }],
  });
  for (const code of ['5012345678900', '9780740748479', '9780740748479']) await see(code);
  await waitFor(() => expect(mockNavigation.dispatch).toHaveBeenCalled(), { timeout: 20_000 });
  expect(searchWorks.mock.calls).toEqual([[{ q: '9780740748479' }]]);
  expect(mockNavigation.dispatch.mock.calls[0][0].payload).toEqual({ name: 'Title', params: { id: '7' } });
});

test('a book that the region lacks leads to the request form with its ISBN', async () => {
  open();
  searchWorks.mockResolvedValue({ items: [] });
  await see('9780740748479');
  fireEvent.press(await screen.findByText('Add to purchase request', {}, { timeout: 20_000 }));
  expect(mockNavigation.navigate).toHaveBeenCalledWith('NewRequest', { isbn: '9780740748479' });
});

test('a camera that was refused for good leads to Settings', () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  open({ granted: false, canAskAgain: false });
  fireEvent.press(screen.getByText('Allow the camera in Settings'));
  expect(openSettings).toHaveBeenCalled();
});
