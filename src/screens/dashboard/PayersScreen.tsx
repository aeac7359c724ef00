import Handshake from 'lucide-react-native/icons/handshake';
import {useTranslation} from 'react-i18next';
import type {Dashboard} from '../../../domain/api/dashboard';
import {getTrendPeriod} from '../../../domain/periods';
import {Card} from '../../components/Card';
import {FiguresRow} from '../../components/FiguresRow';
import {ReportFilters} from '../../components/filters/ReportFilters';
import {QueryContent} from '../../components/layout/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {RowGroup} from '../../components/RowGroup';
import {EmptyState} from '../../components/states/EmptyState';
import {
  useGetDashboardQuery,
  type DashboardResult,
} from '../../network/dashboardApi';
import type {ScreenProps} from '../../routes/stack';
import {useFormat} from '../../shared/hooks/useFormat';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {PayerRow} from './PayerRow';
import {useDrillDown} from './useDrillDown';

/** Every agreement, with either its amounts in the period or how it pays. */
export const PayersScreen = ({route}: ScreenProps<'Payers'>) => {
  const {t} = useTranslation();
  const {formatMoney, formatPeriod} = useFormat();
  const query = useReportQuery();
  const result = useGetDashboardQuery(query);
  const {openGuides} = useDrillDown(query);
  const showsAmounts = route.params.view === 'amounts';

  const renderAmounts = (row: Dashboard['byAgreement'][number]) => (
    <FiguresRow
      key={row.agreementId}
      title={row.payerName}
      subtitle={t('totals.open', {amount: formatMoney(row.open)})}
      figures={row}
      onSelect={basis => openGuides({basis, agreementId: row.agreementId})}
      onPress={() => openGuides({basis: 'open', agreementId: row.agreementId})}
    />
  );

  const renderContent = ({
    dashboard: {byAgreement, payers},
  }: DashboardResult) => {
    const rows = showsAmounts
      ? byAgreement.map(renderAmounts)
      : payers.map(payer => <PayerRow key={payer.agreementId} payer={payer} />);
    if (rows.length === 0) {
      return (
        <EmptyState
          icon={Handshake}
          title={t('reports.emptyTitle')}
          message={t('reports.emptyMessage')}
        />
      );
    }
    return (
      <Card title={formatPeriod(showsAmounts ? query : getTrendPeriod(query))}>
        <RowGroup>{rows}</RowGroup>
      </Card>
    );
  };

  return (
    <Screen
      title={t(showsAmounts ? 'dashboard.byAgreement' : 'payers.behavior')}
      toolbar={<ReportFilters />}>
      <QueryContent query={result}>{renderContent}</QueryContent>
    </Screen>
  );
};
