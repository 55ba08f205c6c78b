import hydrostatic from '../../../assets/pictures/hydrostatic.jpg';
import incompressible from '../../../assets/pictures/incompressible.jpg';
import lab from '../../../assets/pictures/lab.jpg';
import sphere from '../../../assets/pictures/sphere.jpg';
import swirl from '../../../assets/pictures/swirl.jpg';
import type { LessonId } from '../../model/lessonId';

/** Rendered by the engine on the card color. */
export const PICTURES: Readonly<Record<LessonId | 'lab', number>> = { lab, swirl, hydrostatic, sphere, incompressible };
