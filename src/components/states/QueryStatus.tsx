import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../network/apiError';
import {useFormat} from '../../shared/hooks/useFormat';
import {useIsOffline} from '../../shared/hooks/useIsOffline';
import {Notice} from '../Notice';
import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';

/** The part of an RTK Query result that screens render. */
export interface QueryResult<Data> {
  /** Unlike `data`, this never holds the result for a previous argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** Renders a query's loading or error state, or the age of data that cannot be refreshed. */
export const QueryStatus = ({query}: {query: QueryResult<unknown>}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const isOffline = useIsOffline();
  const {currentData, error, isFetching, fulfilledTimeStamp} = query;
  const retryQuery = () => query.refetch();

  if (currentData === undefined) {
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={retryQuery} />
    ) : (
      <Skeleton />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return <Notice message={t('errors.not_found')} />;
  }
  if ((error || isOffline) && fulfilledTimeStamp) {
    const time = formatDateTime(new Date(fulfilledTimeStamp).toISOString());
    return (
      <Notice
        tone="warning"
        icon={Clock}
        message={t('common.lastUpdated', {time})}
        action={{label: t('common.retry'), onPress: retryQuery}}
      />
    );
  }
  return null;
};
