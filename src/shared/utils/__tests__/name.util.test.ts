import { formatNameList, formatPeopleCount, getInitial } from '../name.util';

it.each([
  [[], ''],
  [['Mum'], 'Mum'],
  [['Mum', 'Jo'], 'Mum and Jo'],
  [['Mum', 'Jo', 'Sam'], 'Mum, Jo and Sam'],
  [['Mum', 'Jo', 'Sam', 'Alex'], 'Mum, Jo and 2 others'],
])('lists %j as "%s"', (names, expected) => {
  expect(formatNameList(names)).toBe(expected);
});

it('isolates a right-to-left name from the sentence', () => {
  expect(formatNameList(['ليلى', 'Jo'])).toBe('\u200E\u2068ليلى\u2069 and Jo');
});

it.each([
  [' émile', 'É'],
  ['王芳', '王'],
  ['🌻 Jo', '🌻'],
])('takes the initial of "%s"', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

it.each([
  [1, '1 person'],
  [3, '3 people'],
])('counts %d as "%s"', (count, expected) => {
  expect(formatPeopleCount(count)).toBe(expected);
});
