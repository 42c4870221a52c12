import { act, fireEvent, screen, userEvent } from "expo-router/testing-library";
import { DeviceEventEmitter, Modal } from "react-native";
import { SECOND } from "./clock";
import { setAppState } from "./phone/appState";
import { setConnected } from "./phone/network";
import { viewsWith, type Name } from "./queries";

// Enough for a reply, the render that it causes, and a request which that render makes.
const MOMENTS_TO_SETTLE = 4;

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets everything happen that waits for nothing. */
export async function settle() {
  for (let moment = 0; moment < MOMENTS_TO_SETTLE; moment++) await pass(1);
}

export async function wait(ms: number) {
  await pass(ms);
  await settle();
}

/** Runs something that the phone does, and lets the app answer it. */
export async function happen(event: () => unknown) {
  await act(async () => void event());
  await settle();
}

// A dialog, a sheet or the tab bar is drawn after what it covers.
const frontmost = (role: Name, name: Name) =>
  screen.getAllByRole(role, { name }).at(-1);

export async function press(control) {
  await userEvent.press(control);
  await settle();
}

export const tap = (name: Name) =>
  press(frontmost(/^(button|tab|radio|switch)$/, name));

/** Both taps land before the app has drawn its answer to the first. */
export function doubleTap(name: Name) {
  const control = frontmost("button", name);
  return happen(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export const fill = (label: string, typed: string) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), typed));

/** Nothing has a width here, so this starts from the end of the gesture. */
export const swipeAway = (name: Name) =>
  happen(() => fireEvent(frontmost("button", name), "swipeableOpen"));

const list = () => viewsWith("refreshControl")[0];

export const refreshControl = () => list().props.refreshControl.props;
export const pullToRefresh = () => happen(refreshControl().onRefresh);

export async function scrollTo(y: number) {
  fireEvent.scroll(list(), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: y + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  // Until it comes to rest, a list draws ahead and leaves out the rows behind.
  await wait(SECOND);
}

/** Android gives Back to an open dialog, and only otherwise to the app. */
export function pressSystemBack() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return happen(() =>
    dialog
      ? dialog.props.onRequestClose()
      : DeviceEventEmitter.emit("hardwareBackPress"),
  );
}

export const goOffline = () => happen(() => setConnected(false));
export const goOnline = () => happen(() => setConnected(true));

export const leaveApp = () => happen(() => setAppState("background"));
export const returnToApp = () => happen(() => setAppState("active"));

/** A phone suspends an app in the background, so none of its timers run. */
export async function stayAwayFor(ms: number) {
  await leaveApp();
  jest.setSystemTime(Date.now() + ms);
  await returnToApp();
}
