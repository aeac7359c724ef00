import {NEW_ACCOUNT} from '../../../dev/accounts';

/** A string must match the whole accessible name. */
export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const tapButton = (scope, name) => getButton(scope, name).click();

export const openTab = (scope, name) =>
  scope.getByRole('tab', {name, exact: true}).click();

export const getField = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

/** Unlike getByText, this ignores the screens that stay mounted behind the current one. */
export const getText = (page, text) =>
  page
    .getByText(text, {exact: true})
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));

export const getCard = (page, title) =>
  page.getByRole('group', {name: title, exact: true});

export const chooseOption = async (page, fieldLabel, optionName) => {
  await tapButton(page, new RegExp(`^${fieldLabel}`));
  await page.getByRole('radio', {name: optionName}).click();
};

/** Signs in through the account chooser, substituting `user` for the chosen account. */
export const signIn = async (page, {email, name}) => {
  await page.route(
    '**/dev/id-token',
    route => route.continue({postData: {email, name}}),
    {times: 1},
  );
  await tapButton(page, /Google/);
  await tapButton(page, new RegExp(NEW_ACCOUNT.name));
};

/** Opens the app on the clinic's dashboard, as its owner by default. */
export const openClinic = async (
  page,
  clinic,
  user = clinic.api.session.user,
) => {
  await page.goto('/');
  await signIn(page, user);
  await tapButton(page, new RegExp(clinic.organization.name));
  await page.getByRole('tab').first().waitFor();
};

export const openGuide = async (page, guide) => {
  await openTab(page, 'Guides');
  await tapButton(page, new RegExp(`${guide.number} ·`));
};

export const openNewGuideForm = async page => {
  await tapButton(page, 'Add guide');
  await tapButton(page, /^Manual/);
};

export const addItem = async (page, {procedureCode, quantity, unitPrice}) => {
  await tapButton(page, 'Add item');
  await getField(page, 'Procedure code').fill(procedureCode);
  await getField(page, 'Quantity').fill(String(quantity));
  await getField(page, 'Unit price').fill(unitPrice);
  await tapButton(page, 'Done');
};

/** Taps a button that opens the file chooser, and picks `file`: a path or `{name, mimeType, buffer}`. */
export const chooseFile = async (page, buttonName, file) => {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await fileChooser).setFiles(file);
};
