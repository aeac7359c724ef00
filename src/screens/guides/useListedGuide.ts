import {createSelector} from '@reduxjs/toolkit';
import type {InfiniteData} from '@reduxjs/toolkit/query';
import type {GuideSummary} from '../../../domain/api/guides';
import type {GuidePage} from '../../../domain/api/lists';
import {useAppSelector} from '../../shared/redux/hooks';
import type {RootState} from '../../shared/redux/store';

/** The rows of every cached guide list, most recently cached first. A guide can appear more than once. */
export const selectListedGuides = createSelector(
  [(state: RootState) => state.cache.results],
  (results): GuideSummary[] =>
    results
      .filter(result => result.endpointName === 'listGuides')
      .reverse()
      .flatMap(result => (result.data as InfiniteData<GuidePage, string>).pages)
      .flatMap(page => page.items),
);

export const useListedGuide = (guideId: string): GuideSummary | undefined =>
  useAppSelector(state =>
    selectListedGuides(state).find(guide => guide.id === guideId),
  );
