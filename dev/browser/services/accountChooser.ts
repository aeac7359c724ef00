import axios from 'axios';
import type {GoogleService} from '../../../src/shared/services/google.service';
import {
  NEW_ACCOUNT,
  OWNER_ACCOUNT,
  STAFF_ACCOUNT,
  type DevAccount,
} from '../../accounts';

const ACCOUNTS = [OWNER_ACCOUNT, STAFF_ACCOUNT, NEW_ACCOUNT];

const chooseAccount = () =>
  new Promise<DevAccount | undefined>(resolve => {
    const dialog = document.body.appendChild(document.createElement('dialog'));
    dialog.appendChild(document.createElement('h2')).textContent =
      'Choose a development account';
    const addButton = (text: string, returnValue: string) => {
      const button = dialog.appendChild(document.createElement('button'));
      button.textContent = text;
      button.onclick = () => dialog.close(returnValue);
    };
    ACCOUNTS.forEach(({name, email, description}) =>
      addButton(`${name}\n${email}\n${description}`, email),
    );
    addButton('Cancel', '');
    dialog.onclose = () => {
      dialog.remove();
      resolve(ACCOUNTS.find(({email}) => email === dialog.returnValue));
    };
    dialog.showModal();
  });

/** Stands in for Google's account chooser. The development server signs the ID token. */
export const createAccountChooser = (apiUrl: string): GoogleService => ({
  requestIdToken: async () => {
    const account = await chooseAccount();
    if (!account) {
      return null;
    }
    const {data} = await axios.post<{idToken: string}>(
      `${apiUrl}/dev/id-token`,
      account,
    );
    return data.idToken;
  },
  signOut: async () => {},
});
