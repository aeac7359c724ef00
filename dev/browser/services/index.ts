import type {Services} from '../../../src/shared/services';
import {createAccountChooser} from './accountChooser';
import {cameraService} from './camera';
import {connectivityService} from './connectivity';
import {documentService} from './documents';
import {photoService} from './photos';
import {openSettings} from './settings';
import {sharingService} from './sharing';
import {storageService, tokenStore} from './storage';

const API_URL = '/api';

/** Browser stand-ins for the services in src/native. */
export const browserServices: Services = {
  apiUrl: API_URL,
  camera: cameraService,
  connectivity: connectivityService,
  documents: documentService,
  google: createAccountChooser(API_URL),
  photos: photoService,
  sharing: sharingService,
  storage: storageService,
  tokenStore,
  hideSplash: () => {},
  openSettings,
};
