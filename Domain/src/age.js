export const MINIMUM_AGE = 18;
export const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Both dates are YYYY-MM-DD. */
export function isPlausibleBirthDate(birthDate, today) {
  return (
    birthDate.length === today.length && birthDate >= EARLIEST_BIRTH_DATE && birthDate <= today
  );
}

/** Both dates are YYYY-MM-DD. String comparison makes a 29 February birthday count from 1 March. */
export function isAdult(birthDate, today) {
  const [year, month, day] = birthDate.split('-');
  return `${Number(year) + MINIMUM_AGE}-${month}-${day}` <= today;
}
