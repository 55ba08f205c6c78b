import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { ForceMarker } from '../../../content/lessons/lessonTypes';
import { createProjection, projectPosition, type ViewRectangle } from '../../../model/projection';
import { addVectors, computeLength, scaleVector } from '../../../model/vector';
import { Arrow, colors, radii, spacing, Text, useLayout } from '../../../ui';
import { useControl, useReadout } from '../../simulation/controllerContext';
import { formatQuantity } from '../quantityText';

/** A shorter arrow is not drawn. In points. */
const MIN_ARROW_LENGTH = 4;

interface ForceArrowProps extends ForceMarker {
  readonly frameIndex: number;
  readonly frame: ViewRectangle;
}

/** The liquid's measured force on the solids, with its magnitude. */
export function ForceArrow({ origin, lengthPerNewton, frameIndex, frame }: ForceArrowProps): ReactElement | null {
  const { scale } = useLayout();
  const camera = useControl((controls) => controls.camera);
  const measurements = useReadout((readouts) => readouts.measurements[frameIndex]);
  // Before the first step, the force in a stream is that of its impulsive start.
  if (!measurements?.stepCount) return null;
  const force = addVectors(measurements.solidForce.pressure, measurements.solidForce.viscous);
  const projection = createProjection(camera, frame);
  const from = projectPosition(projection, origin);
  const to = projectPosition(projection, addVectors(origin, scaleVector(force, lengthPerNewton)));
  if (Math.hypot(to.x - from.x, to.y - from.y) < MIN_ARROW_LENGTH) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={frame.width} height={frame.height}>
        <Arrow from={from} to={to} color={colors.text} strokeWidth={3.5 * scale} isOutlined />
      </Svg>
      <View
        style={[
          styles.label,
          { left: from.x + spacing.md, bottom: frame.height - Math.min(to.y + spacing.md, from.y - spacing.lg) },
        ]}
      >
        <Text variant="caption" isBold isNumeric maxFontScale={1.2}>
          {formatQuantity([computeLength(force), 'force'])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', paddingHorizontal: 6, borderRadius: radii.pill, backgroundColor: colors.overlay },
});
