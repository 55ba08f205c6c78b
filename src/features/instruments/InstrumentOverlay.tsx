import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { TANK_SIZE } from '../../model/physics';
import { formatRound } from '../../i18n/format';
import { projectPosition, type ViewPoint } from '../../model/projection';
import { AXES } from '../../model/sceneDefinition';
import { ZERO_VECTOR } from '../../model/vector';
import { Arrow, colors, getFontFamily, useLayout } from '../../ui';
import { useProjection } from '../lab/probes/useProbeArrows';
import { useProfileLine } from './graphs/useProfile';
import { useInstrumentStore } from './instrumentStore';
import { getLinePosition } from './recording/connectProfile';
import { AXIS_INDICES } from './recording/sample';

/** In m along each edge from the origin. At the far ends, the arrows stay clear of the probes. */
const ARROW_START = 0.68;
const ARROW_END = 0.88;

function AxisLabel({ point, text }: { readonly point: ViewPoint; readonly text: string }): ReactElement {
  const fontSize = 12 * useLayout().scale;
  return (
    <>
      <Circle cx={point.x} cy={point.y} r={0.7 * fontSize} fill={colors.overlay} />
      <SvgText
        x={point.x}
        y={point.y + 0.3 * fontSize}
        fill={colors.text}
        fontFamily={getFontFamily(false)}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {text}
      </SvgText>
    </>
  );
}

function AxisMarkers(): ReactElement {
  const projection = useProjection();
  const arrows = AXIS_INDICES.map((axis) => {
    const projectCoordinate = (coordinate: number): ViewPoint =>
      projectPosition(projection, getLinePosition({ position: ZERO_VECTOR, axis }, coordinate));
    return (
      <G key={axis}>
        <Arrow
          from={projectCoordinate(ARROW_START)}
          to={projectCoordinate(ARROW_END)}
          color={colors.muted}
          strokeWidth={1.25}
          isOutlined
        />
        <AxisLabel point={projectCoordinate(TANK_SIZE)} text={AXES[axis]} />
      </G>
    );
  });
  return (
    <>
      {arrows}
      <AxisLabel point={projectPosition(projection, ZERO_VECTOR)} text={formatRound(0)} />
    </>
  );
}

function ProfileLinePath(): ReactElement {
  const projection = useProjection();
  const line = useProfileLine();
  const start = projectPosition(projection, getLinePosition(line, 0));
  const end = projectPosition(projection, getLinePosition(line, TANK_SIZE));
  const path = `M${start.x} ${start.y}L${end.x} ${end.y}`;
  return (
    <G strokeLinecap="round">
      <Path d={path} stroke={colors.overlay} strokeWidth={4} />
      <Path d={path} stroke={colors.text} strokeWidth={1.5} strokeDasharray={[3, 5]} />
    </G>
  );
}

/** Marks the origin and the axes while coordinates are shown, and the profile's line. */
export function InstrumentOverlay(): ReactElement | null {
  const tab = useInstrumentStore((state) => (state.isOpen ? state.tab : null));
  if (tab !== 'graph' && tab !== 'profile') return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <AxisMarkers />
        {tab === 'profile' && <ProfileLinePath />}
      </Svg>
    </View>
  );
}
