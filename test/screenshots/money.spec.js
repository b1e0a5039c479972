import { createAccount, createSession, expect, openApp, test, writeRecords } from '../e2e/support';
import { fillNumberField } from '../e2e/support/numberFields';
import { captureScreen } from './captureScreen';

const FULL_HEIGHT = { isFullHeight: true };

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const selectTool = (page, name) => page.getByRole('tab', { name }).click();

async function openMoney(page, session) {
  await openApp(page, { session, path: '/money' });
  await expect(page.getByText('Total cash needed').first()).toBeVisible();
}

async function openBudget(page, profile, fields) {
  const session = await createAccount(profile);
  await writeRecords(session, [{ entity: 'budget', key: 'current', fields }]);
  await openMoney(page, session);
}

async function captureTools(page, suffix) {
  for (const tool of ['Costs', 'Afford', 'Stress']) {
    await selectTool(page, tool);
    await captureScreen(page, `money-${tool.toLowerCase()}${suffix}`, FULL_HEIGHT);
  }
}

test('money tools', async ({ page }) => {
  await openMoney(page, await createSession('priya@example.com'));
  await captureTools(page, '');
  await selectTool(page, 'Costs');
  await page.getByText('When you pay').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money-costs-pinned');
});

test('saved scenarios', async ({ page }) => {
  await openMoney(page, await createSession('priya@example.com'));
  await pressButton(page, 'Saved scenarios');
  await captureScreen(page, 'money-scenarios');
  await pressButton(page, 'More for Alder Road');
  await captureScreen(page, 'money-scenario-actions');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'money-scenario-name');
  await pressButton(page, 'Close');
  await pressButton(page, 'Compare scenarios');
  await captureScreen(page, 'money-scenarios-choose');
  await pressButton(page, 'Compare 3 scenarios');
  await captureScreen(page, 'money-scenarios-compare', FULL_HEIGHT);
});

test('a new budget', async ({ page }) => {
  await openMoney(page, await createAccount());
  await captureTools(page, '-empty');
  await selectTool(page, 'Costs');
  await fillNumberField(page, 'Property price', '325000');
  await fillNumberField(page, 'Deposit', '120');
  await captureScreen(page, 'money-costs-invalid');
  await pressButton(page, 'Region, England');
  await page.getByRole('radio', { name: 'Ireland', exact: true }).click();
  await captureScreen(page, 'money-currency-change');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Saved scenarios');
  await captureScreen(page, 'money-scenarios-empty');
});

test('a mover who buys before selling', async ({ page }) => {
  await openBudget(
    page,
    { buyerType: 'moving_up', firstPurchase: false, region: 'wales' },
    {
      price: '425000',
      depositPct: '20',
      isAdditionalProperty: true,
      income: '125000',
      savings: '12000',
      salePrice: '260000',
      mortgageOwed: '160000',
      monthlyLimit: '2000',
      takeHomePay: '6100',
      otherSpending: '3500',
    },
  );
  await captureTools(page, '-mover');
  await selectTool(page, 'Costs');
  await pressButton(page, 'Your situation');
  await captureScreen(page, 'money-situation', FULL_HEIGHT);
});

test('an investor at the largest price', async ({ page }) => {
  await openBudget(
    page,
    { buyerType: 'investor', firstPurchase: false },
    {
      price: '100000000',
      isNonResident: true,
      income: '30000000',
      savings: '40000000',
      expectedRent: '520000',
      monthlyLimit: '900000',
    },
  );
  await captureTools(page, '-investor');
});
