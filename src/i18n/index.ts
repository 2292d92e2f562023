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
const fixedText = memoize(translate);

/** The app has one language, so text is a plain call that works outside components, and fixed text is looked up once. */
export const t = ((key: string, values?: object) =>
  values ? translate(key, values) : fixedText(key)) as typeof i18n.t;
