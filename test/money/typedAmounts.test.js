import { screen } from '@testing-library/react-native';

import { blurField, fillField, getField, getFigure, renderMoney, typeTexts } from './moneyScreen';

const PRICE = 'Property price';

test.each([
  ['£300,000', '300,000'],
  ['300 000', '300,000'],
  ['300k', '300,000'],
  ['250,000.00', '250,000'],
  ['1250,50', '1,250.50'],
  ['300.000,50', '300,000.50'],
])('pasted %s is read as %s', async (text, expected) => {
  await renderMoney();

  fillField(PRICE, text);

  expect(getField(PRICE)).toHaveDisplayValue(expected);
});

test.each([
  ['300.000', /could mean thousands or decimals/],
  ['-500', /can’t be negative/],
  ['1e5', /without an “e”/],
  ['€300,000', /Enter this in pounds/],
  ['100000001', /£100,000,000 or less/],
  ['0', /£0.01 or more/],
])('%s stays in the field with a message that names the cause', async (text, message) => {
  await renderMoney();

  fillField(PRICE, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getField(PRICE)).toHaveDisplayValue(text);
});

test('focus and backspace on 300,000 gives 30,000', async () => {
  await renderMoney({ budget: { price: '300000' } });
  typeTexts(PRICE);

  fillField(PRICE, getField(PRICE).props.value.slice(0, -1));

  expect(getField(PRICE)).toHaveDisplayValue('30,000');
});

test.each([
  [PRICE, ['300,', '300,0', '1,250,0', '0']],
  ['Deposit', ['4', '4.', '.', '']],
])('%s neither rewrites nor flags half-typed text', async (label, texts) => {
  await renderMoney({ budget: { price: '300000' } });

  for (const text of texts) {
    typeTexts(label, text);
    expect(getField(label)).toHaveDisplayValue(text);
    expect(screen.queryByText(/^(Check |Enter )|unfinished/)).toBeNull();
  }
});

test('unfinished text gets its message on blur', async () => {
  await renderMoney();
  typeTexts(PRICE, '1,250,0');

  blurField(PRICE);

  expect(screen.getByText(/looks unfinished/)).toBeOnTheScreen();
});

test.each([PRICE, 'Deposit', 'Legal'])('a cleared %s is empty, with no result', async (label) => {
  await renderMoney({ budget: { price: '300000' } });

  fillField(label, '');

  expect(getField(label)).toHaveDisplayValue('');
  expect(getFigure()).toHaveTextContent('—');
});

test('a stored 450.5 shows as 450.50', async () => {
  await renderMoney({ budget: { surveyFee: '450.5' } });

  expect(getField('Survey')).toHaveDisplayValue('450.50');
});

test('a percentage field takes a decimal comma', async () => {
  await renderMoney({ budget: { price: '200000' } });

  fillField('Deposit', '4,5');

  expect(getField('Deposit amount')).toHaveDisplayValue('9,000');
});

test('the display setting changes the format and the region decides the currency', async () => {
  const preferences = { current: { currencyFormat: 'code', showPence: true } };

  await renderMoney({
    user: { region: 'ireland' },
    budget: { price: '300000' },
    records: { preferences },
  });

  expect(getFigure()).toHaveTextContent('EUR 37,900.00');
});
