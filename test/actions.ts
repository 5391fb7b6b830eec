import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** Waits for the control with this role and name, presses it and awaits its handler. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Presses a button whose handler cannot finish until the test continues. */
export async function pressWithoutAwaiting(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

/** Closes the open sheet, as a swipe down does. */
export async function dismissSheet() {
  await act(async () => screen.UNSAFE_getByType(BottomSheetModal).props.onDismiss());
}

/** Fills in the sign-in screens; `getCode` is called after the code was requested. */
export async function completeSignIn(email = 'user@example.com', getCode = async () => '123456') {
  await enterText('Электронная почта', email);
  await press('Получить код');
  await screen.findByText('Введите код из письма');
  await enterText('Код из письма', await getCode());
}

/** Lets `action` meet a 401, then signs in again. `server` is the memory server. */
export async function signInAfterRejection(server, action: () => Promise<unknown>) {
  server.fault = 'unauthorized';
  await action();
  await screen.findByLabelText('Электронная почта');
  server.fault = 'none';
  await completeSignIn();
}
