import { markdownTable } from 'markdown-table';
import type { GridSize } from '../../src/model/physics';
import type { CheckText } from './checkText';

export interface CheckResult extends CheckText {
  readonly caseName: string;
  readonly gridSize: GridSize;
}

/** Formats a Markdown table with one row per case and quantity, and one column per grid size. */
export function formatResultTable(results: readonly CheckResult[], gridSizes: readonly GridSize[]): string {
  const rows = [['Case', 'Quantity', 'Limit', ...gridSizes.map((gridSize) => `${gridSize}³`)]];
  for (const [caseName, caseResults] of Map.groupBy(results, (result) => result.caseName)) {
    const resultsByQuantity = [...Map.groupBy(caseResults, (result) => result.quantity)];
    for (const [index, [quantity, rowResults]] of resultsByQuantity.entries()) {
      const cells = gridSizes.map((gridSize) => {
        const result = rowResults.find((candidate) => candidate.gridSize === gridSize);
        if (!result) return '';
        return result.isPassed ? result.measured : `**${result.measured}: FAILED**`;
      });
      const limits = new Set(rowResults.map((result) => result.limit));
      rows.push([index === 0 ? caseName : '', quantity, [...limits].join('; '), ...cells]);
    }
  }
  return markdownTable(rows);
}
