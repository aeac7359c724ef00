export const offline = {
  offline: {
    banner: 'Offline',
  },
};
