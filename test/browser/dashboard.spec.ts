import {
  getButton,
  getCard,
  getText,
  openClinic,
  openTab,
  tapButton,
} from './support/actions';
import {expect, test} from './support/fixtures';

const MONEY_PATTERN = /R\$\s[\d,]+\.\d\d/;

/** Taps a figure, expects the list that opens to show the same amount, and goes back. */
const expectListToMatch = async (page, figure) => {
  const text =
    (await figure.getAttribute('aria-label')) ?? (await figure.innerText());
  const [amount] = MONEY_PATTERN.exec(text);
  await figure.click();
  if (/\s0\.00/.test(amount)) {
    await expect(getText(page, /^No \w+ found$/)).toBeVisible();
  } else {
    await expect(page.getByTestId('list-summary')).toContainText(amount);
  }
  await tapButton(page, 'Back');
};

const expectCardListsToMatch = async (page, title) => {
  const figures = getButton(getCard(page, title), MONEY_PATTERN);
  await expect(figures.first()).toBeVisible();
  for (const figure of await figures.all()) {
    await expectListToMatch(page, figure);
  }
};

test.describe('the sample clinic over 12 months', () => {
  test.beforeEach(async ({page, sampleClinic}) => {
    await openClinic(page, sampleClinic);
    await tapButton(page, /^\w+ \d{4}$/);
    await tapButton(page, 'Last 12 months');
    await expect(page.getByTestId('figure-received')).toContainText('–');
  });

  test('each headline figure opens a list with its total', async ({page}) => {
    for (const figure of ['received', 'open', 'billed', 'rejected']) {
      await expectListToMatch(page, page.getByTestId(`figure-${figure}`));
    }
  });

  test('each agreement’s bar opens guides with its total', async ({page}) => {
    for (const figure of ['Received', 'Open', 'Billed', 'Rejected']) {
      await openTab(page, figure);
      await expectCardListsToMatch(page, 'By agreement');
    }
  });

  for (const title of [
    'Needs attention',
    'Open by age',
    'Where the billing stands',
    'Rejection rate',
    'Top rejection reasons',
    'Billed and received',
  ]) {
    test(`each figure of "${title}" opens a list with its total`, ({page}) =>
      expectCardListsToMatch(page, title));
  }

  test('each figure of a payer’s breakdown opens a list with its total', async ({
    page,
  }) => {
    await tapButton(getCard(page, 'How each payer pays'), /^Aurora Med/);
    await expectCardListsToMatch(page, 'Most rejected procedures');
    await expectCardListsToMatch(page, 'By doctor');
  });

  test('the selected company carries to the guide list', async ({page}) => {
    await tapButton(page, 'All companies');
    await page.getByRole('radio', {name: 'Horizonte Diagnósticos'}).click();
    await openTab(page, 'Guides');
    await expect(getButton(page, 'Horizonte Diagnósticos')).toBeVisible();
  });
});

test('an empty period says so and still shows what is open', async ({
  page,
  clinic,
}) => {
  await clinic.createSubmittedGuide({submittedOn: '2025-01-10'});
  await openClinic(page, clinic);

  await expect(
    getText(page, /^No guide was submitted and no payment came in/),
  ).toBeVisible();
  await expect(page.getByTestId('figure-open')).toContainText('R$ 250.00');
});
