import {isBrazilianTaxId} from '../../domain/taxId';

test.each([
  '529.982.247-25',
  '52998224725',
  '11.222.333/0001-81',
  '12.ABC.345/01DE-35',
  '12abc34501de35',
])('%s is valid', taxId => {
  expect(isBrazilianTaxId(taxId)).toBe(true);
});

test.each(['529.982.247-26', '111.111.111-11', '12.ABC.345/01DE-36', '123'])(
  '%s is invalid',
  taxId => {
    expect(isBrazilianTaxId(taxId)).toBe(false);
  },
);
