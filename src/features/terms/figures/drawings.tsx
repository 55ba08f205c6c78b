import { Fragment, type ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { TermPageKey } from '../../../model/termPageKey';
import { colors, termColors } from '../../../ui';
import { FIGURE_HEIGHT, FIGURE_WIDTH, Label, Marker, Vector } from './primitives';

const WATER = { fill: colors.accent, fillOpacity: 0.12 };
const PARCEL = { fill: colors.accentSurface, stroke: colors.accent, strokeWidth: 1.5 };
const BAND_INDICES = [0, 1, 2, 3, 4];

export const DRAWINGS: Readonly<Record<TermPageKey, ReactElement>> = {
  dudt: (
    <>
      <Rect width={130} height={FIGURE_HEIGHT} rx={10} {...WATER} />
      <Rect x={138} width={182} height={FIGURE_HEIGHT} rx={10} {...WATER} />
      <Label name="now" x={65} y={136} />
      <Vector x={32} y={96} deltaX={66} />
      <Marker x={32} y={96} />
      <Label name="later" x={229} y={136} />
      <Path d="M166 96H232" stroke={colors.muted} strokeWidth={1.5} strokeDasharray="3 4" />
      <Vector x={166} y={96} deltaX={92} deltaY={-66} />
      <Vector x={234} y={96} deltaX={30} deltaY={-60} color={termColors.dudt} />
      <Label name="change" x={256} y={82} color={termColors.dudt} textAnchor="start" />
      <Marker x={166} y={96} />
    </>
  ),
  advection: (
    <>
      {BAND_INDICES.map((index) => (
        <Rect key={index} width={64 * (index + 1)} height={FIGURE_HEIGHT} {...WATER} fillOpacity={0.04} />
      ))}
      <Label name="fastUpstream" x={16} y={24} textAnchor="start" />
      <Label name="slowHere" x={208} y={24} />
      {[44, 108].map((y) =>
        [68, 50, 32, 14].map((length, index) => (
          <Vector key={`${y},${index}`} x={52 + 78 * index - length / 2} y={y} deltaX={length} />
        )),
      )}
      <Path d="M70 76H196" stroke={colors.accent} strokeWidth={1.5} strokeDasharray="3 5" />
      <Circle cx={52} cy={76} r={11} {...PARCEL} />
      <Vector x={208} y={76} deltaX={70} color={termColors.advection} />
      <Marker x={208} y={76} />
      <Label name="arrives" x={208} y={137} color={termColors.advection} />
    </>
  ),
  pressure: (
    <>
      {BAND_INDICES.map((index) => (
        <Rect key={index} y={30 * index} width={FIGURE_WIDTH} height={FIGURE_HEIGHT} {...WATER} fillOpacity={0.04} />
      ))}
      <Label name="lowPressure" x={12} y={20} textAnchor="start" />
      <Label name="highPressure" x={12} y={140} textAnchor="start" />
      <Rect x={120} y={42} width={44} height={44} rx={6} {...PARCEL} />
      <Vector x={142} y={20} deltaY={17} />
      <Vector x={142} y={140} deltaY={-49} />
      <Vector x={82} y={64} deltaX={33} />
      <Vector x={202} y={64} deltaX={-33} />
      <Vector x={262} y={80} deltaY={-32} color={termColors.pressure} />
      <Label name="overallPush" x={262} y={106} color={termColors.pressure} />
    </>
  ),
  viscosity: (
    <>
      {[0, 104].map((y) => (
        <Fragment key={y}>
          <Rect y={y} width={FIGURE_WIDTH} height={46} {...WATER} fillOpacity={0.08} />
          <Label name="slow" x={15} y={y + 19} textAnchor="start" />
          <Vector x={16} y={y + 31} deltaX={40} />
          <Vector x={180} y={y + 23} deltaX={26} color={termColors.viscosity} />
          <Label name="pulledAlong" x={224} y={y + 27} color={termColors.viscosity} textAnchor="start" />
        </Fragment>
      ))}
      <Rect y={49} width={FIGURE_WIDTH} height={52} {...WATER} fillOpacity={0.18} />
      <Label name="fast" x={15} y={71} textAnchor="start" />
      <Vector x={16} y={83} deltaX={108} />
      <Vector x={206} y={75} deltaX={-52} color={termColors.viscosity} />
      <Label name="heldBack" x={224} y={79} color={termColors.viscosity} textAnchor="start" />
    </>
  ),
  gravity: (
    <>
      <Path d="M0 52C40 14 84 18 124 52S214 96 320 70V150H0Z" {...WATER} fillOpacity={0.16} />
      {[
        { x: 52, y: 54 },
        { x: 112, y: 98 },
        { x: 162, y: 14 },
        { x: 250, y: 98 },
      ].map(({ x, y }) => (
        <Fragment key={x}>
          <Vector x={x} y={y} deltaY={42} color={termColors.gravity} />
          <Circle cx={x} cy={y} r={8} {...PARCEL} />
        </Fragment>
      ))}
      <Label name="samePull" x={318} y={42} color={termColors.gravity} textAnchor="end" />
    </>
  ),
  divergence: (
    <>
      <Rect width={FIGURE_WIDTH} height={FIGURE_HEIGHT} {...WATER} fillOpacity={0.08} />
      <Path
        d="M0 56Q128 54 134 0M320 56Q192 54 186 0M0 94Q128 96 134 150M320 94Q192 96 186 150"
        fill="none"
        stroke={colors.track}
        strokeWidth={1.5}
      />
      <Rect x={134} y={49} width={52} height={52} rx={4} {...PARCEL} strokeDasharray="4 4" />
      {[-1, 1].map((sign) => (
        <Fragment key={sign}>
          <Vector x={160 + 66 * sign} y={75} deltaX={-34 * sign} color={termColors.divergence} />
          <Label name="inflow" x={160 + 84 * sign} y={80} />
          <Vector x={160} y={75 + 18 * sign} deltaY={34 * sign} color={termColors.divergence} />
          <Label name="outflow" x={160} y={80 + 64 * sign} />
        </Fragment>
      ))}
    </>
  ),
};
