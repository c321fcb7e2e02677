import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** A string must equal the whole name. Pass a pattern for a row, whose name is all of its text. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectSegment(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function selectTab(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function setSwitch(name: string, value: boolean) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

/** Sets a date field to YYYY-MM-DD, or a time field to HH:mm. */
export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label}:`));
  await submitPickerValue(value);
}

export async function submitPickerValue(value: string) {
  await fireEvent.changeText(await screen.findByTestId('date-time-picker'), value);
}
