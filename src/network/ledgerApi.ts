import {
  MAX_SUBMITTED_DRAFT_COUNT,
  type Guide,
  type SubmitDraftsInput,
  type SubmitDraftsResult,
  type SubmitGuideInput,
} from '../../domain/api/guides';
import type {
  CloseDisputeRequest,
  DisputeRequest,
  PaymentRequest,
  RejectionRequest,
  VersionInput,
  VoidInput,
} from '../../domain/api/ledger';
import {api} from './api';
import {defineGuideMutation} from './guidesApi';

export type EntryKind = 'payments' | 'rejections';

export const {
  useSubmitGuideMutation,
  useSubmitDraftsMutation,
  useUnsubmitGuideMutation,
  useRecordPaymentMutation,
  useAddRejectionMutation,
  useVoidEntryMutation,
  useAcceptLossMutation,
  useFileDisputeMutation,
  useCloseDisputeMutation,
  useReopenDisputeMutation,
  useWithdrawDisputeMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    submitGuide: build.mutation<Guide, SubmitGuideInput & {guideId: string}>(
      defineGuideMutation(({guideId, ...data}) => ({
        url: `/guides/${guideId}/submit`,
        data,
      })),
    ),
    submitDrafts: build.mutation<SubmitDraftsResult, SubmitDraftsInput>({
      queryFn: async ({guides, submittedOn}, _api, _options, baseQuery) => {
        const failures = [];
        const remainingGuides = [...guides];
        while (remainingGuides.length > 0) {
          const chunk = remainingGuides.splice(0, MAX_SUBMITTED_DRAFT_COUNT);
          const {data, error} = await baseQuery({
            method: 'POST',
            url: '/guides/submit',
            data: {guides: chunk, submittedOn},
          });
          if (error) {
            return {error};
          }
          failures.push(...(data as SubmitDraftsResult).failures);
        }
        return {data: {failures}};
      },
      // The chunks before a failed one stay submitted.
      invalidatesTags: ['Ledger'],
    }),
    unsubmitGuide: build.mutation<Guide, VersionInput & {guideId: string}>(
      defineGuideMutation(({guideId, ...data}) => ({
        url: `/guides/${guideId}/unsubmit`,
        data,
      })),
    ),
    recordPayment: build.mutation<Guide, PaymentRequest & {guideId: string}>(
      defineGuideMutation(({guideId, ...data}) => ({
        url: `/guides/${guideId}/payments`,
        data,
      })),
    ),
    addRejection: build.mutation<Guide, RejectionRequest & {guideId: string}>(
      defineGuideMutation(({guideId, ...data}) => ({
        url: `/guides/${guideId}/rejections`,
        data,
      })),
    ),
    voidEntry: build.mutation<
      Guide,
      VoidInput & {kind: EntryKind; entryId: string}
    >(
      defineGuideMutation(({kind, entryId, ...data}) => ({
        url: `/${kind}/${entryId}/void`,
        data,
      })),
    ),
    acceptLoss: build.mutation<Guide, VersionInput & {rejectionId: string}>(
      defineGuideMutation(({rejectionId, ...data}) => ({
        url: `/rejections/${rejectionId}/accept`,
        data,
      })),
    ),
    fileDispute: build.mutation<Guide, DisputeRequest & {rejectionId: string}>(
      defineGuideMutation(({rejectionId, ...data}) => ({
        url: `/rejections/${rejectionId}/disputes`,
        data,
      })),
    ),
    closeDispute: build.mutation<
      Guide,
      CloseDisputeRequest & {disputeId: string}
    >(
      defineGuideMutation(({disputeId, ...data}) => ({
        url: `/disputes/${disputeId}/close`,
        data,
      })),
    ),
    reopenDispute: build.mutation<Guide, VersionInput & {disputeId: string}>(
      defineGuideMutation(({disputeId, ...data}) => ({
        url: `/disputes/${disputeId}/reopen`,
        data,
      })),
    ),
    withdrawDispute: build.mutation<Guide, VersionInput & {disputeId: string}>(
      defineGuideMutation(({disputeId, ...data}) => ({
        url: `/disputes/${disputeId}/withdraw`,
        data,
      })),
    ),
  }),
});
