import type { ReactElement } from 'react';
import type { LessonView } from '../../../content/lessons/lessonTypes';
import type { ProbeReading } from '../../../model/measurements';
import { createProjection, projectPosition, type ViewRectangle } from '../../../model/projection';
import { getElement } from '../../../model/series';
import { addVectors } from '../../../model/vector';
import { projectTerms } from '../../lab/probes/arrowGeometry';
import { MarkerView } from '../../lab/probes/MarkerView';
import { getProbeLetter } from '../../lab/probes/probeSelectors';
import { useControl, useReadout } from '../../simulation/controllerContext';
import { useLesson } from '../lessonContext';

interface LessonMarkerProps extends Pick<LessonView, 'arrows'> {
  readonly probeIndex: number;
  readonly markerIndices: readonly number[];
  readonly frameIndex: number;
  readonly frame: ViewRectangle;
  /** In points. */
  readonly referenceLength: number;
  readonly radius: number;
}

/** The hydrostatic part of −∇p/ρ is −g. */
function removeHydrostaticTerm({ terms, ...reading }: ProbeReading): ProbeReading {
  return { ...reading, terms: { ...terms, pressure: addVectors(terms.pressure, terms.gravity) } };
}

export function LessonMarker({
  probeIndex,
  markerIndices,
  frameIndex,
  frame,
  arrows,
  ...sizes
}: LessonMarkerProps): ReactElement {
  const { probes, view } = useLesson().lesson;
  const camera = useControl((controls) => controls.camera);
  const measured = useReadout(({ measurements }) => arrows && measurements[frameIndex]?.probes[probeIndex]);
  const reading = measured && view.color?.field === 'dynamicPressure' ? removeHydrostaticTerm(measured) : measured;
  const projection = createProjection(camera, frame);
  const position = getElement(probes, probeIndex);
  const termArrows = reading ? projectTerms(reading, position, projection) : [];
  return (
    <MarkerView
      point={projectPosition(projection, position)}
      frame={frame}
      markerPoints={markerIndices.map((index) => projectPosition(projection, getElement(probes, index)))}
      letter={getProbeLetter(probeIndex)}
      arrows={termArrows.filter(({ key }) => arrows?.keys.includes(key))}
      arrowScale={arrows?.scale ?? 1}
      {...sizes}
    />
  );
}
