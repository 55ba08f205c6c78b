import { act, renderHook } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createMemoryDatabase } from '../../dev/memoryDatabase';
import { choosePrediction, completeLesson, goToStep } from '../model/lessonProgress';
import { DEFAULT_SIM_PARAMS } from '../model/simParams';
import { ServicesContext } from '../services/services';
import { createSqliteStorage } from '../storage/sqliteStorage';
import { useLessonProgress, useProgressActions } from './progressStore';
import { useSettings, useSettingsActions } from './settingsStore';
import { useSavedSetups, useSetupActions } from './setupsStore';
import { UserDataContext, useStorageStatus } from './userDataContext';
import { createUserDataStore, STORAGE_TIMEOUT_MS } from './userDataStore';

const CONTENT = { params: DEFAULT_SIM_PARAMS, cameraYaw: 0.5, cameraPitch: 0.4, cameraZoom: 1 };
const TIMESTAMP = '2027-01-07T12:00:00.000Z';

const finishLesson = (progress) => completeLesson(goToStep(choosePrediction(progress, 0, true), 3), TIMESTAMP);
const getNames = (app) => app.state.current.setups.map(({ name }) => name).sort();

/** One launch of the app. `runActions` calls the hooks' actions and waits until their writes have settled. */
async function launchApp(openDatabase) {
  const onWriteFailure = jest.fn();
  const store = createUserDataStore(createSqliteStorage(openDatabase), onWriteFailure);
  const services = { createUuid: randomUUID, deviceLocale: 'fr-FR' };
  const { result } = await renderHook(
    () => ({
      status: useStorageStatus(),
      settings: useSettings(),
      setups: useSavedSetups(),
      progress: useLessonProgress('swirl'),
      actions: { ...useSettingsActions(), ...useSetupActions(), ...useProgressActions() },
    }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <UserDataContext value={store}>{children}</UserDataContext>
        </ServicesContext>
      ),
    },
  );
  const runActions = (callActions) =>
    act(async () => {
      callActions(result.current.actions);
      await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS);
    });
  await runActions(store.getState().loadData);
  return { state: result, runActions, onWriteFailure };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

test("a first launch has the default settings with the device's locale, no setups and no progress", async () => {
  const { state } = await launchApp(createMemoryDatabase().openDatabase);
  expect(state.current).toMatchObject({
    status: 'ready',
    settings: { quality: null, haptics: true, keepAwake: true, locale: 'fr-FR' },
    setups: [],
    progress: { state: 'notStarted', step: 0 },
  });
});

test('setups are listed newest first, may share a name, and keep their position when renamed', async () => {
  const { openDatabase } = createMemoryDatabase();
  const app = await launchApp(openDatabase);
  for (const name of ['Same', 'Same', 'Last']) await app.runActions(({ saveSetup }) => saveSetup(name, CONTENT));
  const [last, , first] = app.state.current.setups;
  await app.runActions(({ renameSetup, deleteSetup }) => [renameSetup(first.id, 'First'), deleteSetup(last.id)]);
  const { setups } = (await launchApp(openDatabase)).state.current;
  expect(setups).toMatchObject([{ name: 'Same' }, { name: 'First', createdAt: first.createdAt }]);
  expect(setups[1].updatedAt > first.updatedAt).toBe(true);
});

test('resetProgress clears the lessons only', async () => {
  const { openDatabase } = createMemoryDatabase();
  const app = await launchApp(openDatabase);
  await app.runActions(({ saveSetup, updateSettings }) => [
    saveSetup('Kept', CONTENT),
    updateSettings({ haptics: false }),
  ]);
  await app.runActions(({ updateProgress }) => updateProgress('swirl', finishLesson));
  await app.runActions(({ resetProgress }) => resetProgress());
  expect((await launchApp(openDatabase)).state.current).toMatchObject({
    settings: { haptics: false },
    setups: [{ name: 'Kept' }],
    progress: { state: 'notStarted' },
  });
});

test('writes to a full database are reported, stay in memory, and are stored by the next write', async () => {
  const { sqlite, openDatabase } = createMemoryDatabase();
  const app = await launchApp(openDatabase);
  sqlite.exec('pragma max_page_count = 1');
  await app.runActions(({ saveSetup }) => Array.from({ length: 30 }, () => saveSetup('Unsaved', CONTENT)));
  expect(app.onWriteFailure).toHaveBeenCalled();
  expect(app.state.current.status).toBe('writeFailed');
  expect(getNames(app)).toHaveLength(30);

  sqlite.exec('pragma max_page_count = 1000');
  await app.runActions(({ updateSettings }) => updateSettings({ haptics: false }));
  expect(app.state.current.status).toBe('ready');
  expect(getNames(await launchApp(openDatabase))).toHaveLength(30);
});

test.each([
  ['rejects', (isLocked, open) => (isLocked ? Promise.reject(new Error('locked')) : open)],
  ['exceeds the timeout', (_isLocked, open) => open],
])('when the first open %s, the stored rows later merge with the changes in memory', async (_name, selectResult) => {
  const { openDatabase } = createMemoryDatabase();
  const firstApp = await launchApp(openDatabase);
  await firstApp.runActions(({ saveSetup, updateSettings }) => [
    saveSetup('Stored', CONTENT),
    updateSettings({ quality: 'high' }),
  ]);
  await firstApp.runActions(({ updateProgress }) => updateProgress('swirl', finishLesson));

  let isLocked = true;
  const open = Promise.withResolvers();
  const app = await launchApp(() => selectResult(isLocked, open.promise));
  await app.runActions(({ setMeasuredQuality }) => setMeasuredQuality('low'));
  expect(app.state.current).toMatchObject({ status: 'unavailable', settings: { quality: 'low' } });
  expect(app.onWriteFailure).not.toHaveBeenCalled();
  await app.runActions(({ saveSetup }) => saveSetup('In memory', CONTENT));
  await app.runActions(({ updateProgress }) =>
    updateProgress('swirl', (progress) => goToStep(choosePrediction(progress, 2, false), 1)),
  );
  expect(app.onWriteFailure).toHaveBeenCalledTimes(2);

  isLocked = false;
  await app.runActions(({ updateSettings }) => [open.resolve(openDatabase()), updateSettings({ haptics: false })]);
  for (const launchedApp of [app, await launchApp(openDatabase)]) {
    expect(getNames(launchedApp)).toEqual(['In memory', 'Stored']);
    expect(launchedApp.state.current).toMatchObject({
      status: 'ready',
      settings: { quality: 'high', haptics: false },
      progress: { state: 'completed', completedAt: TIMESTAMP, step: 1, predictionChoice: 2 },
    });
  }
});

test('a lock that is released shortly after launch needs no action from the user', async () => {
  const openDatabase = jest.fn(createMemoryDatabase().openDatabase).mockRejectedValueOnce(new Error('locked'));
  expect((await launchApp(openDatabase)).state.current.status).toBe('ready');
});

test('with a database from a newer version, changes stay in memory', async () => {
  const { sqlite, openDatabase } = createMemoryDatabase();
  sqlite.exec('pragma user_version = 999');
  const app = await launchApp(openDatabase);
  await app.runActions(({ saveSetup }) => saveSetup('In memory', CONTENT));
  expect(app.state.current).toMatchObject({ status: 'newerVersion', setups: [{ name: 'In memory' }] });
  expect(app.onWriteFailure).toHaveBeenCalledTimes(1);
  expect(sqlite.prepare('select name from sqlite_schema').all()).toHaveLength(0);
});
