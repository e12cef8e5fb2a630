import { ca } from 'date-fns/locale/ca';
import { cs } from 'date-fns/locale/cs';
import { da } from 'date-fns/locale/da';
import { de } from 'date-fns/locale/de';
import { el } from 'date-fns/locale/el';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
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
import { once } from 'es-toolkit';
import { splitWords } from '../../movement/nameTokens';

const LOCALES = [enUS, es, pt, fr, de, it, nl, ca, cs, da, el, hu, nb, pl, ro, ru, sv, tr, uk];
const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
const MIN_PREFIX_LENGTH = 3;

/** Phones abbreviate differently, so every prefix counts. One that two months share maps to null. */
const getMonthsByPrefix = once(() => {
  // German Excel writes March as "Mrz".
  const monthsByPrefix = new Map<string, number | null>([['mrz', 3]]);
  for (const monthIndex of MONTH_INDEXES) {
    const names = LOCALES.flatMap(({ localize }) => [
      localize.month(monthIndex, { width: 'abbreviated', context: 'formatting' }),
      localize.month(monthIndex, { width: 'wide', context: 'formatting' }),
      localize.month(monthIndex, { width: 'wide', context: 'standalone' }),
    ]).flatMap(splitWords);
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

/** Returns the month, from 1, that `text` names. The last name wins, as a weekday comes first. */
export function findMonth(text: string): number | undefined {
  return splitWords(text.replace(/\d/g, ' '))
    .flatMap(word => getMonthsByPrefix().get(word) ?? [])
    .at(-1);
}
