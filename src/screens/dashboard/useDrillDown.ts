import type {
  GuideFilter,
  ListFilter,
  RejectionFilter,
} from '../../../domain/api/lists';
import type {ReportQuery} from '../../../domain/api/reports';
import {useAppNavigation} from '../../routes/stack';
import {ROUTES} from '../../shared/utils/routes';

/** Spread into a filter whose figure ignores the selected period. */
export const ANY_DATE = {from: undefined, to: undefined};

/** Opens the rows behind a figure, within `query`'s period and agreement unless the filter overrides them. */
export const useDrillDown = ({from, to, agreementId}: ReportQuery) => {
  const navigation = useAppNavigation();
  const baseFilter = {from, to, agreementId};
  return {
    openGuides: (filter: GuideFilter, title?: string) =>
      navigation.navigate(ROUTES.FilteredGuides, {
        title,
        // Open has no first day.
        filter: {
          ...baseFilter,
          ...(filter.basis === 'open' && {from: undefined}),
          ...filter,
        },
      }),
    openPayments: (filter: ListFilter) =>
      navigation.navigate(ROUTES.Payments, {
        filter: {...baseFilter, ...filter},
      }),
    openRejections: (filter: RejectionFilter) =>
      navigation.navigate(ROUTES.Rejections, {
        filter: {...baseFilter, ...filter},
      }),
  };
};
