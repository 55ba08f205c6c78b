import { GRID_SIZES, type GridSize } from '../../src/model/physics';

/** The `parseArgs` options that select cases by name and by grid size. */
export const FILTER_OPTIONS = {
  case: { type: 'string', default: '' },
  grid: { type: 'string', default: GRID_SIZES.join() },
} as const;

/** Parses a comma-separated list, such as "32,48". */
export function parseGridSizes(list: string): GridSize[] {
  return list.split(',').map((entry) => {
    const gridSize = GRID_SIZES.find((size) => size === Number(entry));
    if (!gridSize) throw new Error(`--grid must list 32, 48 or 64, received ${entry}`);
    return gridSize;
  });
}

/** Keeps the cases whose name matches the regular expression `pattern`, ignoring letter case. */
export function filterByName<Case extends { readonly name: string }>(cases: readonly Case[], pattern: string): Case[] {
  return cases.filter(({ name }) => new RegExp(pattern, 'i').test(name));
}
