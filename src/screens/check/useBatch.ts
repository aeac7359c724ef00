import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {
  statementsApi,
  useGetBatchQuery,
  useRefreshBatchMutation,
} from '../../network/statementsApi';
import {useAppDispatch} from '../../shared/redux/hooks';

/** Queries a batch, and evaluates its undecided lines again whenever the screen comes into view. */
export const useBatch = (batchId: string) => {
  const dispatch = useAppDispatch();
  const query = useGetBatchQuery(batchId);
  const [refreshBatch] = useRefreshBatchMutation();
  const batch = query.currentData;
  const hasUndecidedLines =
    batch !== undefined &&
    batch.status !== 'discarded' &&
    batch.undecided.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (hasUndecidedLines) {
        refreshBatch({batchId});
      }
    }, [batchId, hasUndecidedLines, refreshBatch]),
  );
  // A pull must also refetch the lines and the omitted guides, which are queries of their own.
  const refetch = useCallback(
    () => dispatch(statementsApi.util.invalidateTags(['Batch'])),
    [dispatch],
  );
  return {...query, refetch};
};
