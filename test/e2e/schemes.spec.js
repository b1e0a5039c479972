import { callApi, createAccount, expect, openApp, test, writeRecords } from './support';

const OWNER_PROFILE = { buyerType: 'moving_up', firstPurchase: false };

async function openSchemes(page, session, fields) {
  await writeRecords(session, [{ entity: 'budget', key: 'current', fields }]);
  await openApp(page, { session, path: '/money?tool=schemes' });
}

/** `answers` holds `[question, option]` pairs: every question that must appear, in order. */
async function answerQuestions(page, answers) {
  await page.getByRole('button', { name: /^Answer \d/ }).click();
  for (const [question, option] of answers) {
    await page
      .getByRole('radiogroup', { name: question })
      .getByRole('radio', { name: option })
      .click();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
}

const getScheme = (page, name) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });

test('a couple of whom one has owned loses the relief and keeps the Lifetime ISA', async ({
  page,
}) => {
  const [session, partner] = await Promise.all([createAccount(), createAccount(OWNER_PROFILE)]);
  const { code } = await callApi('POST', '/partner/code', session);
  await callApi('POST', '/partner/link', { token: partner.token, body: { code } });
  await openSchemes(page, session, { price: '325000', income: '60000', partnerIncome: '45000' });

  await answerQuestions(page, [
    ['Is the home in London?', 'No'],
    ['Where do you live now?', 'Renting privately'],
    ['Do you have a Lifetime ISA?', '12 months or more'],
  ]);

  await expect(getScheme(page, 'Lifetime ISA')).toContainText('Possibly eligible');
  await expect(getScheme(page, 'First-time buyer relief')).toContainText(
    /Not eligible.*Every buyer must be a first-time buyer/,
  );
});

test('a Scottish family that must sell first can use the mortgage guarantee', async ({ page }) => {
  const session = await createAccount({ ...OWNER_PROFILE, region: 'scotland' });
  await openSchemes(page, session, { price: '340000', depositPct: '8', income: '85000' });

  await answerQuestions(page, [
    ['first-time buyer', 'No'],
    ['priority group', 'No'],
  ]);

  await expect(page.getByText('1 scheme may fit')).toBeVisible();
  await expect(getScheme(page, 'Mortgage Guarantee Scheme')).toContainText('Possibly eligible');
});

test('a Welsh downsizer paying cash is asked nothing and told why', async ({ page }) => {
  const session = await createAccount({
    buyerType: 'downsizing',
    firstPurchase: false,
    region: 'wales',
  });

  await openSchemes(page, session, { price: '250000' });

  await expect(page.getByText('No schemes fit for now')).toBeVisible();
  await expect(getScheme(page, 'Lifetime ISA')).toContainText('you are paying cash');
  await expect(page.getByRole('button', { name: /^Answer/ })).toBeHidden();
});

test('a buy-to-let investor is told that schemes are for a main home', async ({ page }) => {
  const session = await createAccount({ buyerType: 'investor', firstPurchase: true });

  await openSchemes(page, session, { price: '180000' });

  await expect(page.getByText('No schemes fit for now')).toBeVisible();
  await expect(getScheme(page, 'First-time buyer relief')).toContainText('not one to let');
});

test('an Irish first-time buyer of a new build sees Help to Buy in euro', async ({ page }) => {
  const session = await createAccount({ region: 'ireland' });

  await openSchemes(page, session, { price: '400000', income: '95000', isNewBuild: true });

  await expect(getScheme(page, 'Help to Buy')).toContainText(/Possibly eligible.*up to €35,000/);
  await expect(getScheme(page, 'First Home Scheme')).toContainText(/Need more info.*county/);
  await expect(getScheme(page, 'Local Authority Home Loan')).toContainText('Not eligible');
});
