import { StrictGlError, type CallHook } from './hooks';

const FORBIDDEN_TOKENS: readonly (readonly [pattern: RegExp, reason: string])[] = [
  [/\b(mediump|lowp)\b/, 'has 16 bits or fewer on phones'],
  [/\bstruct\b/, 'members are narrowed to 16 bits on Adreno GPUs'],
  [/\btexelFetchOffset\b/, 'fails on some Android GPUs'],
  [/\b(isnan|isinf)\b/, 'fails on some iOS devices; test the exponent bits'],
];

function findViolation(source: string): string | undefined {
  const nonAscii = /[^\s -~]/.exec(source);
  if (nonAscii) return `non-ASCII character ${nonAscii[0]} reaches the driver unchanged`;
  const code = source.replace(/\/\/.*|\/\*[^]*?\*\//g, '');
  for (const [pattern, reason] of FORBIDDEN_TOKENS) {
    const match = pattern.exec(code);
    if (match) return `${match[0]} ${reason}`;
  }
  const types = new Set(['float', 'int', ...(code.match(/\b[iu]?sampler(2D|3D|Cube)\w*/g) ?? [])]);
  const narrowType = [...types].find((type) => !new RegExp(`precision\\s+highp\\s+${type}\\s*;`).test(code));
  return narrowType && `source lacks "precision highp ${narrowType};"`;
}

/** Rejects GLSL that compiles in a browser and computes wrong values on a phone. */
export const SHADER_RULE: CallHook = {
  methods: ['shaderSource'],
  before: ([, source], method) => {
    const violation = findViolation(source as string);
    if (violation) throw new StrictGlError(method, violation);
  },
};
