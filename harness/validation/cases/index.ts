import type { ValidationCase } from '../validationCase';
import { CAVITY_CASES } from './cavity';
import { CHANNEL_FLOW_CASES } from './channelFlow';
import { CLOSED_FORM_TERM_CASES } from './closedFormTerms';
import { CONSERVATION_CASES } from './conservation';
import { DAM_FRONT_CASES } from './damFront';
import { FREE_FALL_CASES } from './freeFall';
import { INFLOW_PULSE_CASES } from './inflowPulse';
import { INITIAL_VOLUME_CASES } from './initialVolume';
import { LESSON_CASES } from './lessons';
import { PARAMETER_CHANGE_CASES } from './parameterChange';
import { POUR_CASES } from './pour';
import { PRESSURE_OFF_CASES } from './pressureOff';
import { RANDOM_COMMAND_CASES } from './randomCommands';
import { REPEATABILITY_CASES } from './repeatability';
import { ROBUSTNESS_CASES } from './robustness';
import { ROTATING_SOLID_CASES } from './rotatingSolid';
import { SLOSHING_CASES } from './sloshing';
import { SPHERE_DRAG_CASES } from './sphereDrag';
import { SPHERE_FLOW_CASES } from './sphereFlow';
import { STILL_SOLID_CASES } from './stillSolid';
import { STILL_TANK_CASES } from './stillTank';
import { STIR_CASES } from './stir';
import { TERM_BALANCE_CASES } from './termBalance';
import { THIN_GAP_CASES } from './thinGap';
import { TILTED_TANK_CASES } from './tiltedTank';
import { TRY_IT_CASES } from './tryIt';
import { VISCOUS_DECAY_CASES } from './viscousDecay';

export const VALIDATION_CASES: readonly ValidationCase[] = [
  ...STILL_TANK_CASES,
  ...TILTED_TANK_CASES,
  ...STILL_SOLID_CASES,
  ...PARAMETER_CHANGE_CASES,
  ...INITIAL_VOLUME_CASES,
  ...CONSERVATION_CASES,
  ...FREE_FALL_CASES,
  ...THIN_GAP_CASES,
  ...DAM_FRONT_CASES,
  ...SLOSHING_CASES,
  ...VISCOUS_DECAY_CASES,
  ...TERM_BALANCE_CASES,
  ...CLOSED_FORM_TERM_CASES,
  ...SPHERE_FLOW_CASES,
  ...SPHERE_DRAG_CASES,
  ...INFLOW_PULSE_CASES,
  ...CHANNEL_FLOW_CASES,
  ...CAVITY_CASES,
  ...ROTATING_SOLID_CASES,
  ...POUR_CASES,
  ...STIR_CASES,
  ...ROBUSTNESS_CASES,
  ...PRESSURE_OFF_CASES,
  ...RANDOM_COMMAND_CASES,
  ...REPEATABILITY_CASES,
  ...LESSON_CASES,
  ...TRY_IT_CASES,
];
