import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {FiguresRow} from '../../../components/FiguresRow';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {useDrillDown} from '../useDrillDown';
import {RankedRow} from './RankedRow';

/** One agreement's most rejected procedures and its split by doctor. */
export const BreakdownCards = ({dashboard, query}: DashboardResult) => {
  const {t} = useTranslation();
  const {formatRate} = useFormat();
  const {openGuides} = useDrillDown(query);
  const {topProcedures = [], byDoctor = []} = dashboard.breakdown ?? {};

  return (
    <>
      {topProcedures.length > 0 && (
        <Card
          title={t('dashboard.topProcedures')}
          subtitle={t('dashboard.topProceduresHint')}>
          <View>
            {topProcedures.map(
              ({procedureCode, description, rejected, rejectionRate}) => {
                const name = description || procedureCode;
                return (
                  <RankedRow
                    key={procedureCode}
                    label={joinDetails(name, formatRate(rejectionRate))}
                    amount={rejected}
                    maxAmount={topProcedures[0].rejected}
                    onPress={() =>
                      openGuides({basis: 'rejected', procedureCode}, name)
                    }
                  />
                );
              },
            )}
          </View>
        </Card>
      )}
      {byDoctor.length > 0 && (
        <Card title={t('dashboard.byDoctor')}>
          <RowGroup>
            {byDoctor.map(row => (
              <FiguresRow
                key={row.doctorId}
                title={row.doctorName}
                figures={row}
                onSelect={basis => openGuides({basis, doctorId: row.doctorId})}
              />
            ))}
          </RowGroup>
        </Card>
      )}
    </>
  );
};
