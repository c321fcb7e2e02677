import { fireEvent, render, screen } from '@testing-library/react-native';

import { deviceDateTimePicker } from '../dateTimePicker';

it.each([
  ['date', '2027-04-20'],
  ['time', '00:30'],
] as const)('returns an unchanged %s as it was given', async (mode, value) => {
  const onChange = jest.fn();
  await render(<deviceDateTimePicker.Picker mode={mode} label="Picker" value={value} onChange={onChange} />);
  const nativePicker = screen.getByLabelText('Picker');

  await fireEvent(nativePicker, 'valueChange', {}, nativePicker.props.value);

  expect(onChange).toHaveBeenCalledWith(value);
});
