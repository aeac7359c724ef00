import {useTranslation} from 'react-i18next';
import {
  AGE_BUCKETS,
  DUE_WINDOWS,
  getDueRange,
  type AgeBucket,
  type DueWindow,
} from '../../../../domain/aging';
import {Card} from '../../../components/Card';
import {ColumnChart} from '../../../components/charts/ColumnChart';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardResult} from '../../../network/dashboardApi';
import {ageColors} from '../../../styles/theme';
import {useDrillDown} from '../useDrillDown';

export const AgingCard = ({dashboard, query}: DashboardResult) => {
  const {t} = useTranslation();
  const {openGuides} = useDrillDown(query);
  if (dashboard.openCount === 0) {
    return null;
  }

  const openRange = (name: AgeBucket | DueWindow) =>
    openGuides(
      {basis: 'open', ...getDueRange(name, dashboard.today)},
      t(`dashboard.dueRanges.${name}`),
    );
  const columns = AGE_BUCKETS.map(bucket => ({
    key: bucket,
    label: t(`dashboard.ages.${bucket}`),
    amount: dashboard.aging[bucket],
    color: ageColors[bucket],
    onPress: () => openRange(bucket),
  }));

  return (
    <Card title={t('dashboard.aging')} subtitle={t('dashboard.agingHint')}>
      <ColumnChart columns={columns} plotHeight={64} />
      <RowGroup>
        {DUE_WINDOWS.map(name => (
          <ListRow
            key={name}
            title={t(`dashboard.dueRanges.${name}`)}
            trailing={<MoneyText amount={dashboard.due[name]} />}
            onPress={() => openRange(name)}
          />
        ))}
      </RowGroup>
    </Card>
  );
};
