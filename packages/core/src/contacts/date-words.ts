// English, German, French, Spanish, Portuguese, Italian and Dutch, in lower case without accents.
const MONTH_NAMES = [
  'january janner janvier enero janeiro gennaio januari',
  'february fevrier febrero fevereiro febbraio februari',
  'march maerz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mayo maio maggio mei',
  'june juin junio junho giugno',
  'july juillet julio julho luglio',
  'august aout agosto augustus',
  'september septembre septiembre setembro settembre',
  'october oktober octobre octubre outubro ottobre',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dezembro dicembre',
];
const WEEKDAY_NAMES = [
  'monday montag lundi lunes segunda lunedi maandag',
  'tuesday dienstag mardi martes terca martedi dinsdag',
  'wednesday mittwoch mercredi miercoles quarta mercoledi woensdag',
  'thursday donnerstag jeudi jueves quinta giovedi donderdag',
  'friday freitag vendredi viernes sexta venerdi vrijdag',
  'saturday samstag samedi sabado sabato zaterdag',
  'sunday sonntag dimanche domingo domenica zondag',
];
const MIN_MONTH_PREFIX_LENGTH = 3;

/** Ordinal suffixes and connectives, as in "1er", "25th of March" and "sexta-feira". */
export const IGNORED_DATE_WORDS = new Set('st nd rd th er o of de del feira'.split(' '));

/** From "1" to "12". Undefined unless `prefix` starts the names of exactly one month. */
export function findMonthNumber(prefix: string): string | undefined {
  if (prefix.length < MIN_MONTH_PREFIX_LENGTH) return undefined;
  const monthNumbers = MONTH_NAMES.flatMap((names, index) =>
    hasNameWithPrefix(names, prefix) ? String(index + 1) : [],
  );
  return monthNumbers.length === 1 ? monthNumbers[0] : undefined;
}

export function isWeekdayPrefix(prefix: string): boolean {
  return WEEKDAY_NAMES.some((names) => hasNameWithPrefix(names, prefix));
}

function hasNameWithPrefix(names: string, prefix: string): boolean {
  return ` ${names}`.includes(` ${prefix}`);
}
