import { act, fireEvent, screen } from '@testing-library/react-native';

const TIME_STEP_MS = 1000;
const FRAME_DURATION_MS = 16;

/** React renders only when `act` ends, so time advances in steps that let the app react to each timer. */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
}

/** SWR revalidates cached data in the animation frame after a mount. */
export function advanceFrame() {
  return advanceTime(FRAME_DURATION_MS);
}

/** Delivers an event of the device or the API client, and waits for the requests that it causes. */
export async function dispatchEvent(emitEvent: () => void) {
  await act(emitEvent);
  await advanceFrame();
}

export async function pressElement(role: string, name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceFrame();
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

/** The screen behind the sheet can have a button with the same name. */
export async function pressSheetButton(name: string) {
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceFrame();
}

/** Presses a button, then the button with the same name in the sheet that it opens. */
export async function pressAndConfirm(name: string) {
  await pressButton(name);
  await pressSheetButton(name);
}

export function openTab(name: string) {
  return pressElement('tab', name);
}

export async function openListItem(title: string) {
  await fireEvent.press(screen.getByText(title));
  await advanceFrame();
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceFrame();
}
