import { createAccount, expect, openApp, setIsOnline, test } from './support';
import { fillNumberField } from './support/numberFields';

test('a buyer costs a purchase offline and finds the scenario on a second phone', async ({
  page,
  openSecondDevice,
}) => {
  const session = await createAccount();
  await openApp(page, { session, path: '/money' });
  await expect(page.getByText('Enter a price')).toBeVisible();
  await setIsOnline(page, false);

  await fillNumberField(page, 'Property price', '£325,000');
  await fillNumberField(page, 'Deposit amount', '30k');
  await page.getByRole('button', { name: 'Save scenario' }).click();
  await page.getByLabel('Scenario name').fill('Alder Road');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.reload();
  await expect(page.getByTestId('hero-figure')).toHaveText('£34,350');
  await setIsOnline(page, true);

  const secondPage = await openSecondDevice({ session, path: '/money' });
  await secondPage.getByRole('button', { name: 'Saved scenarios' }).click();
  await expect(secondPage.getByRole('button', { name: /^Alder Road.*£34,350/ })).toBeVisible();
});

test('Afford leads to Costs and Stress on one budget', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/money?tool=afford' });

  await fillNumberField(page, 'Your income', '60000');
  await fillNumberField(page, 'Savings', '40000');
  await page.getByRole('button', { name: 'See the costs at £270,000' }).click();
  await expect(page.getByText('£9,900 left over')).toBeVisible();
  await page.getByRole('tab', { name: 'Stress' }).click();
  await fillNumberField(page, 'Monthly limit', '1800');

  await expect(page.getByText(/^You reach your limit at 7\.\d+%$/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Chart of the monthly payment/ })).toBeVisible();
});

test('editing the middle of a price keeps the caret in place', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/money' });
  const priceField = await fillNumberField(page, 'Property price', '300000');

  await priceField.click();
  for (const key of ['Home', 'ArrowRight', 'Delete', 'Delete', '2', '5'])
    await priceField.press(key);
  await priceField.blur();

  await expect(priceField).toHaveValue('325,000');
});

test('dragging the slider to its end sets a 50% deposit', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/money' });
  await fillNumberField(page, 'Property price', '300000');

  await page.getByRole('slider', { name: 'Deposit slider' }).dragTo(page.getByText('50%'));

  await expect(page.getByText('Mortgage of £150,000')).toBeVisible();
});

test('the total stays pinned while the breakdown scrolls', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/money' });
  await fillNumberField(page, 'Property price', '325000');

  await page.getByText('When you pay').scrollIntoViewIfNeeded();

  await expect(page.getByTestId('pinned-hero').getByText('£36,850')).toBeInViewport();
});
