import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useAsyncPress} from '../../components/useAsyncPress';
import {useAppNavigation} from '../../routes/stack';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectUser} from '../../shared/redux/sessionSlice';
import {ROUTES} from '../../shared/utils/routes';
import {colors} from '../../styles/theme';
import {useSignOut} from '../auth/useSignOut';
import {LanguageRow} from './LanguageRow';

/** The signed-in user's settings, which need no organization. */
export const AccountCard = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const {handlePress: handleSignOut} = useAsyncPress(useSignOut());
  return (
    <Card title={user?.name} subtitle={user?.email}>
      <RowGroup>
        <LanguageRow />
        <ListRow
          leading={<IconBadge icon={LogOut} />}
          title={t('signOut.action')}
          accessoryIcon={null}
          onPress={handleSignOut}
        />
        <ListRow
          leading={<IconBadge icon={UserX} tone="danger" />}
          title={t('deleteAccount.action')}
          titleColor={colors.danger}
          onPress={() => navigation.navigate(ROUTES.DeleteAccount)}
        />
      </RowGroup>
    </Card>
  );
};
