import { createInstance } from 'i18next';
import memoize from 'lodash/memoize';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
void i18n.init();

const translate = i18n.t as (key: string, values?: object) => string;
const templateOf = memoize((key: string): string | undefined => i18n.getResource('en', 'translation', key));

/**
 * The app has one language, so text is a plain call that works outside components, and a key is looked up once.
 * A plural has no text under its own key, and takes the library's longer way.
 */
export const t = ((key: string, values?: object) => {
  const template = templateOf(key);
  if (template === undefined) return translate(key, values);
  return values ? i18n.services.interpolator.interpolate(template, values, 'en', {}) : template;
}) as typeof i18n.t;
