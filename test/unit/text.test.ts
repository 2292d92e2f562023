import { t } from '../../src/i18n';

test('text is filled in as typed, whatever a name holds', () => {
  const names = { actor: '$& {{x}}', receiver: '$t(common.back) <b>' };
  expect(t('plays.words.pass', names)).toBe('$& {{x}} to $t(common.back) <b>');
});

test('a count picks the plural', () => {
  expect([1, 2].map((count) => t('stats.count.goals', { count }))).toEqual(['1 goal', '2 goals']);
});
