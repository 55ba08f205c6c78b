import { createLoopFixture } from '../../../../dev/simulation/loopFixture';
import { TANK_CENTER } from '../../../model/physics';
import { projectPosition } from '../../../model/projection';
import { addVectors, computeLength, scaleVector } from '../../../model/vector';
import { TiltFilter } from './tiltFilter';
import { getProjection } from './viewGeometry';

const getGravity = ({ gpu }) => gpu.simulations[0].parameters.gravity;

/** The direction of gravity on the screen, in degrees clockwise from straight down. */
function getScreenAngle(fixture) {
  const projection = getProjection(fixture.controller.controls.getState());
  const start = projectPosition(projection, TANK_CENTER);
  const end = projectPosition(projection, addVectors(TANK_CENTER, scaleVector(getGravity(fixture), 0.01)));
  return (Math.atan2(start.x - end.x, end.y - start.y) * 180) / Math.PI;
}

test.each([5, 40, 60, 200])('the filter applies α = 0.15 at 60 Hz to samples at %d Hz', (sampleRate) => {
  const filter = new TiltFilter([0, -9.81, 0], 0);
  for (let time = 0; time < 170; time += 1000 / sampleRate) filter.addSample([-9.81, 0, 0], time);
  expect(filter.getDirection(170)).toEqual([0.85 ** 10 - 1, -(0.85 ** 10), 0].map((value) => expect.closeTo(value, 9)));
});

test.each([
  { yaw: 0, pitch: 0 },
  { yaw: 2.5, pitch: 0.4 },
  { yaw: -1, pitch: 1.4 },
])('a device on its left side pulls to the left of the screen at yaw $yaw, pitch $pitch', (camera) => {
  const fixture = createLoopFixture();
  const { controller, clock } = fixture;
  controller.setCamera({ ...camera, zoom: 1 });
  controller.setParameters({ gravity: [0, -1.62, 0] });
  controller.setTiltEnabled(true);
  controller.setPlaying(true);
  controller.input.addGravitySample([-9.81, 0, 0]);
  controller.input.addGravitySample([NaN, 0, 0]);
  clock.advanceTime(100);
  expect(getScreenAngle(fixture)).toBeCloseTo(90);
  expect(computeLength(getGravity(fixture))).toBeCloseTo(1.62);

  const gravity = getGravity(fixture);
  controller.setPlaying(false);
  controller.pointer.handleOrbit(50, 0);
  clock.advanceTime(100);
  expect(getGravity(fixture)).toEqual(gravity);
  controller.setTiltEnabled(false);
  clock.runRefresh();
  expect(getGravity(fixture)).toEqual([0, -1.62, 0]);
});

test.each([30, -90, 135, 180])(
  'a tank tipped by %d° has gravity at that angle, pointing down the screen',
  (degrees) => {
    const fixture = createLoopFixture();
    fixture.controller.setTankRotation(degrees);
    fixture.clock.runRefresh();
    expect(getGravity(fixture)[1]).toBeCloseTo(-9.81 * Math.cos((degrees * Math.PI) / 180));
    expect(Math.abs(getScreenAngle(fixture))).toBeLessThan(2.5);
  },
);
