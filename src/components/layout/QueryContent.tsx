import type {ReactNode} from 'react';
import {RefreshControl, type ScrollViewProps} from 'react-native';
import {useRefresh} from '../../shared/hooks/useRefresh';
import {QueryStatus, type QueryResult} from '../states/QueryStatus';
import {ScrollContent} from './ScrollContent';

interface QueryContentProps<Data> extends Pick<
  ScrollViewProps,
  'contentContainerStyle'
> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** ScrollContent for one query, with its loading and error states and pull to refresh. */
export const QueryContent = <Data,>({
  query,
  children,
  ...scrollProps
}: QueryContentProps<Data>) => (
  <ScrollContent
    {...scrollProps}
    refreshControl={<RefreshControl {...useRefresh(query.refetch)} />}>
    <QueryStatus query={query} />
    {query.currentData !== undefined && children(query.currentData)}
  </ScrollContent>
);
