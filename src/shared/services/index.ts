import {createRequiredContext} from '../utils/createRequiredContext';
import type {CameraService} from './camera.service';
import type {ConnectivityService} from './connectivity.service';
import type {DocumentService} from './documents.service';
import type {GoogleService} from './google.service';
import type {PhotoService} from './photos.service';
import type {SharingService} from './sharing.service';
import type {StorageService} from './storage.service';
import type {TokenStore} from './tokenStore.service';

/** The settings and device features that the entry point passes to App. */
export interface Services {
  apiUrl: string;
  camera: CameraService;
  connectivity: ConnectivityService;
  documents: DocumentService;
  google: GoogleService;
  photos: PhotoService;
  sharing: SharingService;
  storage: StorageService;
  tokenStore: TokenStore;
  hideSplash(): void;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('ServicesContext');
