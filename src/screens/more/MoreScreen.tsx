import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useAppNavigation} from '../../routes/stack';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectOrganization} from '../../shared/redux/sessionSlice';
import {ROUTES} from '../../shared/utils/routes';
import {SignedInCard} from '../organizations/SignedInCard';
import {REGISTRY_ICONS} from '../registry/registryIcons';

export const MoreScreen = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const organization = useAppSelector(selectOrganization);
  return (
    <Screen title={t('tabs.more')} isRoot>
      <ScrollContent>
        <Card title={organization?.name}>
          <RowGroup>
            {(['doctors', 'companies', 'agreements'] as const).map(kind => (
              <ListRow
                key={kind}
                leading={<IconBadge icon={REGISTRY_ICONS[kind]} />}
                title={t(`registry.${kind}.title`)}
                subtitle={t(`registry.${kind}.summary`)}
                onPress={() => navigation.navigate(ROUTES.Registry, {kind})}
              />
            ))}
            <ListRow
              leading={<IconBadge icon={ArrowLeftRight} />}
              title={t('organizations.switch')}
              onPress={() => navigation.navigate(ROUTES.Organizations)}
            />
          </RowGroup>
        </Card>
        <SignedInCard />
      </ScrollContent>
    </Screen>
  );
};
