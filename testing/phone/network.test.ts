import {
  bank,
  child,
  device,
  launch,
  launchToHome,
  openParentArea,
  playToResults,
  press,
  says,
  setOnline,
  shows,
  start,
  t,
  tap,
  type,
  wait,
} from './driver';

const TOKEN = 'a-session-token';
const PARENT = { token: TOKEN, userId: 'parent' };
const IN_CLASS = { children: [child({ classCode: 'ABCDEF' })] };

const obstacle = (kind) => says(t(`duels.obstacles.${kind}.title`));

async function openClasses() {
  await openParentArea();
  await press(t('duels.parentTitle'));
}

async function signUp() {
  device.answers['POST /auth/signup'] = PARENT;
  await launch(IN_CLASS);
  await openClasses();
  await type(t('classes.account.email'), 'parent@example.org');
  await type(t('classes.account.password'), 'un long mot de passe');
  await press(t('classes.account.submit.signup'));
}

describe('the network', () => {
  test('Duels follows the connection as it goes and comes back', async () => {
    await launchToHome();
    await tap('mode-duel');
    expect([obstacle('noClass'), obstacle('noConnection')]).toEqual([true, false]);
    await setOnline(false);
    expect([obstacle('noClass'), obstacle('noConnection')]).toEqual([false, true]);
    await setOnline(true);
    expect([obstacle('noClass'), obstacle('noConnection')]).toEqual([true, false]);
    expect(device.calls).toEqual([]);
  });

  test('the ad depends on the connection at the moment of leaving Results', async () => {
    await launchToHome({ age: 30 });
    await playToResults();
    await setOnline(false);
    await tap('leave');
    expect([shows('home'), shows('ad')]).toEqual([true, false]);
    await playToResults();
    await setOnline(true);
    await tap('leave');
    expect(shows('ad')).toBe(true);
  });
});

describe('a child with a duel to play', () => {
  const [lea] = IN_CLASS.children;
  const member = (memberId, nickname) => ({
    classCode: lea.classCode,
    memberId,
    nickname,
    avatarEquipped: lea.equipped,
  });

  beforeEach(async () => {
    const choices = bank.questions.filter((question) => question.type === 'mcq');
    device.answers['GET /classes/ABCDEF/members'] = [
      member(lea.id, lea.nickname),
      member('tom', 'Tom'),
    ];
    device.answers['POST /classes/ABCDEF/join'] = member(lea.id, lea.nickname);
    device.answers['GET /duels'] = [
      {
        id: 'duel',
        classCode: lea.classCode,
        fromMemberId: 'tom',
        toMemberId: lea.id,
        questionIds: choices.slice(0, 8).map(({ id }) => id),
        fromScore: 5,
        toScore: null,
        status: 'pending',
        createdAt: new Date().toISOString(),
      },
    ];
    await signUp();
    await start();
    await tap('profile');
  });

  test('keeps the lobby through a refresh that the server fails, but not one that it refuses', async () => {
    await tap('mode-duel');
    expect(shows('classmate')).toBe(true);
    const duels = device.answers['GET /duels'];
    delete device.answers['GET /duels'];
    device.calls = [];
    await wait(21_000);
    expect([device.calls[0].call, shows('classmate')]).toEqual(['GET /duels', true]);

    Object.assign(device.answers, { 'GET /duels': duels, 'GET /classes/ABCDEF/members': [] });
    await wait(21_000);
    expect(shows('classmate')).toBe(false);
  });
});

describe('the token', () => {
  test('is kept in the secure storage alone, and signs the calls after a restart', async () => {
    await signUp();
    expect([...device.keychain.values()]).toEqual([
      { value: TOKEN, options: { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' } },
    ]);
    expect([...device.disk.values()].join()).not.toContain(TOKEN);

    await start();
    device.calls = [];
    await tap('profile');
    await tap('mode-duel');
    expect(new Set(device.calls.map((call) => call.authorization))).toEqual(
      new Set([`Bearer ${TOKEN}`]),
    );
  });

  test('is erased by signing out, even offline', async () => {
    await signUp();
    await setOnline(false);
    await press(t('classes.account.signOut'));
    expect(device.keychain.size).toBe(0);
  });

  test('is erased unused when the keychain outlives the app’s data', async () => {
    await signUp();
    device.calls = [];
    await launch(IN_CLASS);
    await tap('profile');
    await tap('mode-duel');
    expect([obstacle('signedOut'), device.keychain.size, device.calls]).toEqual([true, 0, []]);
  });
});
