import { type } from 'arktype';
import { QUALITIES, type AppSettings } from '../model/appSettings';
import type { TableCodec } from './tableCodec';

function isLocale(tag: string): boolean {
  try {
    return Intl.getCanonicalLocales(tag).length === 1;
  } catch {
    return false;
  }
}

const settingsSchema = type({
  quality: type.enumerated(...QUALITIES, null),
  haptics: 'boolean',
  keepAwake: 'boolean',
  locale: type('string').narrow((tag, context) => isLocale(tag) || context.mustBe('a BCP 47 tag')),
});

const rowSchema = type({ key: settingsSchema.keyof(), value_json: 'string.json.parse' });

/** One row per setting, so that a corrupt value costs that setting only. */
export const SETTING_CODEC: TableCodec<AppSettings[keyof AppSettings]> = {
  table: 'settings',
  keyColumn: 'key',
  parseRow: (row) => {
    const setting = rowSchema(row);
    return setting instanceof type.errors ? setting : settingsSchema.get(setting.key)(setting.value_json);
  },
  formatRow: (key, value) => ({ key, value_json: JSON.stringify(value) }),
};
