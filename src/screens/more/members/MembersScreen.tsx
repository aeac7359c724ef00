import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {QueryContent} from '../../../components/layout/QueryContent';
import {Screen} from '../../../components/layout/Screen';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {RowGroup} from '../../../components/RowGroup';
import {useGetTeamQuery} from '../../../network/membersApi';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectUser} from '../../../shared/redux/sessionSlice';
import {useOrganization} from '../../organizations/useOrganization';
import {InviteRow} from './InviteRow';
import {InviteSheet} from './InviteSheet';
import {MemberRow} from './MemberRow';

export const MembersScreen = () => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const organization = useOrganization();
  const userId = useAppSelector(selectUser)?.id;
  const query = useGetTeamQuery({userId}, {refetchOnMountOrArgChange: true});

  const footer = query.currentData?.canManage && (
    <Button
      icon={UserPlus}
      label={t('invites.invite')}
      onPress={() => openOverlay(close => <InviteSheet onClose={close} />)}
    />
  );
  return (
    <Screen title={t('members.title')} footer={footer}>
      <QueryContent query={query}>
        {({members, invites, canManage}) => (
          <>
            <Card
              title={organization.name}
              subtitle={t('members.count', {count: members.length})}>
              <RowGroup>
                {members.map(member => (
                  <MemberRow
                    key={member.userId}
                    member={member}
                    isCurrentUser={member.userId === userId}
                    canManage={canManage}
                  />
                ))}
              </RowGroup>
            </Card>
            {invites.length > 0 && (
              <Card title={t('invites.pending')}>
                <RowGroup>
                  {invites.map(invite => (
                    <InviteRow key={invite.email} invite={invite} />
                  ))}
                </RowGroup>
              </Card>
            )}
            <AppText variant="caption" align="center">
              {t(canManage ? 'members.ownerHint' : 'members.staffHint')}
            </AppText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
