import { DEFAULT_HOURS_RULE, expandRulesIntoHours, formatRuleDays, groupHoursIntoRules } from '../hoursRules';
import { listDateUnits } from '../pickerOptions';

it('restores rules of different days and seasons from their rows', () => {
  const rules = [
    { ...DEFAULT_HOURS_RULE, days: [1, 2, 3, 4, 5], seasonStart: '05-01', seasonEnd: '10-31' },
    { ...DEFAULT_HOURS_RULE, days: [6, 0], seasonStart: '11-01', seasonEnd: '04-30' },
    { ...DEFAULT_HOURS_RULE, days: [5], opens: '21:00', closes: '02:00' },
  ];

  expect(groupHoursIntoRules(expandRulesIntoHours(rules))).toEqual(rules);
});

it.each([
  [[1, 2, 3, 4, 5, 6, 0], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon – Fri'],
  [[5, 6, 0], 'Fri – Sun'],
  [[6, 0], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('formats the days %j as %s', (days, expected) => {
  expect(formatRuleDays(days)).toBe(expected);
});

it('ends a season on the last day of the chosen month', () => {
  const [monthUnit] = listDateUnits('10-31', 'seasonEnd');

  expect(monthUnit.options.slice(0, 4).map(({ value }) => value)).toEqual(['01-31', '02-29', '03-31', '04-30']);
});
