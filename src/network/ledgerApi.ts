import type {Guide} from '../../domain/api/guides';
import type {PaymentRequest, RejectionRequest} from '../../domain/api/ledger';
import {api, invalidateOnSuccess} from './api';

export const {useRecordPaymentMutation, useAddRejectionMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      recordPayment: build.mutation<Guide, PaymentRequest & {guideId: string}>({
        query: ({guideId, ...data}) => ({
          method: 'POST',
          url: `/guides/${guideId}/payments`,
          data,
        }),
        invalidatesTags: invalidateOnSuccess('Ledger'),
      }),
      addRejection: build.mutation<Guide, RejectionRequest & {guideId: string}>(
        {
          query: ({guideId, ...data}) => ({
            method: 'POST',
            url: `/guides/${guideId}/rejections`,
            data,
          }),
          invalidatesTags: invalidateOnSuccess('Ledger'),
        },
      ),
    }),
  });
