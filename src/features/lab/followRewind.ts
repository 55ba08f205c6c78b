import { toDegrees } from '../../model/rotation';
import { computeLength } from '../../model/vector';
import { updateParams } from '../../state/labStore';
import type { SimulationController } from '../simulation/controllerTypes';

/** Removes the rounding error of the conversion from degrees to radians and back. */
const ROTATION_DIGIT_COUNT = 12;

/** Makes the Lab's controls show the values of the replayed moment, until the returned function is called. */
export function followRewind({ timeline }: SimulationController): () => void {
  return timeline.subscribe(({ replayedSettings }, previous) => {
    if (!replayedSettings || replayedSettings === previous.replayedSettings) return;
    const { parameters, roll } = replayedSettings;
    const tankRotation = Number(toDegrees(roll).toPrecision(ROTATION_DIGIT_COUNT));
    updateParams({ ...parameters, gravity: computeLength(parameters.gravity), tankRotation });
  });
}
