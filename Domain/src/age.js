export const MINIMUM_AGE = 18;
export const EARLIEST_BIRTH_DATE = '1900-01-01';

const getYear = (date) => Number(date.split('-')[0]);

/** A date in the current year is a picker left at its default, and must not lock an adult out. */
export function isPlausibleBirthDate(birthDate, today) {
  const year = getYear(birthDate);
  return year >= getYear(EARLIEST_BIRTH_DATE) && year < getYear(today);
}

/** Both dates are YYYY-MM-DD. String comparison makes a 29 February birthday count from 1 March. */
export function isAdult(birthDate, today) {
  const [year, month, day] = birthDate.split('-');
  return `${Number(year) + MINIMUM_AGE}-${month}-${day}` <= today;
}
