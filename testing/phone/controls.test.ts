import {
  dialogs,
  emit,
  fire,
  launch,
  onAndroid,
  openParentArea,
  press,
  reactNative,
  screen,
  start,
  t,
  tap,
  type,
} from './driver';

async function openChildEditor() {
  await launch();
  await openParentArea();
  await tap('edit-child');
}

test('a switch gives its name to the native view', async () => {
  await openChildEditor();
  expect(screen().UNSAFE_getByType(reactNative().Switch).props.accessibilityLabel).toBe(
    t('setup.easyReading'),
  );
});

test('a title that changes is announced, and one that merely appears is not', async () => {
  await start();
  const { announceForAccessibility } = reactNative().AccessibilityInfo;
  expect(announceForAccessibility).not.toHaveBeenCalled();
  await type(t('setup.codeLabel'), '2468');
  expect(announceForAccessibility.mock.calls).toEqual([[t('setup.confirmTitle')]]);
});

test('a dialog’s code field takes the focus only once its window is up', async () => {
  await openChildEditor();
  const { focus } = reactNative().TextInput.prototype;
  focus.mockClear();
  await press(t('parent.deleteChild'));
  expect(screen().getByLabelText(t('setup.codeLabel')).props.autoFocus).toBeUndefined();
  expect(focus).not.toHaveBeenCalled();
  await fire(dialogs()[0], 'show');
  expect(focus).toHaveBeenCalledTimes(1);
});

onAndroid('a screen makes room for the keyboard, and takes all of it back', async () => {
  await launch();
  await press(t('home.parents'));
  const gate = () => screen().getByTestId('gate');
  const room = () => reactNative().StyleSheet.flatten(gate().props.style).paddingBottom;
  const layout = { x: 0, y: 0, width: 360, height: 800 };
  await fire(gate(), 'layout', { persist() {}, nativeEvent: { layout } });
  await emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 276 } });
  expect(room()).toBe(300);
  // Whatever height the event reports, as it may leave out the system's bars.
  await emit('keyboardDidHide', { endCoordinates: { screenY: 752, height: 0 } });
  expect(room()).toBe(0);
});
