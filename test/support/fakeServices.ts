import {useEffect, useImperativeHandle} from 'react';

export const CAMERA_PHOTO_URI = 'file:///tmp/camera.jpg';
export const ATTACHMENT = {
  id: '01900000-0000-7000-8000-0000000000a1',
  mediaKey: 'media-key',
};

const FakeViewfinder = ({ref, onReady}) => {
  useImperativeHandle(ref, () => ({takePhoto: async () => CAMERA_PHOTO_URI}));
  useEffect(() => onReady({hasTorch: true}), [onReady]);
  return null;
};

/** In-memory implementations of the app's Services. */
export const createFakeServices = (overrides = {}) => {
  const storedItems = new Map();
  let storedTokens = null;
  return {
    apiUrl: '',
    camera: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      Viewfinder: FakeViewfinder,
    },
    connectivity: {subscribe: () => () => {}},
    documents: {pickDocument: async () => null},
    google: {requestIdToken: async () => 'id-token', signOut: async () => {}},
    photos: {
      pickPhoto: jest.fn(async () => ({status: 'cancelled'})),
      uploadPhoto: jest.fn(async () => ATTACHMENT),
      deletePhoto: jest.fn(async () => {}),
    },
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    storage: {
      items: storedItems,
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => storedItems.set(key, value),
      removeItem: async key => storedItems.delete(key),
    },
    tokenStore: {
      readTokens: async () => storedTokens,
      writeTokens: async tokens => {
        storedTokens = tokens;
      },
      clearTokens: async () => {
        storedTokens = null;
      },
    },
    hideSplash: () => {},
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
};
