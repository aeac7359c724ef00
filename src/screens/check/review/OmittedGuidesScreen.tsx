import CheckCheck from 'lucide-react-native/icons/check-check';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components/layout/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {ListSummary} from '../../../components/ListSummary';
import {EmptyState} from '../../../components/states/EmptyState';
import {useListOmittedGuidesInfiniteQuery} from '../../../network/statementsApi';
import type {ScreenProps} from '../../../routes/stack';
import {GuideRow} from '../../guides/list/GuideRow';

export const OmittedGuidesScreen = ({route}: ScreenProps<'OmittedGuides'>) => {
  const {t} = useTranslation();
  const query = useListOmittedGuidesInfiniteQuery(route.params);
  return (
    <Screen title={t('check.review.omittedTitle')}>
      <PagedList
        query={query}
        header={
          <ListSummary
            total={query.currentData?.pages[0].total}
            unit="guides"
            basis="open"
          />
        }
        renderRow={guide => <GuideRow guide={guide} />}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            title={t('check.review.noOmittedTitle')}
            message={t('check.review.noOmittedMessage')}
          />
        }
      />
    </Screen>
  );
};
