import { type } from 'arktype';
import * as fc from 'fast-check';
import { createMemoryDatabase } from '../../dev/memoryDatabase';
import { QUALITIES } from '../model/appSettings';
import { LESSON_IDS } from '../model/lessonId';
import { LESSON_STATES, LESSON_STEPS } from '../model/lessonProgress';
import { SCENE_IDS } from '../model/sceneId';
import { parseSetupName } from '../model/setupName';
import { DEFAULT_SIM_PARAMS, PARAM_RANGES } from '../model/simParams';
import { PROGRESS_CODEC } from './progressCodec';
import { SETTING_CODEC } from './settingCodec';
import { SETUP_CODEC } from './setupCodec';
import { createSqliteStorage } from './sqliteStorage';

const OPTIONS = { seed: 1, numRuns: 200 };

// Adding 0 turns −0, which neither JSON nor SQLite keeps, into 0.
const generateNumber = (range) => fc.double({ ...range, noNaN: true }).map((value) => value + 0);
const timestamps = fc
  .date({ min: new Date(0), max: new Date(4e12), noInvalidDate: true })
  .map((date) => date.toISOString());
const names = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    fc.constantFrom('true', '007', '1e3', 'null', '{"a":1}', `"it's"`, '<b>', 'מים 1', '2027-01-07T00:00:00.000Z'),
  )
  .map((text) => parseSetupName(text).name)
  .filter(Boolean);

const setups = fc.record({
  id: fc.uuid({ version: 4 }),
  name: names,
  params: fc
    .record({
      scene: fc.constantFrom(...SCENE_IDS),
      gravity: generateNumber(PARAM_RANGES.gravity),
      viscosity: generateNumber(PARAM_RANGES.viscosity),
      tracers: fc.boolean(),
    })
    .map((params) => ({ ...DEFAULT_SIM_PARAMS, ...params })),
  cameraYaw: generateNumber({ min: -Math.PI, max: Math.PI }),
  cameraPitch: generateNumber({ min: -0.2, max: 1.5 }),
  cameraZoom: generateNumber({ min: 0.6, max: 3 }),
  createdAt: timestamps,
  updatedAt: timestamps,
});

const progressRecords = fc.record({
  lessonId: fc.constantFrom(...LESSON_IDS),
  state: fc.constantFrom(...LESSON_STATES),
  step: fc.constantFrom(...LESSON_STEPS),
  predictionChoice: fc.nat(3),
  predictionCorrect: fc.option(fc.boolean()),
  completedAt: fc.option(timestamps),
});

const settingRecords = fc.record({
  quality: fc.constantFrom(...QUALITIES),
  haptics: fc.boolean(),
  keepAwake: fc.boolean(),
  locale: fc.constantFrom('en-US', 'de', 'zh-Hant-TW'),
});

test('any valid data loads from SQLite as it was saved', async () => {
  const storage = createSqliteStorage(createMemoryDatabase().openDatabase);
  await fc.assert(
    fc.asyncProperty(settingRecords, progressRecords, setups, async (settings, progress, setup) => {
      const data = { settings, progress: { [progress.lessonId]: progress }, setups: { [setup.id]: setup } };
      await storage.saveChanges(await storage.loadData(), data);
      expect(await storage.loadData()).toEqual(data);
    }),
    OPTIONS,
  );
});

test.each([
  ['setup', SETUP_CODEC, setups.map((setup) => [setup.id, setup])],
  ['progress', PROGRESS_CODEC, progressRecords.map((progress) => [progress.lessonId, progress])],
  ['setting', SETTING_CODEC, settingRecords.chain((settings) => fc.constantFrom(...Object.entries(settings)))],
])(
  'a %s row with any value in one column is rejected, or parses to a value that round-trips',
  async (_name, codec, entries) => {
    const columnValues = fc.oneof(
      fc.string(),
      fc.json(),
      fc.double(),
      fc.integer(),
      fc.uint8Array(),
      fc.constant(null),
    );
    await fc.assert(
      fc.property(entries, fc.nat(), columnValues, ([key, value], columnIndex, columnValue) => {
        const row = codec.formatRow(key, value);
        const columns = Object.keys(row);
        row[columns[columnIndex % columns.length]] = columnValue;
        const result = codec.parseRow(row);
        if (result instanceof type.errors) expect(result.summary).toContain('must be');
        else expect(codec.parseRow(codec.formatRow(row[codec.keyColumn], result))).toEqual(result);
      }),
      OPTIONS,
    );
  },
);

test('truncated params_json is always rejected', async () => {
  await fc.assert(
    fc.property(setups, fc.nat(), (setup, length) => {
      const row = SETUP_CODEC.formatRow(setup.id, setup);
      row.params_json = row.params_json.slice(0, length % row.params_json.length);
      expect(SETUP_CODEC.parseRow(row)).toBeInstanceOf(type.errors);
    }),
    OPTIONS,
  );
});
