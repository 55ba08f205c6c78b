import { clampCamera, DEFAULT_CAMERA, type Camera } from './camera';
import { parseNumber } from './parseNumber';
import { DEFAULT_SIM_PARAMS, simParamsSchema, type SimParams } from './simParams';

export type LinkQuery = Readonly<Record<string, string | readonly string[] | undefined>>;

export interface LabLink {
  /** The valid parameters, clamped. */
  readonly params: Partial<SimParams>;
  readonly camera: Camera;
  /** The keys whose values were rejected. */
  readonly invalidKeys: readonly string[];
}

const PARAM_KEYS = Object.keys(DEFAULT_SIM_PARAMS) as (keyof SimParams)[];
const CAMERA_KEYS = { cameraYaw: 'yaw', cameraPitch: 'pitch', cameraZoom: 'zoom' } as const;

function parseValue(text: string, defaultValue: unknown): unknown {
  const word = text.trim().toLowerCase();
  if (typeof defaultValue === 'number') return parseNumber(word);
  if (typeof defaultValue !== 'boolean') return word;
  if (['true', '1', 'on'].includes(word)) return true;
  return ['false', '0', 'off'].includes(word) ? false : null;
}

/** Ignores unknown keys, and takes the last value of a repeated one. Returns null when `query` has no known key. */
export function parseLabLink(query: LinkQuery): LabLink | null {
  const getText = (key: string): string | undefined => [query[key] ?? []].flat().at(-1);
  if ([...PARAM_KEYS, ...Object.keys(CAMERA_KEYS)].every((key) => getText(key) === undefined)) return null;
  const params: Partial<SimParams> = {};
  const camera = { ...DEFAULT_CAMERA };
  const invalidKeys: string[] = [];
  for (const key of PARAM_KEYS) {
    const text = getText(key);
    if (text === undefined) continue;
    const candidate = { ...DEFAULT_SIM_PARAMS, [key]: parseValue(text, DEFAULT_SIM_PARAMS[key]) };
    if (simParamsSchema.allows(candidate)) Object.assign(params, { [key]: simParamsSchema.assert(candidate)[key] });
    else invalidKeys.push(key);
  }
  for (const [key, property] of Object.entries(CAMERA_KEYS)) {
    const text = getText(key);
    if (text === undefined) continue;
    const value = parseNumber(text);
    if (value === null) invalidKeys.push(key);
    else camera[property] = value;
  }
  return { params, camera: clampCamera(camera), invalidKeys };
}
