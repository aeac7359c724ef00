import CalendarOff from 'lucide-react-native/icons/calendar-off';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {toCents} from '../../../domain/money';
import {Notice} from '../../components/Notice';
import {EmptyState} from '../../components/states/EmptyState';
import type {DashboardResult} from '../../network/dashboardApi';
import {useFormat} from '../../shared/hooks/useFormat';
import {useAddGuide} from '../guides/useAddGuide';
import {AgingCard} from './cards/AgingCard';
import {AgreementChartCard} from './cards/AgreementChartCard';
import {AttentionCard} from './cards/AttentionCard';
import {BillingCard} from './cards/BillingCard';
import {BreakdownCards} from './cards/BreakdownCards';
import {CashFlowCard} from './cards/CashFlowCard';
import {FigureCards} from './cards/FigureCards';
import {PayersCard} from './cards/PayersCard';
import {PayerTermsCard} from './cards/PayerTermsCard';
import {RateTrendCard} from './cards/RateTrendCard';
import {ReasonsCard} from './cards/ReasonsCard';

/** Memoized, so that a refetch with unchanged figures does not redraw the charts. */
export const DashboardCards = memo((props: DashboardResult) => {
  const {dashboard, query} = props;
  const {t} = useTranslation();
  const {formatInlinePeriod} = useFormat();
  const addGuide = useAddGuide();

  if (!dashboard.hasGuides) {
    return (
      <EmptyState
        icon={FileText}
        title={t('guides.emptyTitle')}
        message={t('guides.emptyMessage')}
        action={{icon: Plus, label: t('guides.add'), onPress: addGuide}}
      />
    );
  }
  const isPayerPage = query.agreementId !== undefined;
  const isEmptyPeriod =
    dashboard.billedCount === 0 && toCents(dashboard.received) === 0;
  return (
    <>
      <FigureCards {...props} />
      {isEmptyPeriod && (
        <Notice
          tone="info"
          icon={CalendarOff}
          message={t('dashboard.emptyPeriod', {
            period: formatInlinePeriod(query),
          })}
        />
      )}
      {isPayerPage && <PayerTermsCard {...props} />}
      <AttentionCard {...props} />
      {!isPayerPage && <AgreementChartCard {...props} />}
      <AgingCard {...props} />
      <BillingCard {...props} />
      <RateTrendCard {...props} />
      <ReasonsCard {...props} />
      {isPayerPage ? <BreakdownCards {...props} /> : <PayersCard {...props} />}
      <CashFlowCard {...props} />
    </>
  );
});
