import {useTranslation} from 'react-i18next';
import type {Guide} from '../../../../domain/api/guides';
import {Button} from '../../../components/Button';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {PaymentSheet} from './PaymentSheet';
import {SubmitSheet} from './SubmitSheet';

export const GuideFooter = ({guide}: {guide: Guide}) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  if (guide.status === 'draft') {
    return (
      <Button
        label={t('guides.submit')}
        onPress={() =>
          openOverlay(close => <SubmitSheet guide={guide} onClose={close} />)
        }
      />
    );
  }
  return (
    <Button
      label={t('guideDetail.recordPayment')}
      onPress={() =>
        openOverlay(close => <PaymentSheet guide={guide} onClose={close} />)
      }
    />
  );
};
