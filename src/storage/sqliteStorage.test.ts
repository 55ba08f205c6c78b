import { readFileSync } from 'node:fs';
import { createMemoryDatabase } from '../../dev/memoryDatabase';
import { DEFAULT_SIM_PARAMS } from '../model/simParams';
import { EMPTY_USER_DATA, NewerDatabaseError } from '../services/storage';
import { createSqliteStorage } from './sqliteStorage';

const STIR_ID = '3f2b8c1e-5a47-4d09-9b6e-1c2d3e4f5a60';
const STILL_ID = '9d1c7b52-0e3f-4a86-8c24-6b5a4d3c2e1f';

function openVersion1() {
  const { sqlite, openDatabase } = createMemoryDatabase();
  sqlite.exec(readFileSync(`${__dirname}/fixtures/version1.sql`, 'utf8'));
  return { sqlite, storage: createSqliteStorage(openDatabase) };
}

function countChanges(sqlite) {
  return sqlite.prepare('select total_changes() as count').get().count;
}

afterEach(() => jest.restoreAllMocks());

test('a new database gets the three tables and loads empty', async () => {
  const { sqlite, openDatabase } = createMemoryDatabase();
  expect(await createSqliteStorage(openDatabase).loadData()).toEqual(EMPTY_USER_DATA);
  const tables = sqlite.prepare(`select name from sqlite_schema where type = 'table' order by name`).all();
  expect(tables.map(({ name }) => name).join()).toBe('lesson_progress,saved_setups,settings');
});

test('a version 1 database loads whole', async () => {
  const { settings, progress, setups } = await openVersion1().storage.loadData();
  expect(settings).toEqual({ quality: 'high', haptics: false, keepAwake: false, locale: 'de-DE' });
  expect(progress).toEqual({
    swirl: {
      lessonId: 'swirl',
      state: 'completed',
      step: 3,
      predictionChoice: 0,
      predictionCorrect: true,
      completedAt: '2027-01-05T09:45:00.000Z',
    },
    hydrostatic: {
      lessonId: 'hydrostatic',
      state: 'inProgress',
      step: 1,
      predictionChoice: 2,
      predictionCorrect: false,
      completedAt: null,
    },
  });
  expect(setups[STIR_ID]).toMatchObject({
    name: 'Slow stir 🌀',
    params: {
      scene: 'stir',
      sliceAxis: 'none',
      gravity: 1.62,
      viscosity: 1e-3,
      stirStrength: 0.2,
      tilt: true,
      colorMode: 'pressure',
      showVel: true,
      showPress: true,
      tracers: true,
      pressureOn: false,
      speed: 0.5,
      tankRotation: 30,
      termField: 'advection',
      dynamicPressure: true,
    },
    cameraYaw: -1.25,
    cameraPitch: 0.5,
    cameraZoom: 2,
    createdAt: '2027-01-05T09:30:00.000Z',
    updatedAt: '2027-01-06T10:00:00.000Z',
  });
  expect(setups[STILL_ID]).toMatchObject({ name: '007', params: { ...DEFAULT_SIM_PARAMS, scene: 'still' } });
});

test('an interrupted migration leaves no partial schema, and the next load completes it', async () => {
  const { sqlite, openDatabase } = createMemoryDatabase();
  const storage = createSqliteStorage(openDatabase);
  sqlite.exec('pragma max_page_count = 4');
  await expect(storage.loadData()).rejects.toBeDefined();
  expect(sqlite.prepare('select name from sqlite_schema').all()).toHaveLength(0);
  sqlite.exec('pragma max_page_count = 1000');
  expect(await storage.loadData()).toEqual(EMPTY_USER_DATA);
});

test('a database from a newer version is rejected and not modified', async () => {
  const { sqlite, storage } = openVersion1();
  sqlite.exec('pragma user_version = 999');
  const changeCount = countChanges(sqlite);
  await expect(storage.loadData()).rejects.toThrow(NewerDatabaseError);
  await expect(
    storage.saveChanges(EMPTY_USER_DATA, { ...EMPTY_USER_DATA, settings: { haptics: true } }),
  ).rejects.toThrow();
  expect(countChanges(sqlite)).toBe(changeCount);
  expect(sqlite.prepare('pragma user_version').get().user_version).toBe(999);
});

test('saveChanges writes only the entries that differ', async () => {
  const { sqlite, storage } = openVersion1();
  const previous = await storage.loadData();
  const changeCount = countChanges(sqlite);
  const next = {
    settings: { ...previous.settings, quality: 'low' },
    progress: { swirl: previous.progress.swirl },
    setups: { ...previous.setups, [STILL_ID]: { ...previous.setups[STILL_ID], name: 'Renamed' } },
  };
  await storage.saveChanges(previous, next);
  expect(countChanges(sqlite) - changeCount).toBe(3);
  expect(await storage.loadData()).toEqual(next);
});

test('saveChanges writes nothing when one of its statements fails', async () => {
  const { sqlite, storage } = openVersion1();
  const previous = await storage.loadData();
  sqlite.exec(`create trigger reject_delete before delete on saved_setups begin select raise(abort, 'rejected'); end`);
  await expect(storage.saveChanges(previous, EMPTY_USER_DATA)).rejects.toMatchObject({ message: 'rejected' });
  expect(await storage.loadData()).toEqual(previous);
});

test.each([
  ['setups', 'saved_setups', 'id', STIR_ID, `params_json = '{"scene":'`],
  ['setups', 'saved_setups', 'id', STIR_ID, `params_json = replace(params_json, '"stir"', '"ocean"')`],
  ['setups', 'saved_setups', 'id', STIR_ID, `camera_yaw = 9e999`],
  ['setups', 'saved_setups', 'id', STIR_ID, `created_at = '2027-02-31T00:00:00.000Z'`],
  ['progress', 'lesson_progress', 'lesson_id', 'swirl', `step = 4`],
  ['progress', 'lesson_progress', 'lesson_id', 'swirl', `prediction_choice = null`],
  ['settings', 'settings', 'key', 'quality', `value_json = '"ultra"'`],
  ['settings', 'settings', 'key', 'locale', `value_json = '"not a locale"'`],
])(
  'a corrupt row of %s (%s, %s %s: %s) is skipped, logged and kept',
  async (field, table, keyColumn, key, assignment) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { sqlite, storage } = openVersion1();
    const { [key]: _skipped, ...expectedEntries } = (await storage.loadData())[field];
    sqlite.prepare(`update ${table} set ${assignment} where ${keyColumn} = ?`).run(key);

    const data = await storage.loadData();
    expect(data[field]).toEqual(expectedEntries);
    expect(warn.mock.calls).toEqual([[expect.stringContaining(`${table} row ${key}`)]]);

    await storage.saveChanges(data, EMPTY_USER_DATA);
    expect(sqlite.prepare(`select group_concat(${keyColumn}) as keys from ${table}`).get().keys).toBe(key);
  },
);
