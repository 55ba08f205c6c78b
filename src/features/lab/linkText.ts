import { translate } from '../../i18n';
import { formatRound } from '../../i18n/format';
import { MAX_PASTED_LENGTH, type PastedLinkError } from '../../model/pastedLink';
import { MAX_QUERY_LENGTH } from '../../model/sharedLink';

export function describeLinkError(error: PastedLinkError): string {
  const maxLength = formatRound(error === 'textTooLong' ? MAX_PASTED_LENGTH : MAX_QUERY_LENGTH);
  return translate(`links.errors.${error}`, { maxLength });
}

export function describeInvalidKeys(keys: readonly string[]): string {
  return translate('lab.invalidLink', { count: keys.length, keys: keys.join(', ') });
}
