import {GoogleSignin} from '@react-native-google-signin/google-signin';
import type {GoogleService} from '../shared/services/google.service';

export const createGoogleService = (
  webClientId: string,
  iosClientId: string | undefined,
): GoogleService => {
  GoogleSignin.configure({webClientId, iosClientId});
  return {
    requestIdToken: async () => {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      if (!response.data.idToken) {
        throw new Error(
          'Google returned no ID token; check GOOGLE_WEB_CLIENT_ID',
        );
      }
      return response.data.idToken;
    },
    signOut: async () => {
      await GoogleSignin.signOut();
    },
  };
};
