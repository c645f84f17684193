export const HELP_DIRECTORY_URL = 'https://findahelpline.com';

/** Keyed by ISO 3166-1 region code. The launch checklist has the operator confirm each number. */
export const HELP_LINES = {
  AU: { country: 'Australia', phoneNumber: '13 11 14' },
  BR: { country: 'Brazil', phoneNumber: '188' },
  CA: { country: 'Canada', phoneNumber: '988' },
  FR: { country: 'France', phoneNumber: '3114' },
  DE: { country: 'Germany', phoneNumber: '0800 111 0 111' },
  IN: { country: 'India', phoneNumber: '14416' },
  IE: { country: 'Ireland', phoneNumber: '116 123' },
  NL: { country: 'Netherlands', phoneNumber: '113' },
  NZ: { country: 'New Zealand', phoneNumber: '1737' },
  ZA: { country: 'South Africa', phoneNumber: '0800 567 567' },
  ES: { country: 'Spain', phoneNumber: '024' },
  GB: { country: 'United Kingdom', phoneNumber: '116 123' },
  US: { country: 'United States', phoneNumber: '988' },
};
