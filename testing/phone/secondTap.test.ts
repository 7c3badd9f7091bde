import {
  child,
  dialogs,
  emit,
  enterCode,
  launchToHome,
  OS,
  screen,
  shows,
  start,
  stored,
  t,
  tap,
  bank,
  fire,
  wait,
} from './driver';
import { guardOver, pause, touch } from './finger';

const SPOT = { x: 180, y: 700 };
const BESIDE = { x: 186, y: 695 };
const ELSEWHERE = { x: 180, y: 400 };

const view = (testId) => screen().getByTestId(testId);
const button = (name) => screen().getByRole('button', { name });

test('a second tap starts no clock, drawn guard or not, and a later one does', async () => {
  await launchToHome();
  await touch(view('mode-timed'), SPOT);
  await pause(80);
  await touch(view('start'), BESIDE, { undrawn: true });
  expect(shows('start-card')).toBe(true);
  await pause(520);
  expect(guardOver(view('start'), BESIDE)).toBeDefined();
  await touch(view('start'), BESIDE);
  expect(shows('start-card')).toBe(true);

  // A tap on the guard does not prolong it.
  await pause(200);
  await touch(view('start'), BESIDE);
  expect(shows('round')).toBe(true);
});

test('a tap elsewhere acts at once', async () => {
  await launchToHome();
  await touch(view('mode-timed'), SPOT);
  await pause(80);
  await touch(view('start'), ELSEWHERE);
  expect(shows('round')).toBe(true);
});

test('the guard follows a tap into a dialog’s window, and out of it', async () => {
  const storedChild = () => stored(`royaume.child.${child().id}`);
  const buy = () => button(/^Acheter/);
  await launchToHome({ children: [child({ coins: 500 })] });
  await fire(screen().getByLabelText(t('explore.avatar')), 'press');
  await fire(screen().getByRole('radio', { name: t('explore.slots.hat') }), 'press');

  await touch(view('item-cap'), SPOT);
  await pause(300);
  expect(guardOver(buy(), BESIDE)).toBeDefined();
  await touch(buy(), BESIDE);
  await wait(1000);
  expect(dialogs()).toHaveLength(1);
  expect(storedChild().coins).toBe(500);

  await touch(buy(), SPOT);
  await pause(300);
  await touch(view('item-noHat'), BESIDE);
  await wait(1000);
  expect(storedChild()).toMatchObject({ coins: 460, equipped: { hat: 'cap' } });
});

test('two taps on a letter key type it twice', async () => {
  const question = bank.questions.find(({ type }) => type === 'type');
  const current = { questionId: question.id, inWeakCycle: false };
  const round = {
    mode: 'daily',
    date: '2027-03-10',
    countsTowardLimit: false,
    attempts: [],
    current,
  };
  await launchToHome({ children: [child({ unfinished: [round] })] });
  await tap('mode-daily');
  await touch(button('s'), SPOT);
  await pause(80);
  await touch(button('s'), BESIDE);
  expect(view('typed').props.value).toBe('ss');
});

test('the code’s last digit, tapped twice, does not skip the recovery key', async () => {
  const endCoordinates = { screenX: 0, screenY: 500, width: 360, height: 300 };
  await start();
  await emit('keyboardDidShow', { endCoordinates });
  await enterCode();
  await enterCode();
  // This lets 500 ms pass.
  await emit(OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide', { endCoordinates });
  await touch(button(t('setup.keyNoted')), SPOT);
  expect(shows('recovery-key')).toBe(true);

  await pause(200);
  await touch(button(t('setup.keyNoted')), SPOT);
  expect(shows('recovery-key')).toBe(false);
});
