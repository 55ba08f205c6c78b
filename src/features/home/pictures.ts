import bernoulli from '../../../assets/pictures/bernoulli.jpg';
import buoyancy from '../../../assets/pictures/buoyancy.jpg';
import hydrostatic from '../../../assets/pictures/hydrostatic.jpg';
import incompressible from '../../../assets/pictures/incompressible.jpg';
import lab from '../../../assets/pictures/lab.jpg';
import noSlip from '../../../assets/pictures/noSlip.jpg';
import similarity from '../../../assets/pictures/similarity.jpg';
import sloshing from '../../../assets/pictures/sloshing.jpg';
import sphere from '../../../assets/pictures/sphere.jpg';
import swirl from '../../../assets/pictures/swirl.jpg';
import type { LessonId } from '../../model/lessonId';

/** Rendered by the engine on the card color. */
export const PICTURES: Readonly<Record<LessonId | 'lab', number>> = {
  lab,
  swirl,
  hydrostatic,
  sphere,
  incompressible,
  sloshing,
  buoyancy,
  noSlip,
  bernoulli,
  similarity,
};
