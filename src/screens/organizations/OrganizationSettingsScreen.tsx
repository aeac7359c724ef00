import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {organizationSchema} from '../../../domain/api/organizations';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {FormError} from '../../components/form/FormError';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {useToast} from '../../components/overlay/ToastProvider';
import {RowGroup} from '../../components/RowGroup';
import {useUpdateOrganizationMutation} from '../../network/organizationsApi';
import type {ScreenProps} from '../../routes/stack';
import {useSchemaForm} from '../../shared/hooks/useSchemaForm';
import {useUnsavedChangesGuard} from '../../shared/hooks/useUnsavedChangesGuard';
import {useAppDispatch} from '../../shared/redux/hooks';
import {organizationSelected} from '../../shared/redux/sessionSlice';
import {ExitActionsCard} from './ExitActionsCard';
import {OrganizationFields} from './OrganizationFields';
import {useOrganization} from './useOrganization';
import {useRegionalLabels} from './useRegionalLabels';

const ReadOnlySettings = () => {
  const {t} = useTranslation();
  const {name, taxId, currency, timeZone} = useOrganization();
  const {currencies, timeZones} = useRegionalLabels({currency, timeZone});
  return (
    <Card title={name} subtitle={t('organizations.readOnlyHint')}>
      <RowGroup>
        {taxId && <DetailRow label={t('organizations.taxId')} value={taxId} />}
        <DetailRow
          label={t('organizations.currency')}
          value={currencies[currency]}
        />
        <DetailRow
          label={t('organizations.timeZone')}
          value={timeZones[timeZone]}
        />
      </RowGroup>
    </Card>
  );
};

export const OrganizationSettingsScreen = ({
  navigation,
}: ScreenProps<'OrganizationSettings'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [updateOrganization] = useUpdateOrganizationMutation();
  const {name, taxId, currency, timeZone, hasGuides, role} = useOrganization();
  const settings = useMemo(
    () => ({name, taxId: taxId ?? '', currency, timeZone}),
    [name, taxId, currency, timeZone],
  );
  const {control, formState, reset, createSubmitHandler} = useSchemaForm(
    organizationSchema,
    settings,
  );
  const disableGuard = useUnsavedChangesGuard(
    Object.keys(formState.dirtyFields).length > 0,
  );

  // Unedited fields follow another owner's changes, so that a save does not revert them.
  useEffect(() => reset(settings, {keepDirtyValues: true}), [reset, settings]);

  const handleSubmit = createSubmitHandler(async values => {
    const changes = hasGuides ? {...values, currency} : values;
    dispatch(organizationSelected(await updateOrganization(changes).unwrap()));
    showToast(t('organizations.saved'));
    disableGuard();
    navigation.goBack();
  });

  const isOwner = role === 'owner';
  const footer = isOwner && (
    <>
      <FormError control={control} />
      <Button label={t('common.save')} onPress={handleSubmit} />
    </>
  );
  return (
    <Screen title={t('organizations.settings')} footer={footer}>
      <ScrollContent>
        {isOwner ? (
          <Card>
            <OrganizationFields
              control={control}
              fixedCurrency={hasGuides ? currency : undefined}
            />
          </Card>
        ) : (
          <ReadOnlySettings />
        )}
        <ExitActionsCard />
      </ScrollContent>
    </Screen>
  );
};
