import {useTranslation} from 'react-i18next';
import type {Guide} from '../../../../domain/api/guides';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {RowGroup} from '../../../components/RowGroup';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useReasonLabel} from '../../../shared/hooks/useReasonLabel';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {colors} from '../../../styles/theme';
import {EntryAmount} from './EntryAmount';
import {RejectionSheet} from './RejectionSheet';

export const RejectionsCard = ({guide}: {guide: Guide}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const getReasonLabel = useReasonLabel();
  const openOverlay = useOverlay();
  const {rejections} = guide;
  const isDraft = guide.status === 'draft';
  if (isDraft && rejections.length === 0) {
    return null;
  }

  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('guideDetail.addRejection'),
    onPress: () =>
      openOverlay(close => <RejectionSheet guide={guide} onClose={close} />),
  };
  return (
    <Card
      title={t('guideDetail.rejections')}
      subtitle={
        rejections.length === 0 ? t('guideDetail.noRejections') : undefined
      }
      action={isDraft ? undefined : addAction}>
      <RowGroup>
        {rejections.map(rejection => (
          <ListRow
            key={rejection.id}
            title={getReasonLabel(rejection)}
            subtitle={joinDetails(
              rejection.procedureCode,
              formatShortDate(rejection.rejectedOn),
              rejection.voidedAt && t('guideDetail.voided'),
            )}
            trailing={<EntryAmount entry={rejection} color={colors.danger} />}
          />
        ))}
      </RowGroup>
    </Card>
  );
};
