import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {
  DEFAULT_CURRENCY,
  organizationSchema,
} from '../../../domain/api/organizations';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormError} from '../../components/form/FormError';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {useCreateOrganizationMutation} from '../../network/organizationsApi';
import {useAppNavigation} from '../../routes/stack';
import {useSchemaForm} from '../../shared/hooks/useSchemaForm';
import {useUnsavedChangesGuard} from '../../shared/hooks/useUnsavedChangesGuard';
import {useAppDispatch} from '../../shared/redux/hooks';
import {organizationSelected} from '../../shared/redux/sessionSlice';
import {colors} from '../../styles/theme';
import {AccountCard} from '../more/AccountCard';
import {JoinCard} from './JoinCard';
import {OrganizationFields} from './OrganizationFields';
import {getDeviceTimeZone} from './useRegionalLabels';

export const CreateOrganizationScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isRoot = !useAppNavigation().canGoBack();
  const [createOrganization] = useCreateOrganizationMutation();
  const [id] = useState(() => createUuid());
  const {control, formState, createSubmitHandler} = useSchemaForm(
    organizationSchema,
    {
      name: '',
      taxId: '',
      currency: DEFAULT_CURRENCY,
      timeZone: getDeviceTimeZone(),
    },
  );
  useUnsavedChangesGuard(formState.isDirty);

  const handleSubmit = createSubmitHandler(async values => {
    dispatch(
      organizationSelected(await createOrganization({...values, id}).unwrap()),
    );
  });

  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('organizations.create')} onPress={handleSubmit} />
    </>
  );
  return (
    <Screen title={t('organizations.create')} isRoot={isRoot} footer={footer}>
      <ScrollContent>
        <JoinCard />
        <Card title={t('organizations.new')}>
          <AppText color={colors.textSecondary}>
            {t('organizations.introduction')}
          </AppText>
          <OrganizationFields control={control} />
        </Card>
        {isRoot && <AccountCard />}
      </ScrollContent>
    </Screen>
  );
};
