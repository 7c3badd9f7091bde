import {
  canSwipeBack,
  chooseRight,
  dialogs,
  enterCode,
  hasExited,
  launch,
  launchToHome,
  leaveApp,
  onAndroid,
  onIos,
  openParentArea,
  playToResults,
  press,
  pressBack,
  returnToApp,
  says,
  screen,
  shows,
  startTimedRound,
  t,
  tap,
  type,
  wait,
} from './driver';

const FREE_TIER = { age: 30 };

async function editNickname() {
  await launch();
  await openParentArea();
  await tap('edit-child');
  await type(t('setup.nickname'), 'Léonie');
}

test('a link opens its screen, and a parent screen only through the gate', async () => {
  await launch({ link: 'royaumedesmots://play/timed' });
  expect([shows('start'), shows('round')]).toEqual([true, false]);
  await launch({ link: 'royaumedesmots://parent/classes' });
  expect([shows('gate'), shows('classes')]).toEqual([true, false]);
  await enterCode();
  expect([shows('gate'), shows('classes')]).toEqual([false, true]);
});

onAndroid('back leaves a round with no answer at once, then the app', async () => {
  await launchToHome(FREE_TIER);
  await startTimedRound();
  await pressBack();
  expect([shows('home'), shows('ad'), hasExited()]).toEqual([true, false, false]);
  await pressBack();
  expect(hasExited()).toBe(true);
});

onAndroid('back asks before leaving a round under way, and quitting shows no ad', async () => {
  await launchToHome(FREE_TIER);
  await startTimedRound();
  await chooseRight();
  await wait(2000);
  await pressBack();
  expect(says(t('play.quitTitle'))).toBe(true);
  await pressBack();
  expect([says(t('play.quitTitle')), shows('round')]).toEqual([false, true]);
  await pressBack();
  await press(t('play.stop'));
  expect([shows('home'), shows('ad')]).toEqual([true, false]);
});

onAndroid('back out of Results shows the ad, which back closes only after its wait', async () => {
  await launchToHome(FREE_TIER);
  await playToResults();
  await pressBack();
  expect([shows('results'), shows('ad')]).toEqual([false, true]);
  await pressBack();
  expect(shows('ad')).toBe(true);
  await wait(5000);
  await pressBack();
  expect([shows('ad'), shows('home')]).toEqual([false, true]);
});

onAndroid('back steps out of the gate, and leaving the parent area locks it', async () => {
  await launch();
  await press(t('home.parents'));
  await press(t('parent.forgot'));
  await pressBack();
  expect(shows('gate')).toBe(true);
  await pressBack();
  expect([shows('gate'), shows('profile')]).toEqual([false, true]);
  await openParentArea();
  await pressBack();
  await press(t('home.parents'));
  expect([shows('gate'), shows('parent-home')]).toEqual([true, false]);
});

onAndroid('back at a gate that has closed never reaches the form behind it', async () => {
  await editNickname();
  await leaveApp();
  await returnToApp();
  await pressBack();
  expect([dialogs().length, shows('profile')]).toEqual([0, true]);
});

onAndroid('back asks before dropping an edited profile', async () => {
  await editNickname();
  await pressBack();
  await press(t('setup.keepEditing'));
  expect(screen().getByLabelText(t('setup.nickname')).props.value).toBe('Léonie');
  await pressBack();
  await press(t('setup.discard'));
  expect([shows('parent-home'), says('Léonie')]).toEqual([true, false]);
});

onIos('the swipe is off once a round has an answer, and back on for Results', async () => {
  await launchToHome();
  await startTimedRound();
  await chooseRight();
  await wait(2000);
  expect(canSwipeBack()).toBe(false);
  await wait(62_000);
  expect([shows('results'), canSwipeBack()]).toEqual([true, true]);
});

onIos('no stack takes the swipe while a profile has unsaved changes', async () => {
  await editNickname();
  expect(canSwipeBack()).toBe(false);
  await type(t('setup.nickname'), 'Léa');
  expect(canSwipeBack()).toBe(true);
  await press(t('common.back'));
  expect([shows('parent-home'), canSwipeBack()]).toEqual([true, true]);
});
