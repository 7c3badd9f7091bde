/** Drives the whole app, from its entry file, as a person and a phone's system would. */
import { device, networkState, OS, resetDevice, resetProcess } from './device';
import { openBank } from '@/domain/questions/bank';
import { rightAnswerOf } from '@/domain/questions/marking';
import { child, CODE, device as deviceSave, storageOf } from '@/e2e/saves';
import { TRANSLATORS } from '@/lib/wording';

export { child, device, OS };
export const t = TRANSLATORS.fr;

/** The libraries of the running process: each launch loads every module again. */
let testing;
let native;

export const screen = () => testing.screen;
export const act = (event) => testing.act(async () => event());
export const shows = (testId) => screen().queryAllByTestId(testId).length > 0;
export const says = (text) => screen().queryAllByText(text).length > 0;

/** Lets time pass in small steps, so that what one timer renders can set the next. */
export async function wait(ms = 500) {
  const step = Math.max(100, ms / 20);
  for (let passed = 0; passed < ms; passed += step)
    await testing.act(() => jest.advanceTimersByTimeAsync(step));
}

async function happen(event) {
  await testing.act(async () => void event());
  await wait();
}

// The app's life

async function mountRoot() {
  const { createElement } = jest.requireActual('react');
  testing.render(createElement(device.Root));
  await wait();
}

/** Ends the process, with no chance to save. */
async function kill() {
  const disk = new Map(device.disk);
  await testing?.cleanupAsync();
  jest.clearAllTimers();
  device.disk = disk;
}

/** Starts a new process on what the phone holds, from the icon or from a link. */
export async function start(link = null) {
  const now = Date.now();
  await kill();
  jest.resetModules();
  resetProcess();
  testing = jest.requireActual('@testing-library/react-native/pure');
  // Both clearing the timers and loading that library reset the fake date.
  jest.setSystemTime(now);
  native = jest.requireActual('react-native');
  native.Linking.getInitialURL.mockResolvedValue(link);
  jest.spyOn(native.BackHandler, 'exitApp').mockImplementation(() => {});
  jest.requireActual('@/app/entry');
  await mountRoot();
}

/** Starts the app on a phone that is already set up. Other options go to the device's save. */
export async function launch({ children = [child()], link = null, ...settings } = {}) {
  device.disk = new Map(Object.entries(storageOf(deviceSave(settings), children)));
  await start(link);
}

export async function launchToHome(options = {}) {
  await launch(options);
  await tap('profile');
}

/** Android destroys the activity, and expo-speech its engine; the JavaScript lives on. */
export async function recreateActivity() {
  await leaveApp();
  await testing.cleanupAsync();
  device.speechIsShutDown = true;
  await mountRoot();
  await returnToApp();
  if (device.askedToRestart) await start();
}

export const stored = (key) => JSON.parse(device.disk.get(key));

// The system

export function setAppState(state) {
  device.appState = state;
  return testing.act(async () => [...device.appStateListeners].forEach((tell) => tell(state)));
}

/** iOS passes through `inactive` on its way out. No timer runs, since a phone may freeze the app at once. */
export async function leaveApp() {
  if (OS === 'ios') await setAppState('inactive');
  await setAppState('background');
}

export async function returnToApp() {
  await setAppState('active');
  await wait();
}

export function setOnline(online) {
  device.online = online;
  return happen(() => [...device.networkListeners].forEach((tell) => tell(networkState())));
}

export const emit = (event, payload) =>
  happen(() => native.DeviceEventEmitter.emit(event, payload));

/** A dialog is a window of its own, which takes Android's back button for itself. */
export async function pressBack() {
  const dialog = dialogs().at(-1);
  await (dialog ? happen(dialog.props.onRequestClose) : emit('hardwareBackPress'));
}

export const dialogs = () => screen().UNSAFE_queryAllByType(native.Modal);
export const hasExited = () => native.BackHandler.exitApp.mock.calls.length > 0;
export const reactNative = () => native;

/** iOS asks each native stack in turn, and any that has a screen to pop may take the swipe. */
export function canSwipeBack() {
  const stacks = screen().root.findAll((node) => node.type === 'RNSScreenStack');
  return stacks.some((stack) => {
    const screens = stack.findAll(
      (node) => node.type === 'RNSScreen' && holderOf(node) === stack && !isPreloaded(node),
    );
    return screens.length > 1 && screens.at(-1).props.gestureEnabled !== false;
  });
}

/** RNSScreenStack.mm leaves an inactive screen out of the stack. */
const isPreloaded = ({ props }) => props.activityState === 0;

/** A tab is a screen too, held by another screen. */
const holderOf = ({ parent }) =>
  ['RNSScreenStack', 'RNSScreen'].includes(parent.type) ? parent : holderOf(parent);

// A person

export const fire = (element, event, ...args) =>
  happen(() => testing.fireEvent(element, event, ...args));
export const tap = (testId) => fire(screen().getAllByTestId(testId)[0], 'press');
export const press = (name) => fire(screen().getByRole('button', { name }), 'press');
export const type = (label, text) => fire(screen().getByLabelText(label), 'changeText', text);
export const enterCode = () => type(t('setup.codeLabel'), CODE);

export async function openParentArea() {
  await press(t('home.parents'));
  await enterCode();
}

export async function startTimedRound() {
  await tap('mode-timed');
  await tap('start');
}

export const bank = openBank(jest.requireActual('@/content/bundled/ce2.json'));

/** Taps the right choice of the CE2 question on screen. No time passes. */
export function chooseRight() {
  const { testID } = screen().getByTestId(/^question-/).props;
  const question = bank.questionById.get(testID.slice('question-'.length));
  const choice = screen()
    .getAllByTestId('choice')
    .find((tile) => testing.within(tile).queryByText(rightAnswerOf(question)));
  return testing.act(async () => testing.fireEvent.press(choice));
}

export async function playToResults() {
  await startTimedRound();
  await chooseRight();
  await wait(2000);
  await wait(62_000);
  expect(shows('results')).toBe(true);
}

export const onAndroid = OS === 'android' ? test : () => {};
export const onIos = OS === 'ios' ? test : () => {};

// A first launch compiles the whole app.
jest.setTimeout(300_000);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-10T10:00:00Z') });
  resetDevice();
});

afterEach(kill);
