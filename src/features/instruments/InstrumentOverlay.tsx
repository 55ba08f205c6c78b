import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { TANK_SIZE } from '../../model/physics';
import { projectPosition } from '../../model/projection';
import { AXES } from '../../model/sceneDefinition';
import { ZERO_VECTOR } from '../../model/vector';
import { Arrow, colors, fonts, useLayout } from '../../ui';
import { useProjection } from '../lab/probes/useProbeArrows';
import { useProfileLine } from './graphs/useProfile';
import { useInstrumentStore } from './instrumentStore';
import { getLinePosition } from './recording/connectProfile';
import { AXIS_INDICES } from './recording/sample';

/** m. */
const AXIS_ARROW_LENGTH = 0.25;

function AxisArrows(): ReactElement[] {
  const projection = useProjection();
  const fontSize = 14 * useLayout().scale;
  const origin = projectPosition(projection, ZERO_VECTOR);
  return AXIS_INDICES.map((axis) => {
    const tip = projectPosition(projection, getLinePosition({ position: ZERO_VECTOR, axis }, AXIS_ARROW_LENGTH));
    const angle = Math.atan2(tip.y - origin.y, tip.x - origin.x);
    const label = { x: tip.x + 0.65 * fontSize * Math.cos(angle), y: tip.y + 0.65 * fontSize * Math.sin(angle) };
    return (
      <G key={axis}>
        <Arrow from={origin} to={tip} color={colors.muted} strokeWidth={1.25} isOutlined />
        <Circle cx={label.x} cy={label.y} r={0.55 * fontSize} fill={colors.overlay} />
        <SvgText
          x={label.x}
          y={label.y + 0.2 * fontSize}
          fill={colors.text}
          fontFamily={fonts.mathItalic}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {AXES[axis]}
        </SvgText>
      </G>
    );
  });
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
        <AxisArrows />
        {tab === 'profile' && <ProfileLinePath />}
      </Svg>
    </View>
  );
}
