import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {TextButton} from '../../components/TextButton';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectUser} from '../../shared/redux/sessionSlice';
import {useSignOut} from '../auth/useSignOut';

export const SignedInCard = () => {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);
  const requestSignOut = useSignOut();
  return (
    user && (
      <Card>
        <RowGroup fillsCard>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={user.email}
            trailing={
              <TextButton
                label={t('signOut.action')}
                onPress={requestSignOut}
              />
            }
          />
        </RowGroup>
      </Card>
    )
  );
};
