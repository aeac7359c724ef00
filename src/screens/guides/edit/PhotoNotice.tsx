import ImageIcon from 'lucide-react-native/icons/image';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useTranslation} from 'react-i18next';
import type {Extraction} from '../../../../domain/api/attachments';
import {Notice} from '../../../components/Notice';
import {useAppNavigation} from '../../../routes/stack';
import {ROUTES} from '../../../shared/utils/routes';

interface PhotoNoticeProps {
  mediaKey: string;
  /** Undefined for a photo that was attached before the form opened. */
  extractionStatus?: Extraction['status'];
  uncertainFieldCount: number;
}

export const PhotoNotice = ({
  mediaKey,
  extractionStatus,
  uncertainFieldCount,
}: PhotoNoticeProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const action = {
    label: t('photo.view'),
    accessibilityLabel: t('photo.viewPhoto'),
    onPress: () => navigation.navigate(ROUTES.Photo, {mediaKey}),
  };

  if (extractionStatus === 'failed') {
    return (
      <Notice tone="warning" message={t('photo.readFailed')} action={action} />
    );
  }
  if (extractionStatus === 'done') {
    const message =
      uncertainFieldCount > 0
        ? t('photo.checkFields', {count: uncertainFieldCount})
        : t('photo.read');
    return (
      <Notice tone="action" icon={ScanText} message={message} action={action} />
    );
  }
  return (
    <Notice
      tone="action"
      icon={ImageIcon}
      message={t('photo.attached')}
      action={action}
    />
  );
};
