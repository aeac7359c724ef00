import type {Services} from '../../../src/shared/services';
import {createAccountChooser} from './accountChooser';
import {connectivityService} from './connectivity';
import {documentService} from './documents';
import {sharingService} from './sharing';
import {storageService, tokenStore} from './storage';

const API_URL = '/api';

/** Browser stand-ins for the services in src/native. */
export const browserServices: Services = {
  apiUrl: API_URL,
  connectivity: connectivityService,
  documents: documentService,
  google: createAccountChooser(API_URL),
  sharing: sharingService,
  storage: storageService,
  tokenStore,
  hideSplash: () => {},
};
