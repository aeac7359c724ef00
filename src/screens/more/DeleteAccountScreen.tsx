import UserX from 'lucide-react-native/icons/user-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {QueryContent} from '../../components/layout/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {useToast} from '../../components/overlay/ToastProvider';
import {useConfirm} from '../../components/overlay/useConfirm';
import {useListSolelyOwnedOrganizationsQuery} from '../../network/organizationsApi';
import {
  deleteAccount,
  type OwnershipDecision,
} from '../../shared/redux/deleteAccount';
import {useAppDispatch} from '../../shared/redux/hooks';
import {colors} from '../../styles/theme';
import {OwnershipCard} from './OwnershipCard';

export const DeleteAccountScreen = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const query = useListSolelyOwnedOrganizationsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [decisionsById, setDecisionsById] = useState<
    Record<string, OwnershipDecision | undefined>
  >({});

  const organizations = query.currentData ?? [];
  const decisions = organizations.flatMap(({id}) => decisionsById[id] ?? []);
  const undecided = organizations.find(({id}) => !decisionsById[id]);

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: t('deleteAccount.confirmTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteAccount(decisions));
      showToast(t('deleteAccount.deleted'));
    }
  };

  const footer = (
    <>
      {undecided && (
        <AppText variant="caption" align="center">
          {t('deleteAccount.undecided', {name: undecided.name})}
        </AppText>
      )}
      <Button
        variant="destructive"
        label={t('deleteAccount.action')}
        disabled={!query.currentData || undecided !== undefined}
        onPress={handleDelete}
      />
    </>
  );
  return (
    <Screen title={t('deleteAccount.action')} footer={footer}>
      <QueryContent query={query}>
        {() => (
          <>
            <Card>
              <IconBadge icon={UserX} tone="danger" size={48} />
              <AppText variant="large">
                {t('deleteAccount.consequence')}
              </AppText>
              <AppText color={colors.textSecondary}>
                {t('deleteAccount.recordsRemain')}
              </AppText>
            </Card>
            {organizations.map(organization => (
              <OwnershipCard
                key={organization.id}
                organization={organization}
                onChange={decision =>
                  setDecisionsById(current => ({
                    ...current,
                    [organization.id]: decision,
                  }))
                }
              />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
