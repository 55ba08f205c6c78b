import * as fc from 'fast-check';
import { createLoopFixture, STILL_RUN } from '../../../../dev/simulation/loopFixture';
import { SPHERE_SCENE } from '../../../content/scenes/sphere';
import { STIR_RADIUS, TANK_CENTER } from '../../../model/physics';
import { projectPosition } from '../../../model/projection';
import { addVectors, computeDotProduct, computeLength, normalizeVector, scaleVector } from '../../../model/vector';
import { getProjection } from './viewGeometry';

const projectToView = ({ controller }, position) =>
  projectPosition(getProjection(controller.controls.getState()), position);
const getProbes = ({ controller }) => controller.controls.getState().probes;

function tapAt({ controller: { pointer }, clock }, point) {
  pointer.handlePress(point);
  pointer.handleRelease();
  pointer.handleTap();
  clock.advanceTime(50);
}

function startTool(tool, options) {
  const fixture = createLoopFixture(options);
  fixture.controller.setTool(tool);
  fixture.controller.setPlaying(true);
  return fixture;
}

/** Drags between two positions in m, with one pointer event per refresh. Returns the steps that were stirred. */
function dragBetween(fixture, from, to, duration) {
  const { controller, clock, gpu } = fixture;
  const eventCount = Math.round((duration * clock.refreshRate) / 1000);
  controller.pointer.handlePress(projectToView(fixture, from));
  for (let index = 1; index <= eventCount; index++) {
    const share = index / eventCount;
    controller.pointer.handleDrag(
      projectToView(fixture, addVectors(scaleVector(from, 1 - share), scaleVector(to, share))),
    );
    if (index === eventCount) controller.pointer.handleRelease();
    clock.runRefresh();
  }
  clock.advanceTime(200);
  return gpu.simulations[0].steps.filter(({ stir }) => stir);
}

