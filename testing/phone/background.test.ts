import {
  child,
  chooseRight,
  dialogs,
  enterCode,
  launch,
  launchToHome,
  leaveApp,
  onIos,
  openParentArea,
  press,
  reactNative,
  returnToApp,
  screen,
  setAppState,
  shows,
  start,
  startTimedRound,
  stored,
  t,
  tap,
  type,
  wait,
} from './driver';

const secondsLeft = () => parseInt([screen().getByTestId('gauge').props.children].flat().join(''));

test('an answer is on the disk as soon as the app leaves the screen, and survives its death', async () => {
  await launchToHome();
  await startTimedRound();
  await chooseRight();
  await leaveApp();
  await start();
  expect(stored(`royaume.child.${child().id}`).learner.answered).toBe(1);
  expect(shows('profile')).toBe(true);
});

test('the timed round’s clock stops while the app is away', async () => {
  await launchToHome();
  await startTimedRound();
  await wait(10_000);
  const before = secondsLeft();
  await leaveApp();
  await wait(120_000);
  await returnToApp();
  expect(before).toBeLessThanOrEqual(50);
  expect(secondsLeft()).toBeGreaterThanOrEqual(before - 1);
});

test('the gate closes over a form, keeps its native views and drops its dialog', async () => {
  await launch();
  await openParentArea();
  await tap('edit-child');
  await type(t('setup.nickname'), 'Léonie');
  await press(t('common.back'));
  expect(dialogs()).toHaveLength(1);

  await leaveApp();
  await returnToApp();
  expect([shows('gate'), dialogs().length]).toEqual([true, 0]);
  expect(screen().queryByLabelText(t('setup.nickname'))).toBeNull();
  const field = screen().getByLabelText(t('setup.nickname'), { includeHiddenElements: true });
  const styles = [];
  for (let view = field; view; view = view.parent)
    styles.push(reactNative().StyleSheet.flatten(view.props.style));
  expect(styles).toContainEqual(expect.objectContaining({ opacity: 0, pointerEvents: 'none' }));
  expect(styles).not.toContainEqual(expect.objectContaining({ display: 'none' }));

  await enterCode();
  expect(dialogs()).toHaveLength(0);
  expect(screen().getByLabelText(t('setup.nickname')).props.value).toBe('Léonie');
});

onIos('a system sheet, such as Face ID, leaves the gate open', async () => {
  await launch();
  await openParentArea();
  await setAppState('inactive');
  await returnToApp();
  expect([shows('gate'), shows('parent-home')]).toEqual([false, true]);
});
