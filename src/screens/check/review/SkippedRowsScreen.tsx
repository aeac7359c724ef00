import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components/layout/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {ListRow} from '../../../components/ListRow';
import {EmptyState} from '../../../components/states/EmptyState';
import {useListSkippedRowsInfiniteQuery} from '../../../network/statementsApi';
import type {ScreenProps} from '../../../routes/stack';
import {joinDetails} from '../../../shared/utils/joinDetails';

export const SkippedRowsScreen = ({route}: ScreenProps<'SkippedRows'>) => {
  const {t} = useTranslation();
  const query = useListSkippedRowsInfiniteQuery(route.params);
  return (
    <Screen title={t('check.skipped.title')}>
      <PagedList
        query={query}
        renderRow={({rowNumber, reason, text}) => (
          <ListRow
            title={joinDetails(
              t('check.row', {row: rowNumber}),
              t(`check.skipped.reasons.${reason}`),
            )}
            subtitle={text}
          />
        )}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title={t('check.skipped.emptyTitle')}
            message={t('check.skipped.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
