import {useTranslation} from 'react-i18next';
import type {Guide} from '../../../../domain/api/guides';
import {Button} from '../../../components/Button';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {NotesButtonRow} from '../notes/NotesButtonRow';
import {useOnlineAction} from '../useOnlineAction';
import {PaymentSheet} from './PaymentSheet';
import {SubmitSheet} from './SubmitSheet';

export const GuideFooter = ({guide}: {guide: Guide}) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const requireConnection = useOnlineAction();
  const isDraft = guide.status === 'draft';
  const ActionSheet = isDraft ? SubmitSheet : PaymentSheet;
  return (
    <NotesButtonRow guideId={guide.id} savedNoteCount={guide.noteCount}>
      <Button
        label={t(isDraft ? 'guides.submit' : 'guideDetail.recordPayment')}
        onPress={requireConnection(() =>
          openOverlay(close => <ActionSheet guide={guide} onClose={close} />),
        )}
      />
    </NotesButtonRow>
  );
};
