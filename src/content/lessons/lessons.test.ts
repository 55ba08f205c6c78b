import { LESSONS } from '.';
import { PROBE_CAPACITY } from '../../engine/simulationTypes';
import { lessons } from '../../i18n/en';
import { LESSON_IDS } from '../../model/lessonId';
import { DEFAULT_SIM_PARAMS, simParamsSchema } from '../../model/simParams';

const VECTOR = [1, 1, 1];

function listResultNames({ sampleTimes, deriveResults }) {
  const solidForce = { pressure: VECTOR, viscous: VECTOR };
  const history = sampleTimes.map((time) => ({ time, centerOfMass: VECTOR, solidForce, probes: [] }));
  return Object.keys(deriveResults(history, history));
}

function listPlaceholders(text) {
  return [...JSON.stringify(text).matchAll(/\{\{(\w+)\}\}/g)].map((match) => match[1]);
}

describe.each(LESSON_IDS)('%s', (lessonId) => {
  const lesson = LESSONS[lessonId];
  const text = lessons.pages[lessonId];
  const resultNames = listResultNames(lesson);
  const isResultName = (name) => resultNames.includes(name);

  test('the text quotes every constant and result, and nothing else', () => {
    expect([...new Set(listPlaceholders(text))].sort()).toEqual(
      [...Object.keys(lesson.constants), ...resultNames].sort(),
    );
  });

  test('the text contains no typed figure', () => {
    expect(JSON.stringify(text).replace('∇·u = 0', '')).not.toMatch(/\d/);
  });

  test('each option has measured evidence, and no text before Explain needs a result', () => {
    for (const { evidence } of text.options) expect(listPlaceholders(evidence).some(isResultName)).toBe(true);
    const otherText = { ...text, limits: '', options: text.options.map((option) => option.text) };
    expect(listPlaceholders(otherText).filter(isResultName)).toEqual([]);
  });

  test('captions start at 0 and ascend, and every run ends within 10 simulated seconds', () => {
    const { captionTimes, stopTime = lesson.sampleTimes.at(-1) } = lesson.watch;
    expect(captionTimes[0]).toBe(0);
    for (const times of [
      [...captionTimes, stopTime, 10],
      [...lesson.sampleTimes, 10],
    ]) {
      expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
    }
  });

  test('the probes fit the solver, and each marker is one of them', () => {
    expect(lesson.probes.length).toBeLessThanOrEqual(PROBE_CAPACITY);
    expect(Math.max(...lesson.runs.flatMap((run) => run.markerIndices))).toBeLessThan(lesson.probes.length);
  });

  test('each scene label has a position', () => {
    expect(text.sceneLabels?.length).toBe(lesson.view.labelPositions?.length);
  });

  test('the Lab accepts the preset without clamping it', () => {
    const params = { ...DEFAULT_SIM_PARAMS, ...lesson.labPreset.params };
    expect(simParamsSchema.assert(params)).toEqual(params);
  });
});

test('the correct options keep the indices that stored predictions refer to', () => {
  expect(LESSON_IDS.map((lessonId) => LESSONS[lessonId].correctOptionIndex)).toEqual([2, 1, 3, 0, 1, 2, 3, 2, 3]);
});

test('the swirl lesson gives the same stir to viscosities of 1e-6 and 1e-2 m²/s', () => {
  const [thin, thick] = LESSONS.swirl.runs;
  expect(thick.definition).toEqual(thin.definition);
  expect(thin.parameters.viscosity).toBe(1e-6);
  expect(thick.parameters).toEqual({ ...thin.parameters, viscosity: 1e-2 });
});

test('the force arrow that the similarity lesson calls drag contains no buoyancy', () => {
  for (const { parameters } of LESSONS.similarity.runs) expect(parameters.gravity).toEqual([0, 0, 0]);
});
