import type {GuideFilter, GuideListItem} from '../../../../domain/api/lists';
import {
  containsTerms,
  splitSearchTerms,
} from '../../../../domain/api/suggestions';
import {useListGuidesInfiniteQuery} from '../../../network/listsApi';
import {useIsOffline} from '../../../shared/hooks/useIsOffline';

const getSearchableText = (guide: GuideListItem) =>
  [guide.patientName, guide.number, guide.payerNumber, guide.doctorName].join(
    ' ',
  );

/** Queries the guide list. Offline, a search runs on the cached rows of the same filter. */
export const useGuideList = ({q, ...filter}: GuideFilter) => {
  const isLocalSearch = useIsOffline() && q !== undefined;
  const query = useListGuidesInfiniteQuery({
    ...filter,
    q: isLocalSearch ? undefined : q,
    total: 'optional',
  });
  if (!isLocalSearch || !query.currentData) {
    return {query, isLocalSearch: false};
  }
  const terms = splitSearchTerms(q);
  const pages = query.currentData.pages.map(page => ({
    ...page,
    items: page.items.filter(guide =>
      containsTerms(getSearchableText(guide), terms),
    ),
  }));
  return {
    query: {...query, currentData: {pages}, hasNextPage: false},
    isLocalSearch,
  };
};