describe('Stir', () => {
  test('pushes along the drag from any camera angle', () => {
    const angle = fc.double({ min: -3.1, max: 3.1, noNaN: true });
    const property = fc.property(angle, angle, angle, angle, (yaw, pitch, roll, heading) => {
      const fixture = startTool('stir');
      fixture.controller.setCamera({ yaw, pitch, zoom: 1 });
      fixture.controller.setTankRotation((roll * 180) / Math.PI);
      const { right, up } = getProjection(fixture.controller.controls.getState());
      const direction = addVectors(scaleVector(right, Math.cos(heading)), scaleVector(up, Math.sin(heading)));
      const steps = dragBetween(fixture, TANK_CENTER, addVectors(TANK_CENTER, scaleVector(direction, 0.3)), 200);
      expect(steps).toHaveLength(12);
      for (const { stir } of steps)
        expect(computeDotProduct(normalizeVector(stir.velocity), direction)).toBeCloseTo(1, 6);
    });
    return fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test.each([
    [320, 568, 60],
    [1920, 1080, 60],
    [390, 844, 30],
    [390, 844, 120],
  ])('has the same speed and duration on %d × %d points at %d Hz', (width, height, refreshRate) => {
    const fixture = startTool('stir', { refreshRate, gpu: { getTimeStep: () => 1 / 240 } });
    fixture.controller.setViewSize({ width, height, pixelRatio: 1 });
    fixture.controller.setCamera({ yaw: 0, pitch: 0, zoom: 1 });
    const steps = dragBetween(fixture, [0.1, 0.5, 0.5], [0.9, 0.5, 0.5], 400).filter(
      ({ stir }) => stir.from[0] - STIR_RADIUS < 0.5 && stir.to[0] + STIR_RADIUS > 0.5,
    );
    expect(Math.abs(steps.length / 240 - (2 * STIR_RADIUS) / 2)).toBeLessThan(0.01);
    for (const { stir } of steps) expect(computeLength(stir.velocity)).toBeCloseTo(2, 1);
  });

  test('acts for one frame when the whole flick falls between two frames', () => {
    const steps = dragBetween(startTool('stir'), [0.3, 0.5, 0.5], [0.7, 0.5, 0.5], 17);
    expect(steps).toHaveLength(1);
    expect(steps[0].stir.velocity[0]).toBeGreaterThan(3);
  });
});

test.each(['stir', 'pour'])('%s does nothing while paused, and accumulates nothing', (tool) => {
  const fixture = createLoopFixture();
  fixture.controller.setTool(tool);
  dragBetween(fixture, [0.2, 0.5, 0.5], [0.8, 0.5, 0.5], 200);
  fixture.controller.setPlaying(true);
  fixture.clock.advanceTime(200);
  expect(fixture.gpu.simulations[0].steps.map(({ stir, pour }) => stir ?? pour)).toEqual(Array(12).fill(null));
});

describe('Pour', () => {
  test('runs under a held finger until the tank is full, with one message and no probe', () => {
    const fixture = startTool('pour');
    const { controller, clock, gpu, events } = fixture;
    const [simulation] = gpu.simulations;
    controller.pointer.handlePress({ x: 230, y: 280 });
    controller.pointer.handleHold();
    clock.advanceTime(200);
    const target = projectToView(fixture, simulation.steps.at(-1).pour.target);
    expect(target).toMatchObject({ x: expect.closeTo(230), y: expect.closeTo(280) });
    simulation.overrides = { isFull: true };
    clock.advanceTime(500);
    controller.pointer.handleTap();
    clock.advanceTime(100);
    expect([events, simulation.steps.at(-1).pour, getProbes(fixture)]).toEqual([['tankFull'], null, []]);
  });

  test('is refused in a flooded scene', () => {
    const fixture = startTool('pour', { experiment: { runs: [{ ...STILL_RUN, definition: SPHERE_SCENE }] } });
    dragBetween(fixture, [0.2, 0.5, 0.5], [0.8, 0.5, 0.5], 200);
    expect(fixture.events).toEqual(['flooded']);
    expect(fixture.gpu.simulations[0].steps.some(({ pour }) => pour)).toBe(false);
  });
});

describe('probes', () => {
  test.each(['orbit', 'stir', 'pour'])('land under a tap with the %s tool, up to three', (tool) => {
    const fixture = startTool(tool);
    tapAt(fixture, { x: 2, y: 2 });
    for (const x of [120, 170, 220, 270]) tapAt(fixture, { x, y: 320 });
    expect(getProbes(fixture).map(({ position }) => projectToView(fixture, position))).toMatchObject(
      [120, 170, 220].map((x) => ({ x: expect.closeTo(x), y: expect.closeTo(320) })),
    );
    expect(fixture.events).toEqual(['tick', 'tick', 'tick', 'probeLimit']);
  });

  test('are selected by a tap, moved by a drag and removed by a long press', () => {
    const fixture = createLoopFixture();
    const { pointer, controls } = fixture.controller;
    const { camera } = controls.getState();
    for (const x of [150, 250, 155]) tapAt(fixture, { x, y: 300 });
    expect([getProbes(fixture).length, controls.getState().selectedProbeId]).toEqual([2, 0]);
    pointer.handlePress({ x: 155, y: 300 });
    for (const y of [310, 330, 350]) pointer.handleDrag({ x: 155, y });
    fixture.clock.runRefresh();
    expect(projectToView(fixture, getProbes(fixture)[0].position)).toMatchObject({
      x: expect.closeTo(150),
      y: expect.closeTo(350),
    });
    expect(controls.getState().camera).toBe(camera);
    pointer.handlePress({ x: 150, y: 350 });
    pointer.handleLongPress();
    pointer.handleTap();
    fixture.clock.advanceTime(50);
    expect([getProbes(fixture).map(({ id }) => id), controls.getState().selectedProbeId]).toEqual([[1], 1]);
    tapAt(fixture, { x: 200, y: 250 });
    expect(getProbes(fixture).map(({ id }) => id)).toEqual([0, 1]);
  });

  test('that are added without a position do not overlap, also within one frame', () => {
    const fixture = createLoopFixture();
    for (let index = 0; index < 3; index++) fixture.controller.addProbe();
    fixture.clock.advanceTime(500);
    const [first, second, third] = getProbes(fixture).map(({ position }) => projectToView(fixture, position).x);
    expect(Math.min(second - first, first - third)).toBeGreaterThan(44);
  });
});

test.each([0, 90, -135, 180])(
  'an orbit drag moves the near side with the finger when the tank is tipped by %d°',
  (degrees) => {
    const fixture = createLoopFixture();
    fixture.controller.setCamera({ yaw: 0, pitch: 0, zoom: 1 });
    fixture.controller.setTankRotation(degrees);
    fixture.controller.pointer.handleOrbit(10, 0);
    const center = projectToView(fixture, TANK_CENTER);
    const nearSide = projectToView(fixture, [0.5, 0.5, 1]);
    expect(nearSide.x - center.x).toBeGreaterThan(10 * Math.abs(nearSide.y - center.y));
  },
);
