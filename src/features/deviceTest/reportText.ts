import { computeStepTimeLimit } from '../../engine/runtime/deviceMeasurement';
import { translate } from '../../i18n';
import { formatFixed, formatPercent, formatRound, formatSignificant } from '../../i18n/format';
import { GRID_SIZE_BY_QUALITY, QUALITIES, type Quality } from '../../model/appSettings';
import { getElement } from '../../model/series';
import { checkAtMost, type Check } from '../../validation/check';
import { DEVICE_CASES } from '../../validation/deviceCases';
import { isAccurate, isCasePassed, isRealTime, recommendQuality, type TestResults } from './testResults';

export type Outcome = 'passed' | 'failed' | 'fast' | 'slow';

export interface ReportRow {
  readonly quantity: string;
  readonly measured: string;
  readonly expected: string;
}

/** The text of one case or one timing. `outcome` is missing until it has run. */
export interface ReportEntry {
  readonly key: string;
  readonly title: string;
  readonly description?: string;
  readonly outcome?: Outcome;
  readonly expectedLabel: string;
  readonly rows: readonly ReportRow[];
  readonly errorMessage?: string;
}

export function getQualityName(quality: Quality): string {
  return translate(`settings.quality.${quality}.name`);
}

function appendUnit(text: string, unit: string): string {
  return unit === '' || unit === '%' ? text + unit : `${text} ${unit}`;
}

function formatLimit({ limit, unit }: Check): string {
  const formatBound = (value: number): string => appendUnit(formatRound(value), unit);
  switch (limit.type) {
    case 'atMost':
      return translate('deviceTest.atMost', { value: formatBound(limit.max) });
    case 'atLeast':
      return translate('deviceTest.atLeast', { value: formatBound(limit.min) });
    case 'between':
      return translate('deviceTest.between', { min: formatRound(limit.min), max: formatBound(limit.max) });
    case 'relative':
      return `${appendUnit(formatSignificant(limit.expected, { digitCount: 4 }), unit)} ± ${formatPercent(limit.maxPercent / 100)}`;
  }
}

function createRow(check: Check): ReportRow {
  const digitCount = check.limit.type === 'atMost' ? 3 : 4;
  const measured = check.unit === '%' ? formatFixed(check.value, 2) : formatSignificant(check.value, { digitCount });
  return { quantity: check.quantity, measured: appendUnit(measured, check.unit), expected: formatLimit(check) };
}

export function createCaseEntries({ cases }: TestResults): ReportEntry[] {
  return DEVICE_CASES.map(({ key, quantityKeys }) => {
    const result = cases[key];
    const quantities = quantityKeys.map((quantityKey) => translate(`deviceTest.quantities.${quantityKey}`));
    return {
      key,
      title: translate(`deviceTest.cases.${key}.name`),
      description: translate(result?.errorMessage ? 'deviceTest.noResult' : `deviceTest.cases.${key}.description`),
      outcome: result && (isCasePassed(result) ? 'passed' : 'failed'),
      expectedLabel: translate('deviceTest.expected'),
      rows:
        result?.checks.map((check, index) => createRow({ ...check, quantity: getElement(quantities, index) })) ?? [],
      errorMessage: result?.errorMessage,
    };
  });
}

export function createTimingEntries(results: TestResults): ReportEntry[] {
  return QUALITIES.map((quality) => {
    const gridSize = GRID_SIZE_BY_QUALITY[quality];
    const stepTime = results.stepTimes[quality];
    const title = translate('deviceTest.grid', { quality: getQualityName(quality), gridSize });
    const entry = { key: quality, title, expectedLabel: translate('deviceTest.needed'), rows: [] };
    if (stepTime === undefined) return entry;
    const check = checkAtMost(
      translate('deviceTest.quantities.stepTime'),
      stepTime,
      computeStepTimeLimit(gridSize),
      'ms',
    );
    return { ...entry, outcome: isRealTime(results, quality) ? 'fast' : 'slow', rows: [createRow(check)] };
  });
}

export function getVerdict(results: TestResults): string {
  return translate(`deviceTest.verdict.${isAccurate(results) ? 'accurate' : 'inaccurate'}`);
}

export function getRecommendation(results: TestResults): string {
  return translate('deviceTest.verdict.recommended', { quality: getQualityName(recommendQuality(results)) });
}

function formatEntry({ title, outcome, expectedLabel, rows, errorMessage }: ReportEntry): string[] {
  if (!outcome) return [];
  return [
    '',
    `${title}: ${translate(`deviceTest.outcomes.${outcome}`)}`,
    ...rows.map(({ quantity, measured, expected }) => `- ${quantity}: ${measured} (${expectedLabel}: ${expected})`),
    ...(errorMessage ? [`- ${errorMessage}`] : []),
  ];
}

interface ReportDetails {
  readonly version: string;
  readonly systemName: string;
  /** Why the test stopped early. Such a report has no verdict. */
  readonly errorMessage?: string;
}

export function formatReport(results: TestResults, { version, systemName, errorMessage }: ReportDetails): string {
  return [
    translate('deviceTest.report.title', { version }),
    translate('deviceTest.report.system', { name: systemName }),
    translate('deviceTest.report.graphics', { name: results.rendererName ?? '–' }),
    '',
    ...(errorMessage ? [errorMessage] : [getVerdict(results), getRecommendation(results)]),
    ...[...createCaseEntries(results), ...createTimingEntries(results)].flatMap(formatEntry),
  ].join('\n');
}
