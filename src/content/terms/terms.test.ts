import { terms } from '../../i18n/en';
import { DEFAULT_SIM_PARAMS, simParamsSchema } from '../../model/simParams';
import { TERM_PAGE_KEYS } from '../../model/termPageKey';
import { TRY_PRESETS } from './index';

describe.each(TERM_PAGE_KEYS)('the %s page', (term) => {
  test('explains the term in 80 to 150 words', () => {
    const wordCount = terms.pages[term].paragraphs.join(' ').split(/\s+/).length;
    expect(wordCount).toBeGreaterThanOrEqual(80);
    expect(wordCount).toBeLessThanOrEqual(150);
  });

  test('has a preset that the Lab loads without clamping', () => {
    const params = { ...DEFAULT_SIM_PARAMS, ...TRY_PRESETS[term].params };
    expect(simParamsSchema.assert(params)).toEqual(params);
  });
});
