import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FIGURES, type Figure} from '../../../../domain/api/reports';
import {toCents} from '../../../../domain/money';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ColumnChart} from '../../../components/charts/ColumnChart';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useAppNavigation} from '../../../routes/stack';
import {ROUTES} from '../../../shared/utils/routes';
import {colors, figureColors} from '../../../styles/theme';
import {useDrillDown} from '../useDrillDown';

export const AgreementChartCard = ({dashboard, query}: DashboardResult) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {openGuides} = useDrillDown(query);
  const [selectedFigure, setSelectedFigure] = useState<Figure>();
  const figure =
    selectedFigure ??
    FIGURES.find(name => toCents(dashboard[name]) > 0) ??
    'received';

  const columns = dashboard.byAgreement
    .filter(row => toCents(row[figure]) > 0)
    .sort((a, b) => toCents(b[figure]) - toCents(a[figure]))
    .map(row => ({
      key: row.agreementId,
      label: row.payerName,
      amount: row[figure],
      color: figureColors[figure],
      onPress: () => openGuides({basis: figure, agreementId: row.agreementId}),
    }));

  return (
    <Card
      title={t('dashboard.byAgreement')}
      subtitle={t('dashboard.byAgreementHint')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate(ROUTES.Payers, {view: 'amounts'}),
      }}>
      <SegmentedControl
        options={FIGURES.map(value => ({value, label: t(`figures.${value}`)}))}
        value={figure}
        onChange={setSelectedFigure}
      />
      {columns.length > 0 ? (
        <ColumnChart key={figure} columns={columns} plotHeight={104} />
      ) : (
        <AppText align="center" color={colors.textSecondary}>
          {t('dashboard.nothingToChart')}
        </AppText>
      )}
    </Card>
  );
};
