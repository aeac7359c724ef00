import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/layout/ButtonRow';
import {Notice} from '../../../components/Notice';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useAppDispatch, useAppSelector} from '../../../shared/redux/hooks';
import {entryQueued, type QueuedNote} from '../../../shared/redux/queueSlice';
import {selectUser} from '../../../shared/redux/sessionSlice';
import {SyncBadge} from '../queue/SyncBadge';
import {useDiscardEntry} from '../queue/useDiscardEntry';
import {NoteCard} from './NoteCard';

export const QueuedNoteCard = ({note}: {note: QueuedNote}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const discardEntry = useDiscardEntry();
  const authorName = useAppSelector(selectUser)?.name ?? '';
  return (
    <NoteCard note={{...note, authorName}} badge={<SyncBadge entry={note} />}>
      {note.error && (
        <>
          <Notice message={getErrorMessage(note.error)} />
          <ButtonRow>
            <Button
              variant="secondaryDestructive"
              label={t('common.discard')}
              onPress={() => discardEntry(note)}
            />
            <Button
              variant="secondary"
              label={t('common.retry')}
              onPress={() => dispatch(entryQueued({...note, error: null}))}
            />
          </ButtonRow>
        </>
      )}
    </NoteCard>
  );
};
