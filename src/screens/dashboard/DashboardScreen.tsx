import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {FIGURES} from '../../../domain/api/reports';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ReportFilters} from '../../components/filters/ReportFilters';
import {QueryContent} from '../../components/layout/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {MoneyText} from '../../components/MoneyText';
import {EmptyState} from '../../components/states/EmptyState';
import {useGetDashboardQuery} from '../../network/reportsApi';
import {useFormat} from '../../shared/hooks/useFormat';
import {useReportQuery} from '../../shared/hooks/useReportQuery';
import {useAddGuide} from '../guides/useAddGuide';

export const DashboardScreen = () => {
  const {t} = useTranslation();
  const {formatRate} = useFormat();
  const addGuide = useAddGuide();
  const query = useGetDashboardQuery(useReportQuery());
  return (
    <Screen title={t('tabs.dashboard')} isRoot toolbar={<ReportFilters />}>
      <QueryContent query={query}>
        {dashboard =>
          dashboard.hasGuides ? (
            FIGURES.map(figure => (
              <Card key={figure} title={t(`figures.${figure}`)}>
                <AppText testID={`figure-${figure}`}>
                  <MoneyText variant="title" amount={dashboard[figure]} />{' '}
                  {figure === 'rejected' && formatRate(dashboard.rejectionRate)}
                </AppText>
              </Card>
            ))
          ) : (
            <EmptyState
              icon={FileText}
              title={t('guides.emptyTitle')}
              message={t('guides.emptyMessage')}
              action={{icon: Plus, label: t('guides.add'), onPress: addGuide}}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
};
