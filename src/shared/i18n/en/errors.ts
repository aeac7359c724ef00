import {ERRORS, type ErrorCode} from '../../../../domain/errors';

const serverMessages = Object.fromEntries(
  Object.entries(ERRORS).map(([code, [, message]]) => [code, message]),
) as Record<ErrorCode, string>;

export const errors = {
  errors: {
    ...serverMessages,
    network: 'This needs a connection. Check your internet and try again.',
    unexpected: 'Something went wrong. Try again.',
  },
};
