import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Guide} from '../../../../domain/api/guides';
import {Card} from '../../../components/Card';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {RowGroup} from '../../../components/RowGroup';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useReasonLabel} from '../../../shared/hooks/useReasonLabel';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {findRejectedItem} from '../disputes/findRejectedItem';
import {RejectionPanels} from '../disputes/RejectionPanels';
import {useOnlineAction} from '../useOnlineAction';
import {EntryRow} from './EntryRow';
import {RejectionSheet} from './RejectionSheet';

export const RejectionsCard = ({guide}: {guide: Guide}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const getReasonLabel = useReasonLabel();
  const openOverlay = useOverlay();
  const requireConnection = useOnlineAction();
  const {rejections} = guide;
  const isDraft = guide.status === 'draft';
  if (isDraft && rejections.length === 0) {
    return null;
  }

  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('guideDetail.addRejection'),
    onPress: requireConnection(() =>
      openOverlay(close => <RejectionSheet guide={guide} onClose={close} />),
    ),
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
          <View key={rejection.id}>
            <EntryRow
              guide={guide}
              entry={rejection}
              title={getReasonLabel(rejection)}
              details={joinDetails(
                findRejectedItem(guide, rejection)?.description ||
                  rejection.procedureCode,
                formatShortDate(rejection.rejectedOn),
              )}
            />
            {rejection.voidedAt === null && (
              <RejectionPanels guide={guide} rejection={rejection} />
            )}
          </View>
        ))}
      </RowGroup>
    </Card>
  );
};
