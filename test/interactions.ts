import {fireEvent, screen} from '@testing-library/react-native';

/** Waits for the button named `name`, then presses it. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', {name}));
}

/** Waits for the text field labelled `label`, then replaces its text. */
export async function fillField(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the segment named `name`, then presses it. */
export async function pressTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', {name}));
}
