import {createRequiredContext} from '../utils/createRequiredContext';
import type {ConnectivityService} from './connectivity.service';
import type {DocumentService} from './documents.service';
import type {GoogleService} from './google.service';
import type {SharingService} from './sharing.service';
import type {StorageService} from './storage.service';
import type {TokenStore} from './tokenStore.service';

/** The settings and device features that the entry point passes to App. */
export interface Services {
  apiUrl: string;
  connectivity: ConnectivityService;
  documents: DocumentService;
  google: GoogleService;
  sharing: SharingService;
  storage: StorageService;
  tokenStore: TokenStore;
  hideSplash(): void;
}

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
