import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createMemoryDatabase } from '../dev/memoryDatabase';
import { ROUTE_PATHS } from '../scripts/routePaths';
import { createProviders } from './createApp';
import { common, deviceTest, home, settings, setups, shell, slice } from './i18n/en';
import { createPlatformServices } from './platform/createPlatformServices';
import { createSqliteStorage } from './storage/sqliteStorage';

// expo-sensors requires this Android module on import, and jest-expo has no mock of it.
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));

async function renderRoute(initialUrl) {
  const storage = createSqliteStorage(createMemoryDatabase().openDatabase);
  await renderRouter('src/app', { initialUrl, wrapper: createProviders({ ...createPlatformServices(), storage }) });
  return storage;
}

function getExpectedText(route) {
  const [, name, parameter] = route.split('/');
  return {
    '': shell.appName,
    lab: common.scenes.dam,
    setups: setups.empty,
    settings: settings.quality.title,
    'device-test': deviceTest.start,
    lessons: home.lessonTitles[parameter],
    terms: common.terms[parameter],
  }[name];
}

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockClear();
});
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test.each([
  ...ROUTE_PATHS.map((route) => [route, getExpectedText(route)]),
  ['/missing', 'Page not found'],
  ['/lessons/missing', 'Lesson not found'],
  ['/terms/missing', 'Term not found'],
])('%s mounts and shows "%s"', async (route, expectedText) => {
  await renderRoute(route);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a setting that is changed from Home reaches the database', async () => {
  const storage = await renderRoute('/');
  await fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  await fireEvent.press(await screen.findByRole('switch', { name: 'Haptics' }));
  expect((await storage.loadData()).settings).toEqual({ haptics: false });
});

test.each(['Finish', 'Open in the Lab', /^Next/, 'Start again'])(
  'a lesson is in progress at Explain, and %s completes it',
  async (name) => {
    const storage = await renderRoute('/lessons/swirl');
    await fireEvent.press((await screen.findAllByRole('radio'))[0]);
    for (let step = 1; step <= 3; step++) await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    expect((await storage.loadData()).progress.swirl).toMatchObject({ state: 'inProgress', step: 3 });
    await fireEvent.press(screen.getByRole('button', { name }));
    expect((await storage.loadData()).progress.swirl.state).toBe('completed');
  },
);

test('a setup that is saved in the Lab holds the slice of its link and of the Slice tab', async () => {
  const storage = await renderRoute('/lab?sliceAxis=y&slicePosition=0.25');
  await fireEvent.press(await screen.findByRole('button', { name: 'Instruments' }));
  await fireEvent.press(screen.getByRole('tab', { name: 'Slice' }));
  expect(screen.getByText('y = 0.25 m')).toBeOnTheScreen();
  await fireEvent(screen.getByLabelText(slice.position), 'valueChange', 30);
  for (const name of ['Controls', 'Save setup']) await fireEvent.press(screen.getByRole('button', { name }));
  await fireEvent.changeText(screen.getByLabelText(setups.name), 'Level cut');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(Object.values((await storage.loadData()).setups)).toMatchObject([
    { params: { sliceAxis: 'y', slicePosition: 0.3 } },
  ]);
});

if (Platform.OS === 'android') {
  test('Back closes the drawer, then the instruments, and only then the Lab', async () => {
    await renderRoute('/');
    for (const name of ['Open the Lab', 'Instruments', 'Controls']) {
      await fireEvent.press(await screen.findByRole('button', { name }));
    }
    for (const name of ['Save setup', 'Export CSV', 'Controls']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
      await act(() => DeviceEventEmitter.emit('hardwareBackPress', {}));
      expect(screen.queryByRole('button', { name })).toBeNull();
    }
  });
}
