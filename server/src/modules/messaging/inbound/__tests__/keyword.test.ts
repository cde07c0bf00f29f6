import { expect, it } from 'vitest';
import { parseKeyword } from '../keyword.ts';

it.each([
  'STOP',
  'Stop.',
  ' stop!\n',
  '"STOP"',
  '\u200fSTOP',
  'ＳＴＯＰ',
  'Stop all',
  'opt-out',
  'Unsubscribe',
  'Arrêt',
  'stop 🛑',
])('reads %j as stop', text => {
  expect(parseKeyword(text)).toBe('stop');
});

it.each(['START', 'start.', 'Unstop'])('reads %j as start', text => {
  expect(parseKeyword(text)).toBe('start');
});

it.each(['HELP', 'info'])('reads %j as help', text => {
  expect(parseKeyword(text)).toBe('help');
});

it.each([
  'which bus stop?',
  'bus stop',
  "don't stop",
  'stop there',
  'Stop 12',
  'stopped',
  'Cancel?',
  'YES',
  '👍',
  '',
])('reads %j as no keyword', text => {
  expect(parseKeyword(text)).toBe('other');
});
