import {chooseOption, getField, openNewGuideForm, tapButton} from './actions';

export const fillNewGuide = async (page, number) => {
  await openNewGuideForm(page);
  await getField(page, 'Guide number').fill(number);
  await chooseOption(page, 'Agreement', 'Vitalis Saúde');
  await chooseOption(page, 'Doctor', 'Helena Matos');
  await getField(page, 'Patient name').fill('André Figueiredo');
};

/** Adds a note from a guide's detail screen, and stays on the notes screen. */
export const addNote = async (page, text) => {
  await tapButton(page, /^Notes/);
  await getField(page, 'New note').fill(text);
  await tapButton(page, 'Add note');
};

/** Drops the response of the next POST to `urlPattern` that the server accepts. */
export const dropNextResponse = async (page, urlPattern) => {
  const result = {isDropped: false};
  await page.route(urlPattern, async route => {
    if (result.isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    const response = await route.fetch();
    result.isDropped = response.ok();
    return response.ok()
      ? route.abort('connectionreset')
      : route.fulfill({response});
  });
  return result;
};
