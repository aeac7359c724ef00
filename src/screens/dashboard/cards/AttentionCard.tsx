import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Gavel from 'lucide-react-native/icons/gavel';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {getDueRange} from '../../../../domain/aging';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardResult} from '../../../network/dashboardApi';
import {useAppNavigation} from '../../../routes/stack';
import {useIsCompact} from '../../../shared/hooks/useIsCompact';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {ROUTES} from '../../../shared/utils/routes';
import {ANY_DATE, useDrillDown} from '../useDrillDown';

const ROWS = [
  {
    name: 'rejectionsToDispute',
    icon: Gavel,
    tone: 'danger',
    unit: 'rejections',
  },
  {name: 'latePayments', icon: Clock, tone: 'warning', unit: 'guides'},
  {name: 'wonUnpaid', icon: Trophy, tone: 'dispute', unit: 'guides'},
  {name: 'heldLines', icon: ListChecks, tone: 'info', unit: 'lines'},
  {name: 'drafts', icon: FilePen, tone: 'neutral', unit: 'guides'},
] as const;

export const AttentionCard = ({
  dashboard: {attention, today},
  query,
}: DashboardResult) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {openGuides, openRejections} = useDrillDown(query);
  const isCompact = useIsCompact();
  const rows = ROWS.filter(({name}) => attention[name].count > 0);
  if (rows.length === 0) {
    return null;
  }

  const {expiringCount} = attention.rejectionsToDispute;
  const pressHandlers = {
    rejectionsToDispute: () => openRejections({...ANY_DATE, state: 'pending'}),
    latePayments: (title: string) =>
      openGuides(
        {...ANY_DATE, basis: 'open', ...getDueRange('late', today)},
        title,
      ),
    wonUnpaid: (title: string) =>
      openGuides({...ANY_DATE, basis: 'wonUnpaid'}, title),
    heldLines: () => navigation.navigate(ROUTES.Tabs, {screen: ROUTES.Check}),
    drafts: () => openGuides({...ANY_DATE, status: 'draft'}),
  };

  return (
    <Card title={t('dashboard.attention.title')}>
      <RowGroup>
        {rows.map(({name, icon, tone, unit}) => {
          const title = t(`dashboard.attention.${name}`);
          const isExpiring =
            name === 'rejectionsToDispute' && expiringCount > 0;
          return (
            <ListRow
              key={name}
              leading={!isCompact && <IconBadge icon={icon} tone={tone} />}
              title={title}
              subtitle={joinDetails(
                t(`counts.${unit}`, {count: attention[name].count}),
                isExpiring &&
                  t('dashboard.attention.expiring', {count: expiringCount}),
              )}
              trailing={<MoneyText amount={attention[name].amount} />}
              onPress={() => pressHandlers[name](title)}
            />
          );
        })}
      </RowGroup>
    </Card>
  );
};
