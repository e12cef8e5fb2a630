import { ca } from 'date-fns/locale/ca';
import { cs } from 'date-fns/locale/cs';
import { da } from 'date-fns/locale/da';
import { de } from 'date-fns/locale/de';
import { el } from 'date-fns/locale/el';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { hr } from 'date-fns/locale/hr';
import { hu } from 'date-fns/locale/hu';
import { it } from 'date-fns/locale/it';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ro } from 'date-fns/locale/ro';
import { ru } from 'date-fns/locale/ru';
import { sv } from 'date-fns/locale/sv';
import { tr } from 'date-fns/locale/tr';
import { uk } from 'date-fns/locale/uk';
import { memoize, uniqBy } from 'es-toolkit';
import { splitWords } from '../../movement/nameTokens';

const COMPATIBLE_LOCALES = [enUS, es, pt, fr, de, it, nl, ca, da, el, hu, nb, ro, ru, sv, tr, uk];

/** "lip", "srp" and "lis" are one month earlier in Croatian than in Polish or Czech. */
const CONFLICTING_LOCALES = { pl, cs, hr };
export type MonthLanguage = keyof typeof CONFLICTING_LOCALES;
const MONTH_LANGUAGES = Object.keys(CONFLICTING_LOCALES) as MonthLanguage[];

const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
const MIN_PREFIX_LENGTH = 3;

/** Phones abbreviate differently, so every prefix counts. One that two months share maps to null. */
const getMonthsByPrefix = memoize((language?: MonthLanguage) => {
  const locales = [
    ...COMPATIBLE_LOCALES,
    ...(language ? [CONFLICTING_LOCALES[language]] : Object.values(CONFLICTING_LOCALES)),
  ];
  // German Excel writes March as "Mrz".
  const monthsByPrefix = new Map<string, number | null>([['mrz', 3]]);
  if (locales.includes(hr)) {
    // Phones write this form of date-fns' "studenog".
    monthsByPrefix.set('studenoga', 11);
  }
  for (const monthIndex of MONTH_INDEXES) {
    const names = locales
      .flatMap(({ localize }) => [
        localize.month(monthIndex, { width: 'abbreviated', context: 'formatting' }),
        localize.month(monthIndex, { width: 'wide', context: 'formatting' }),
        localize.month(monthIndex, { width: 'wide', context: 'standalone' }),
      ])
      .flatMap(splitWords);
    const month = monthIndex + 1;
    for (const name of names) {
      for (
        let length = Math.min(MIN_PREFIX_LENGTH, name.length);
        length <= name.length;
        length += 1
      ) {
        const prefix = name.slice(0, length);
        const isShared = monthsByPrefix.has(prefix) && monthsByPrefix.get(prefix) !== month;
        monthsByPrefix.set(prefix, isShared ? null : month);
      }
    }
  }
  return monthsByPrefix;
});

/**
 * Returns the month, from 1, that `text` names. The last name wins, as a weekday comes first.
 * Without `language`, a name that depends on it is not a month.
 */
export function findMonth(text: string, language?: MonthLanguage): number | undefined {
  return splitWords(text.replace(/\d/g, ' '))
    .flatMap(word => getMonthsByPrefix(language).get(word) ?? [])
    .at(-1);
}

/**
 * Returns the language in which the most of `cells` name a month. On a tie, `ambiguousCell` is one
 * that the tied languages read differently.
 */
export function detectMonthLanguage(cells: string[]): {
  language?: MonthLanguage;
  ambiguousCell?: string;
} {
  const samples = uniqBy(cells, cell => cell.replace(/\d/g, ''));
  const counts = MONTH_LANGUAGES.map(
    language => samples.filter(cell => findMonth(cell, language)).length,
  );
  const [language, ...tiedLanguages] = MONTH_LANGUAGES.filter(
    (_, index) => counts[index] === Math.max(...counts),
  );
  const ambiguousCell = samples.find(cell =>
    tiedLanguages.some(other => findMonth(cell, other) !== findMonth(cell, language)),
  );
  return { language, ambiguousCell };
}
