import type {PageWithTotal} from '../../domain/api/common';
import type {
  GuideFilter,
  GuidePage,
  ListFilter,
  PaymentListItem,
  RejectionFilter,
  RejectionListItem,
} from '../../domain/api/lists';
import {api} from './api';
import {defineLedgerList} from './pagination';

export const {
  useListGuidesInfiniteQuery,
  useListPaymentsInfiniteQuery,
  useListRejectionsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listGuides: build.infiniteQuery<GuidePage, GuideFilter, string>(
      defineLedgerList('/guides'),
    ),
    listPayments: build.infiniteQuery<
      PageWithTotal<PaymentListItem>,
      ListFilter,
      string
    >(defineLedgerList('/payments')),
    listRejections: build.infiniteQuery<
      PageWithTotal<RejectionListItem>,
      RejectionFilter,
      string
    >(defineLedgerList('/rejections')),
  }),
});
