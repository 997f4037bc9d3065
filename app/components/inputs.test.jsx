import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { Button } from './Button';
import { DateTimeField } from './DateTimeField';
import { Field } from './Field';
import { Select } from './Select';
import { Toggle } from './Toggle';

function Form({ onSubmit }) {
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { power: 2, enabled: false },
  });
  return (
    <>
      <Field control={control} name="power" label="Power" kind="decimal" hint="In kW" />
      <Toggle control={control} name="enabled" label="Enabled" />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      <Button label="Refuse" onPress={() => setError('power', { message: 'Too much' })} />
    </>
  );
}

test('bound inputs read from and write to their form, and show its errors', async () => {
  const onSubmit = jest.fn();
  render(<Form onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByDisplayValue('2'), '4,5');
  fireEvent.press(screen.getByRole('switch', { name: 'Enabled' }));
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ power: '4,5', enabled: true }));
  fireEvent.press(screen.getByText('Refuse'));
  expect(await screen.findByRole('alert')).toHaveTextContent('Too much');
});

test('a Select gives values that keep their type', () => {
  const onChange = jest.fn();
  const options = [
    { value: null, label: 'Any' },
    { value: 60, label: 'A minute' },
  ];
  render(<Select label="Delay" options={options} value={60} onChange={onChange} />);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Delay' }));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'null', 0);
  expect(onChange).toHaveBeenCalledWith(null);
});

test.each([
  ['date', '2027-01-06', '2027-03-28'],
  ['time', '06:30', '23:05'],
])('a %s field gives wall-clock text', (mode, value, chosen) => {
  const onChange = jest.fn();
  render(<DateTimeField label="From" mode={mode} value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2027, 2, 28, 23, 5),
  );
  expect(onChange).toHaveBeenCalledWith(chosen);
});
