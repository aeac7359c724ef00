import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ReportFilters} from '../../components/filters/ReportFilters';
import {QueryContent} from '../../components/layout/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {RowGroup} from '../../components/RowGroup';
import {EmptyState} from '../../components/states/EmptyState';
import {useGetAgreementReportQuery} from '../../network/reportsApi';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {ReportRow} from './ReportRow';

export const ReportsScreen = () => {
  const {t} = useTranslation();
  const query = useGetAgreementReportQuery(useReportQuery());
  return (
    <Screen title={t('tabs.reports')} isRoot toolbar={<ReportFilters />}>
      <QueryContent query={query}>
        {({rows, totals}) =>
          rows.length === 0 ? (
            <EmptyState
              icon={ChartColumn}
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
            />
          ) : (
            <Card title={t('reports.byAgreement')}>
              <RowGroup>
                {rows.map(row => (
                  <ReportRow
                    key={row.agreementId}
                    title={row.payerName}
                    figures={row}
                  />
                ))}
                <ReportRow title={t('common.total')} figures={totals} />
              </RowGroup>
            </Card>
          )
        }
      </QueryContent>
    </Screen>
  );
};
