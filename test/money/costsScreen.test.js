import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { waitForModalDismissal } from '../support/renderApp';
import { COUPLE_FIELDS, INVESTOR, TWO_BAND_RULES } from './fixtures';
import {
  fillField,
  getField,
  getFigure,
  pressLabel,
  pressText,
  renderMoney,
  typeTexts,
  waitForServerBudget,
} from './moneyScreen';

const getSaveButton = () => screen.getByLabelText('Save scenario');

test('acceptance check 2: bands of 0% and 5% give a tax of 2,500 on 300,000', async () => {
  await renderMoney({ handlers: { 'GET /regions': () => ({ items: [TWO_BAND_RULES] }) } });

  fillField('Property price', '300000');

  expect(screen.getByTestId('cost-tax')).toHaveTextContent(/^Transfer tax£2,500/);
});

test('acceptance check 4: a deposit of 120 shows an inline error and blocks saving', async () => {
  await renderMoney({ budget: COUPLE_FIELDS });

  typeTexts('Deposit', '120');

  expect(screen.getByText('Enter a deposit between 0% and 100%.')).toBeOnTheScreen();
  expect(getFigure()).toHaveTextContent('—');
  expect(getSaveButton()).toBeDisabled();
});

describe('invalid text', () => {
  test('leaves none of its valid prefixes on the server', async () => {
    const { api } = await renderMoney({ budget: { ...COUPLE_FIELDS, depositPct: '15' } });

    typeTexts('Deposit', '1', '12', '120');
    fillField('Survey', '700');

    await waitForServerBudget(api, { depositPct: '15', surveyFee: '700' });
    expect(JSON.stringify(api.requests)).not.toContain('"120"');
  });

  test('survives a visit to another tool, which leads back to it', async () => {
    await renderMoney({ budget: COUPLE_FIELDS });
    fillField('Legal', '1.500');

    pressText('Stress');
    pressText('Check the legal fee in Costs');

    expect(getField('Legal')).toHaveDisplayValue('1.500');
  });

  test('that was unfinished has its message after a change of tool', async () => {
    await renderMoney({ budget: COUPLE_FIELDS });
    typeTexts('Legal', '1,250,0');

    pressText('Stress');
    pressText('Costs');

    expect(screen.getByText(/looks unfinished/)).toBeOnTheScreen();
  });

  test('is replaced when another phone changes the field', async () => {
    const { api, emitSocketEvent } = await renderMoney({ budget: COUPLE_FIELDS });
    fillField('Legal', '1.500');

    api.setRecord('budget', 'current', { legalFee: '1700' });
    await emitSocketEvent('journey.updated', {});

    expect(getField('Legal')).toHaveDisplayValue('1,700');
  });

  test('is replaced by the slider', async () => {
    await renderMoney({ budget: COUPLE_FIELDS });
    fillField('Deposit', '120');

    fireEvent(screen.getByLabelText('Deposit slider'), 'valueChange', 20);

    expect(getFigure()).toHaveTextContent('£69,250');
  });
});

test('a typed deposit amount is stored as a percentage and shown unchanged', async () => {
  const { api } = await renderMoney({ budget: COUPLE_FIELDS });

  fillField('Deposit amount', '30000');

  expect(getField('Deposit amount')).toHaveDisplayValue('30,000');
  await waitForServerBudget(api, { depositPct: '9.23077' });
});

test('a deposit amount above the price is refused', async () => {
  await renderMoney({ budget: COUPLE_FIELDS });

  fillField('Deposit amount', '325001');

  expect(screen.getByText(/between 0 and the property price/)).toBeOnTheScreen();
});

test('a 0% deposit is costed, with a note on what lenders need', async () => {
  await renderMoney({ budget: COUPLE_FIELDS });

  fillField('Deposit', '0');

  expect(getFigure()).toHaveTextContent('£4,250');
  expect(screen.getByText(/usually need a deposit of at least 5%/)).toBeOnTheScreen();
});

test('a 100% deposit has no mortgage and shows the shortfall', async () => {
  await renderMoney({ budget: COUPLE_FIELDS });

  fillField('Deposit', '100');

  expect(screen.getByText('No mortgage')).toBeOnTheScreen();
  expect(screen.getByText('£289,250 short')).toBeOnTheScreen();
});

test('£500,000.01 loses first-time relief, and the step is explained', async () => {
  await renderMoney();

  fillField('Property price', '500,000.01');

  expect(screen.getByTestId('cost-tax')).toHaveTextContent(/^Stamp duty£15,000/);
  expect(screen.getByText(/would be £10,000, which is £5,000 less/)).toBeOnTheScreen();
});

test('a Scottish additional home at £30,000 pays no surcharge', async () => {
  await renderMoney({ user: { ...INVESTOR, region: 'scotland' } });

  fillField('Property price', '30000');

  expect(screen.getByTestId('cost-tax')).toHaveTextContent(/^LBTT£0.*Standard rates apply/);
});

describe('a change of region', () => {
  function chooseRegion(name) {
    pressLabel('Region, England');
    pressText(name);
  }

  test('within a currency applies at once and keeps typed fees', async () => {
    await renderMoney({ budget: COUPLE_FIELDS });

    chooseRegion('Wales');

    expect(getFigure()).toHaveTextContent('£41,500');
  });

  test('to euros uses the Irish fees once confirmed', async () => {
    await renderMoney({ budget: COUPLE_FIELDS });

    chooseRegion('Ireland');
    await waitForModalDismissal();
    pressText('Switch to euros');

    expect(getFigure()).toHaveTextContent('€40,650');
  });

  test('to euros changes nothing when cancelled', async () => {
    await renderMoney({ budget: COUPLE_FIELDS });

    chooseRegion('Ireland');
    await waitForModalDismissal();
    pressText('Cancel');

    expect(getFigure()).toHaveTextContent('£36,750');
  });
});

test('leaving Your situation with invalid text asks first', async () => {
  await renderMoney();
  pressText('Your situation');
  fillField('Savings', '40.000');

  pressLabel('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('the shared PDF', () => {
  async function sharePdf(budget) {
    const { services } = await renderMoney({ budget });
    await fireEventAsync.press(screen.getByText('Share as PDF'));
    return services.sharing.sharePdf.mock.calls[0][0].html;
  }

  test('holds the breakdown, the stress test and the disclaimer', async () => {
    expect(await sharePdf(COUPLE_FIELDS)).toMatch(/£36,750.*£2,161\.55.*no financial, legal/s);
  });

  test('does not depend on income, savings, spending or the monthly limit', async () => {
    const { price, legalFee, surveyFee, movingCost, ratePct } = COUPLE_FIELDS;
    const publicHtml = await sharePdf({ price, legalFee, surveyFee, movingCost, ratePct });
    screen.unmount();

    const privateFields = { savings: '40000.55', takeHomePay: '5100', otherSpending: '2000' };

    expect(await sharePdf({ ...COUPLE_FIELDS, ...privateFields })).toBe(publicHtml);
  });

  test('reports a failure to print', async () => {
    const { services } = await renderMoney({ budget: COUPLE_FIELDS });
    services.sharing.sharePdf.mockRejectedValue(new Error('printToFileAsync failed'));

    pressText('Share as PDF');

    expect(await screen.findByText(/Couldn’t make the PDF/)).toBeOnTheScreen();
  });
});

test('gives the tax authority’s address when no browser can open it', async () => {
  const { services } = await renderMoney();
  services.links.openWebPage.mockRejectedValue(new Error('No browser is installed'));

  pressText('See the rates at HMRC');

  expect(await screen.findByText(/You can find it at https:/)).toBeOnTheScreen();
});
