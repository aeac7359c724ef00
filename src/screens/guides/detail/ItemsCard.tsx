import {useTranslation} from 'react-i18next';
import type {GuideItemRequest} from '../../../../domain/api/guides';
import {Card} from '../../../components/Card';
import {RowGroup} from '../../../components/RowGroup';
import {ItemRow} from '../ItemRow';

export const ItemsCard = ({items}: {items: GuideItemRequest[]}) => {
  const {t} = useTranslation();
  return (
    <Card
      title={t('guides.items')}
      subtitle={items.length === 0 ? t('guideDetail.noItems') : undefined}>
      <RowGroup>
        {items.map((item, index) => (
          <ItemRow key={index} item={item} />
        ))}
      </RowGroup>
    </Card>
  );
};
