import Gavel from 'lucide-react-native/icons/gavel';
import {useTranslation} from 'react-i18next';
import type {RejectionListItem} from '../../../domain/api/lists';
import {REJECTION_STATES} from '../../../domain/ledger/types';
import {ALL_TIME} from '../../../domain/periods';
import {ListFilters} from '../../components/filters/ListFilters';
import {SelectFilter} from '../../components/filters/SelectFilter';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {ListSummary} from '../../components/ListSummary';
import {RecordRow} from '../../components/RecordRow';
import {EmptyState} from '../../components/states/EmptyState';
import {useListReasonsQuery} from '../../network/dashboardApi';
import {useListRejectionsInfiniteQuery} from '../../network/listsApi';
import type {ScreenProps} from '../../routes/stack';
import {useListFilter} from '../../shared/hooks/useListFilter';
import {useReasonLabel} from '../../shared/hooks/useReasonLabel';
import {joinDetails} from '../../shared/utils/joinDetails';
import {ROUTES} from '../../shared/utils/routes';
import {RejectionStateBadge} from './RejectionStateBadge';

export const RejectionsScreen = ({
  route,
  navigation,
}: ScreenProps<'Rejections'>) => {
  const {t} = useTranslation();
  const getReasonLabel = useReasonLabel();
  const [filter, updateFilter] = useListFilter(route.params.filter);
  const query = useListRejectionsInfiniteQuery(filter);
  const {currentData: reasons} = useListReasonsQuery(ALL_TIME);

  const stateOptions = REJECTION_STATES.filter(state => state !== 'voided').map(
    state => ({value: state, label: t(`entries.states.${state}`)}),
  );
  const reasonOptions = (reasons?.rows ?? []).map(reason => ({
    value: reason.reasonKey,
    label: getReasonLabel(reason),
    description: reason.reasonCode ?? undefined,
  }));
  const extraChips = [
    <SelectFilter
      key="state"
      title={t('common.status')}
      allLabel={t('common.allStatuses')}
      options={stateOptions}
      value={filter.state}
      onChange={state => updateFilter({state})}
    />,
    <SelectFilter
      key="reasonKey"
      title={t('entries.reason')}
      allLabel={t('entries.allReasons')}
      options={reasonOptions}
      value={filter.reasonKey}
      onChange={reasonKey => updateFilter({reasonKey})}
    />,
  ];

  const renderRow = (rejection: RejectionListItem) => (
    <RecordRow
      title={getReasonLabel(rejection)}
      subtitle={rejection.patientName}
      details={joinDetails(rejection.guideNumber, rejection.agreementName)}
      maxLineCount={2}
      amount={rejection.amount}
      status={
        <RejectionStateBadge
          state={rejection.state}
          disputeDeadline={rejection.disputeDeadline}
        />
      }
      onPress={() =>
        navigation.navigate(ROUTES.GuideDetail, {guideId: rejection.guideId})
      }
    />
  );

  return (
    <Screen
      title={t('entries.rejections')}
      toolbar={
        <ListFilters
          filter={filter}
          onChange={updateFilter}
          extraChips={extraChips}
        />
      }>
      <PagedList
        query={query}
        renderRow={renderRow}
        header={
          <ListSummary
            total={query.currentData?.pages[0].total}
            unit="rejections"
            basis="rejected"
          />
        }
        emptyState={
          <EmptyState
            icon={Gavel}
            title={t('entries.noRejections')}
            message={t('entries.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
