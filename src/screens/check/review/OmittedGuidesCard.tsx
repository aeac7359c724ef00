import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import type {IsoDate} from '../../../../domain/dates';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useListOmittedGuidesInfiniteQuery} from '../../../network/statementsApi';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {ROUTES} from '../../../shared/utils/routes';

export const OmittedGuidesCard = ({
  batchId,
  dueTo,
}: {
  batchId: string;
  dueTo: IsoDate;
}) => {
  const {t} = useTranslation();
  const {formatMoney} = useFormat();
  const navigation = useAppNavigation();
  const total = useListOmittedGuidesInfiniteQuery({batchId, dueTo, limit: 1})
    .currentData?.pages[0].total;
  if (!total?.count) {
    return null;
  }
  return (
    <Card>
      <RowGroup fillsCard>
        <ListRow
          leading={<IconBadge icon={SearchX} tone="warning" />}
          title={t('check.review.omitted', {count: total.count})}
          subtitle={t('check.review.stillOpen', {
            amount: formatMoney(total.amount),
          })}
          onPress={() =>
            navigation.push(ROUTES.OmittedGuides, {batchId, dueTo})
          }
        />
      </RowGroup>
    </Card>
  );
};
