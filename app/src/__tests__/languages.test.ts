import { en } from '../i18n/en';
import { ptBR } from '../i18n/pt-BR';

function slotsByKey(strings, path = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, (value.match(/{{.*?}}/g) ?? []).sort()]]
      : slotsByKey(value, `${path}${key}.`),
  );
}

test('both languages fill the same slots in every string', () => {
  expect(Object.fromEntries(slotsByKey(ptBR))).toEqual(Object.fromEntries(slotsByKey(en)));
});
