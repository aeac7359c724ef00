import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import type {Organization} from '../../../domain/api/organizations';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {QueryContent} from '../../components/layout/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useListOrganizationsQuery} from '../../network/organizationsApi';
import type {ScreenProps} from '../../routes/stack';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {
  organizationSelected,
  selectOrganization,
} from '../../shared/redux/sessionSlice';
import {ROUTES} from '../../shared/utils/routes';
import {AccountCard} from '../more/AccountCard';
import {CreateOrganizationScreen} from './CreateOrganizationScreen';
import {JoinCard} from './JoinCard';

export const OrganizationsScreen = ({
  navigation,
}: ScreenProps<'Organizations'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const currentOrganization = useAppSelector(selectOrganization);
  const query = useListOrganizationsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  if (query.currentData?.length === 0) {
    return <CreateOrganizationScreen />;
  }

  const renderRow = (organization: Organization) => {
    const isCurrent = organization.id === currentOrganization?.id;
    return (
      <ListRow
        key={organization.id}
        leading={<Avatar name={organization.name} />}
        title={organization.name}
        subtitle={t(`organizations.roles.${organization.role}`)}
        trailing={
          isCurrent && (
            <Badge tone="action" label={t('organizations.current')} />
          )
        }
        onPress={() =>
          isCurrent
            ? navigation.goBack()
            : dispatch(organizationSelected(organization))
        }
      />
    );
  };

  return (
    <Screen
      title={t('organizations.choose')}
      isRoot={!currentOrganization}
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('organizations.create')}
          onPress={() => navigation.navigate(ROUTES.CreateOrganization)}
        />
      }>
      <QueryContent query={query}>
        {organizations => (
          <>
            <Card>
              <RowGroup fillsCard>{organizations.map(renderRow)}</RowGroup>
            </Card>
            <JoinCard />
            {!currentOrganization && <AccountCard />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
