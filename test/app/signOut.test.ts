import {signOut} from '../../src/shared/redux/authThunks';
import {signedOut} from '../../src/shared/redux/sessionSlice';
import {createFakeServices} from '../support/fakeServices';

test('sign-out wipes the session when the keychain fails', async () => {
  const dispatch = jest.fn();
  await signOut()(dispatch, jest.fn(), {
    services: createFakeServices(),
    httpClient: {sendRequest: jest.fn()},
    tokenManager: {
      clearTokens: () => Promise.reject(new Error('Keychain unavailable')),
    },
  } as any);
  expect(dispatch).toHaveBeenCalledWith(signedOut());
});
