import { i18n, translate } from '../../../i18n';
import { formatFixed, formatPercent, formatSignificant } from '../../../i18n/format';
import { classifyBalance, computeHydrostaticResidual, type Balance } from '../../../model/balance';
import { TERM_KEYS, type ProbeReading } from '../../../model/measurements';
import { computeLength } from '../../../model/vector';

/** At most 3 significant figures and 2 decimals, so that noise reads as 0.00. */
export function formatMeasurement(value: number): string {
  return Math.abs(value) < 1 ? formatFixed(value, 2) : formatSignificant(value);
}

/** At most 3 significant figures, in whole pascals. */
export function formatPressure(pressure: number): string {
  return Math.abs(pressure) < 100 ? formatFixed(pressure, 0) : formatSignificant(pressure);
}

function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return translate('lab.balance.list', { others: items.slice(0, -1).join(', '), last: items.at(-1) ?? '' });
}

function translateBalance({ kind, terms }: Balance, residual = ''): string {
  const subject = terms[0] ? translate(`common.terms.${terms[0]}`) : '';
  const objects = terms.slice(1).map((key) => translate(`lab.balance.objects.${key}`));
  return translate(`lab.balance.${kind}`, {
    subject,
    objects: formatList(objects),
    sum: [subject, ...objects].join(translate('lab.balance.plus')),
    residual,
  });
}

/** The sentences without a number, by language and balance. One takes up to seven catalog lookups. */
const balanceSentences = new Map<string, string>();

export function describeBalance(reading: ProbeReading): string {
  const balance = classifyBalance(reading);
  if (balance.kind === 'hydrostatic' || balance.kind === 'nearlyHydrostatic') {
    return translateBalance(balance, formatPercent(computeHydrostaticResidual(reading), 1));
  }
  const cacheKey = [i18n.language, balance.kind, ...balance.terms].join();
  const sentence = balanceSentences.get(cacheKey) ?? translateBalance(balance);
  balanceSentences.set(cacheKey, sentence);
  return sentence;
}

/** The whole reading as sentences, for screen readers. */
export function describeReading(reading: ProbeReading): string {
  return [
    `${translate('lab.probe.speed')} ${formatMeasurement(reading.speed)} ${translate('common.units.speed')}`,
    `${translate('lab.probe.pressure')} ${formatPressure(reading.pressure)} ${translate('common.units.pressure')}`,
    ...TERM_KEYS.map((key) => {
      const name = translate('common.termButton', { name: translate(`common.terms.${key}`) });
      return `${name} ${formatMeasurement(computeLength(reading.terms[key]))} ${translate('common.units.acceleration')}`;
    }),
    describeBalance(reading),
  ].join('. ');
}
