import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {FiguresRow} from '../../components/FiguresRow';
import {ReportFilters} from '../../components/filters/ReportFilters';
import {QueryContent} from '../../components/layout/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {RowGroup} from '../../components/RowGroup';
import {EmptyState} from '../../components/states/EmptyState';
import {useGetAgreementReportQuery} from '../../network/reportsApi';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {useDrillDown} from '../dashboard/useDrillDown';

export const ReportsScreen = () => {
  const {t} = useTranslation();
  const reportQuery = useReportQuery();
  const query = useGetAgreementReportQuery(reportQuery);
  const {openGuides} = useDrillDown(reportQuery);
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
                  <FiguresRow
                    key={row.agreementId}
                    title={row.payerName}
                    figures={row}
                    onSelect={basis =>
                      openGuides({basis, agreementId: row.agreementId})
                    }
                  />
                ))}
                <FiguresRow
                  title={t('common.total')}
                  figures={totals}
                  onSelect={basis => openGuides({basis})}
                />
              </RowGroup>
            </Card>
          )
        }
      </QueryContent>
    </Screen>
  );
};
