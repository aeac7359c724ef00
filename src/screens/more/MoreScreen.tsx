import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Gavel from 'lucide-react-native/icons/gavel';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useAppNavigation} from '../../routes/stack';
import {ROUTES} from '../../shared/utils/routes';
import {useOrganization} from '../organizations/useOrganization';
import {REGISTRY_ICONS} from '../registry/registryIcons';
import {AccountCard} from './AccountCard';

export const MoreScreen = () => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {name, role} = useOrganization();
  return (
    <Screen title={t('tabs.more')} isRoot>
      <ScrollContent>
        <Card>
          <RowGroup fillsCard>
            {(['doctors', 'companies', 'agreements'] as const).map(kind => (
              <ListRow
                key={kind}
                leading={<IconBadge icon={REGISTRY_ICONS[kind]} />}
                title={t(`registry.${kind}.title`)}
                subtitle={t(`registry.${kind}.summary`)}
                onPress={() => navigate(ROUTES.Registry, {kind})}
              />
            ))}
          </RowGroup>
        </Card>
        <Card>
          <RowGroup fillsCard>
            <ListRow
              leading={<IconBadge icon={Gavel} tone="danger" />}
              title={t('entries.rejections')}
              subtitle={t('more.rejectionsSummary')}
              onPress={() =>
                navigate(ROUTES.Rejections, {filter: {state: 'pending'}})
              }
            />
            <ListRow
              leading={<IconBadge icon={Banknote} tone="success" />}
              title={t('entries.payments')}
              subtitle={t('more.paymentsSummary')}
              onPress={() => navigate(ROUTES.Payments, {filter: {}})}
            />
          </RowGroup>
        </Card>
        <Card title={name} subtitle={t(`organizations.ownRole.${role}`)}>
          <RowGroup>
            <ListRow
              leading={<IconBadge icon={Users} />}
              title={t('members.title')}
              onPress={() => navigate(ROUTES.Members)}
            />
            <ListRow
              leading={<IconBadge icon={Settings} />}
              title={t('organizations.settings')}
              onPress={() => navigate(ROUTES.OrganizationSettings)}
            />
            <ListRow
              leading={<IconBadge icon={ArrowLeftRight} />}
              title={t('organizations.switch')}
              onPress={() => navigate(ROUTES.Organizations)}
            />
          </RowGroup>
        </Card>
        <AccountCard />
      </ScrollContent>
    </Screen>
  );
};
