import {openClinic, openTab, tapButton} from './actions';

/** Opens the clinic, as its owner by default, and taps the row of More whose title is `title`. */
export const openMoreRow = async (page, clinic, title, user?) => {
  await openClinic(page, clinic, user);
  await openTab(page, /^(More|Mais)$/);
  await tapButton(page, new RegExp(`^${title}`));
};
