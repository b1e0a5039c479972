import { screen } from '@testing-library/react-native';

import { COUPLE_FIELDS } from './fixtures';
import { fillField, getFigure, getStressRow, pressText, renderMoney } from './moneyScreen';

describe('Stress', () => {
  const renderStress = (budget = COUPLE_FIELDS) => renderMoney({ tool: 'stress', budget });

  test('acceptance check 3: 200,000 at 5% over 25 years is 1,169.18, and 1,413.56 at +2', async () => {
    await renderStress({});

    fillField('Property price', '250000');
    fillField('Deposit', '20');
    fillField('Rate', '5');
    fillField('Term', '25');

    expect(getFigure()).toHaveTextContent('£1,169.18');
    expect(getStressRow(2)).toHaveTextContent(/7%£1,413\.56/);
  });

  test('at 0% the payment is the loan divided by the months', async () => {
    await renderStress();

    fillField('Rate', '0');

    expect(getFigure()).toHaveTextContent('£975.00');
  });

  test('a 100% deposit says No mortgage and shows no rows', async () => {
    await renderStress();

    fillField('Deposit', '100');

    expect(getFigure()).toHaveTextContent('No mortgage');
    expect(screen.queryByTestId('stress-row-0')).toBeNull();
  });

  test('the monthly limit gives its rate and marks the rows over it', async () => {
    await renderStress();

    expect(screen.getByText('You reach your limit at 6.64%')).toBeOnTheScreen();
    expect(getStressRow(2)).not.toHaveTextContent(/Over limit/);
    expect(getStressRow(3)).toHaveTextContent(/Over limit/);
  });

  test('take-home pay and spending give the money left in each row', async () => {
    await renderStress();

    fillField('Take-home pay', '4000');
    fillField('Other spending', '2000');

    expect(getStressRow(0)).toHaveTextContent(/Left each month£374\.19/);
    expect(getStressRow(3)).toHaveTextContent(/Short each month£161\.55/);
  });

  test.each([
    ['Rate', '20.1', 'Enter a rate between 0% and 20%.'],
    ['Term', '4', 'Enter a term between 5 and 40 years.'],
  ])('%s %s blanks the payments', async (label, text, message) => {
    await renderStress();

    fillField(label, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getStressRow(0)).not.toHaveTextContent(/£/);
  });
});

describe('Afford', () => {
  const renderAfford = (budget) => renderMoney({ tool: 'afford', budget });

  test('shows no figure until savings are entered', async () => {
    await renderAfford({ income: '50000' });

    expect(getFigure()).toHaveTextContent('—');
    expect(screen.getByText('Enter your savings')).toBeOnTheScreen();
  });

  test('leads with the price after tax and fees when it is lower', async () => {
    await renderAfford({ legalFee: '1500', isFirstTimeBuyer: false });

    fillField('Your income', '90000');
    fillField('Savings', '30000');

    expect(getFigure()).toHaveTextContent('£247,500');
    expect(screen.getByTestId('hero-second-figure')).toHaveTextContent('£300,000');
    expect(screen.getByText(/leaves too little cash for tax and fees/)).toBeOnTheScreen();
  });

  test('names the limit that applies and what is within reach', async () => {
    await renderAfford(COUPLE_FIELDS);

    expect(screen.getByTestId('limit-income')).toHaveTextContent(/Sets your budget£337,500/);
    expect(screen.getByText(/Up to £346,670 is within reach/)).toBeOnTheScreen();
  });

  test('opens Costs at the affordable price', async () => {
    await renderAfford(COUPLE_FIELDS);

    pressText('See the costs at £337,500');

    expect(screen.getByText('£1,375 left over')).toBeOnTheScreen();
  });
});
