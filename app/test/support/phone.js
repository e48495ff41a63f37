// What a phone does to the app.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const FRAME = { x: 0, y: 0, width: 358, height: 600 };

/** The native views of everything that is mounted. */
export const nativeViews = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');

/** Makes a mocked `addEventListener` keep its listeners. Gives the function that calls them. */
function emitterFor(addEventListener, eventName) {
  const listeners = new Set();
  addEventListener.mockImplementation((...args) => {
    const listener = args.pop();
    if (args[0] === eventName) listeners.add(listener);
    const remove = () => listeners.delete(listener);
    return Object.assign(remove, { remove });
  });
  return (event) => act(() => [...listeners].forEach((listener) => listener(event)));
}

const emitAppState = emitterFor(AppState.addEventListener, 'change');
const emitNetwork = emitterFor(NetInfo.addEventListener);
const emitLink = emitterFor(Linking.addEventListener, 'url');

export function moveAppTo(state) {
  AppState.currentState = state;
  emitAppState(state);
}

export const joinNetwork = (type) => emitNetwork({ type, isConnected: type !== 'none' });

export const openLink = (path) => emitLink({ url: `aliquot://app/${path}` });

export const setKeyboardHeight = (height) =>
  act(() => useKeyboardState.setState({ height, isVisible: height > 0 }));

/** Android's back button, which an open sheet or dialog takes for itself. */
export function pressHardwareBack() {
  const modal = nativeViews().findLast(({ type }) => type === 'Modal');
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

/** Chooses in the date picker that is open: Android's dialog, or the wheels of iOS. */
export function pickDate(date) {
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : nativeViews().find(({ type }) => type === 'DateTimePicker').props;
  act(() => void picker.onValueChange({}, date));
}

const measured = new WeakSet();

/** Gives a size to each new view that asks for one, as charts do. Tells whether there were any. */
export function layOut() {
  const waiting = nativeViews().filter((view) => view.props.onLayout && !measured.has(view));
  const handlers = waiting.map((view) => view.props.onLayout);
  waiting.forEach((view) => measured.add(view));
  act(() => handlers.forEach((onLayout) => onLayout({ nativeEvent: { layout: FRAME } })));
  return waiting.length > 0;
}
