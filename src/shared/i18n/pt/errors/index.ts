import type {errors as english} from '../../en/errors';
import {attachmentErrors} from './attachments';
import {generalErrors} from './general';
import {guideErrors} from './guides';
import {organizationErrors} from './organizations';
import {statementErrors} from './statements';

export const errors: typeof english = {
  errors: {
    ...attachmentErrors,
    ...generalErrors,
    ...guideErrors,
    ...organizationErrors,
    ...statementErrors,
  },
};
