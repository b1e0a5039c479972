import { screen } from '@testing-library/react-native';

import { buildPartner } from '../support/users';
import { COUPLE_FIELDS, DOWNSIZER, INVESTOR, MOVER } from './fixtures';
import {
  fillField,
  getFigure,
  getStressRow,
  pressLabel,
  pressText,
  renderMoney,
} from './moneyScreen';

const getTax = () => screen.getByTestId('cost-tax');

function editSituation(amountByLabel, switchLabels = []) {
  pressText('Your situation');
  for (const [label, text] of Object.entries(amountByLabel)) fillField(label, text);
  switchLabels.forEach(pressLabel);
  pressText('Done');
}

test('a couple of whom one has owned before pays standard rates and is told why', async () => {
  await renderMoney({
    budget: { ...COUPLE_FIELDS, isFirstTimeBuyer: true },
    partner: buildPartner(MOVER),
  });

  expect(getTax()).toHaveTextContent(/^Stamp duty£6,250/);
  expect(screen.getByLabelText('First-time buyers')).not.toBeChecked();
  expect(screen.getByText(/Tom has owned a home before/)).toBeOnTheScreen();
});

describe('a Scottish family', () => {
  const SALE = { Savings: '5000', 'Sale price': '220000', 'Mortgage owed': '140000' };
  const renderFamily = () =>
    renderMoney({ user: { ...MOVER, region: 'scotland' }, budget: { price: '340000' } });

  test('that sells first pays no surcharge and counts its sale', async () => {
    await renderFamily();

    editSituation(SALE);

    expect(getTax()).toHaveTextContent(/^LBTT£7,350/);
    expect(screen.getByText('£37,226 left over')).toBeOnTheScreen();
    expect(screen.getByText('Date of entry')).toBeOnTheScreen();
  });

  test('that buys first sees the surcharge as a line, with the refund rule', async () => {
    await renderFamily();

    editSituation(SALE, ['Will you own another home on completion day?']);

    expect(getTax()).toHaveTextContent(/8% additional home surcharge£27,200.*able to reclaim/);
  });

  test('that buys first is short until the sale, though the sale covers the purchase', async () => {
    await renderFamily();

    editSituation(SALE, ['Will you own another home on completion day?']);

    // Deposit 34,000 + tax 34,550 + fees 2,600, less savings of 5,000.
    expect(screen.getByText('£66,150 short until you sell')).toBeOnTheScreen();
  });
});

test('a Welsh downsizer paying cash gets a budget without an income', async () => {
  await renderMoney({ tool: 'afford', user: { ...DOWNSIZER, region: 'wales' } });

  editSituation({ Savings: '0', 'Sale price': '400000', 'Selling costs': '6000' });

  expect(getFigure()).toHaveTextContent('£381,509');
  expect(screen.queryByTestId('limit-income')).toBeNull();
});

describe('a buy-to-let investor', () => {
  const renderInvestor = (tool) =>
    renderMoney({ tool, user: INVESTOR, budget: { price: '200000', ratePct: '5' } });

  test('starts at a 25% deposit and the additional rate', async () => {
    await renderInvestor('costs');

    expect(getFigure()).toHaveTextContent('£64,600');
    expect(screen.getByLabelText('First-time buyers')).toBeDisabled();
  });

  test('sees the yield, and the cash flow on an interest-only loan', async () => {
    await renderInvestor('stress');

    fillField('Expected rent a month', '950');
    pressLabel('Interest only');

    expect(screen.getByText('5.7%')).toBeOnTheScreen();
    expect(getStressRow(0)).toHaveTextContent(/Rent less mortgage£325\.00/);
    expect(getStressRow(3)).toHaveTextContent(/Rent less mortgage−£50\.00/);
  });

  test('is told that lenders go by the rent', async () => {
    await renderInvestor('afford');

    expect(screen.getByText(/go mainly by the rent/)).toBeOnTheScreen();
  });
});

test('an Irish first-time buyer of a new build is taxed without VAT and borrows 4 times', async () => {
  await renderMoney({ user: { region: 'ireland' }, budget: { price: '454000' } });

  editSituation({ 'Your income': '100000', Savings: '60000' }, ['Is it a new build?']);

  expect(getTax()).toHaveTextContent(/^Stamp duty€4,000/);
  pressText('Afford');
  expect(getFigure()).toHaveTextContent('€400,000');
});
