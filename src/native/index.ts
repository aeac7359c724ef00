import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import type {Services} from '../shared/services';
import {cameraService} from './camera';
import {createConnectivityService} from './connectivity';
import {documentService} from './documents';
import {createGoogleService} from './google';
import {photoService} from './photos';
import {sharingService} from './sharing';
import {keychainTokenStore} from './tokenStore';

const getRequiredSetting = (name: string): string => {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is not set in .env`);
  }
  return value;
};

export const createNativeServices = (): Services => {
  const apiUrl = getRequiredSetting('API_URL').replace(/\/$/, '');
  return {
    apiUrl,
    camera: cameraService,
    connectivity: createConnectivityService(),
    documents: documentService,
    google: createGoogleService(
      getRequiredSetting('GOOGLE_WEB_CLIENT_ID'),
      Platform.OS === 'ios'
        ? getRequiredSetting('GOOGLE_IOS_CLIENT_ID')
        : undefined,
    ),
    photos: photoService,
    sharing: sharingService,
    storage: createAsyncStorage('guiara'),
    tokenStore: keychainTokenStore,
    hideSplash: () => BootSplash.hide({fade: true}),
    openSettings: () => Linking.openSettings(),
  };
};
