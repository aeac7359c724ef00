import Hospital from 'lucide-react-native/icons/hospital';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {organizationSchema} from '../../../domain/api/organizations';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormError} from '../../components/form/FormError';
import {TextField} from '../../components/form/TextField';
import {IconBadge} from '../../components/IconBadge';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {useCreateOrganizationMutation} from '../../network/organizationsApi';
import {useAppNavigation} from '../../routes/stack';
import {useSchemaForm} from '../../shared/hooks/useSchemaForm';
import {useAppDispatch} from '../../shared/redux/hooks';
import {organizationSelected} from '../../shared/redux/sessionSlice';
import {colors} from '../../styles/theme';
import {SignedInCard} from './SignedInCard';

export const CreateOrganizationScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isRoot = !useAppNavigation().canGoBack();
  const [createOrganization] = useCreateOrganizationMutation();
  const [id] = useState(() => createUuid());
  const {control, createSubmitHandler} = useSchemaForm(organizationSchema, {
    name: '',
    taxId: '',
  });

  const handleSubmit = createSubmitHandler(async values => {
    const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
    dispatch(
      organizationSelected(
        await createOrganization({...values, id, timeZone}).unwrap(),
      ),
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
        <Card>
          <IconBadge icon={Hospital} size={48} />
          <AppText color={colors.textSecondary}>
            {t('organizations.introduction')}
          </AppText>
          <TextField
            control={control}
            name="name"
            label={t('organizations.name')}
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="taxId"
            label={t('common.taxId')}
            hint={t('common.taxIdHint')}
            autoCapitalize="characters"
          />
        </Card>
        {isRoot && <SignedInCard />}
      </ScrollContent>
    </Screen>
  );
};
