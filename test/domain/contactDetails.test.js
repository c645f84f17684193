import { detectContactDetail } from '@glowworm/domain/contactDetails';
import { testEach } from '../support/cases.js';

testEach('detectContactDetail', detectContactDetail, [
  ['write to Owl@Example.com', 'email'],
  ['owl (at) example (dot) com', 'email'],
  ['call +44 7700 900123', 'phone'],
  ['(555) 010-4477 any time', 'phone'],
  ['٠٧٧٠٠٩٠٠١٢٣', 'phone'],
  ['awake since 03:15, up at 07:30', null],
  ['it has been like this since 2024-03-01', null],
  ['we were together 2011-2019', null],
  ['I owe 1,250,000 and sleep 4 hours', null],
  ['116 123 picked up straight away', null],
  ['thanks @moth_12. that helped', null],
]);
