import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PickupPicker } from '../../src/components/lending/PickupPicker';

test('the pickup library is chosen in a sheet on iOS, and in place on Android', () => {
  const onChange = jest.fn();
  const libraries = [
    { id: '1', name: 'Central' },
    { id: '2', name: 'Harbour' },
  ];
  render(<PickupPicker libraries={libraries} chosenId="1" onChange={onChange} />);
  if (Platform.OS === 'ios') {
    expect(screen.UNSAFE_queryByType(Picker)).toBeNull();
    fireEvent.press(screen.getByRole('button', { name: 'Pickup library: Central' }));
  }
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '2', 1);
  expect(onChange).toHaveBeenCalledWith('2');
});
