import MessageSquare from 'lucide-react-native/icons/message-square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {v7 as createUuid} from 'uuid';
import {AppText} from '../../../components/AppText';
import {Screen} from '../../../components/layout/Screen';
import {Notice} from '../../../components/Notice';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryStatus} from '../../../components/states/QueryStatus';
import {hasErrorCode} from '../../../network/apiError';
import {useGetGuideQuery, useListNotesQuery} from '../../../network/guidesApi';
import type {ScreenProps} from '../../../routes/stack';
import {useOrganizationId} from '../../../shared/hooks/useOrganizationId';
import {useRefresh} from '../../../shared/hooks/useRefresh';
import {useAppDispatch, useAppSelector} from '../../../shared/redux/hooks';
import {
  entryQueued,
  selectQueuedDraft,
  selectQueuedNotes,
} from '../../../shared/redux/queueSlice';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {layout} from '../../../styles/layout';
import {spacing} from '../../../styles/theme';
import {useListedGuide} from '../useListedGuide';
import {NoteCard} from './NoteCard';
import {NoteComposer} from './NoteComposer';
import {QueuedNoteCard} from './QueuedNoteCard';

export const NotesScreen = ({route}: ScreenProps<'Notes'>) => {
  const {guideId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const organizationId = useOrganizationId();
  const scrollView = useRef<ScrollView>(null);

  const queuedDraft = useAppSelector(state =>
    selectQueuedDraft(state, guideId),
  );
  const queuedNotes = useAppSelector(state =>
    selectQueuedNotes(state, guideId),
  );
  const isLocalGuide = queuedDraft?.base === null;
  const savedGuide = useGetGuideQuery(guideId, {
    skip: isLocalGuide,
  }).currentData;
  const query = useListNotesQuery(guideId, {skip: isLocalGuide});
  const refreshProps = useRefresh(() => isLocalGuide || query.refetch());

  const listedGuide = useListedGuide(guideId);
  const guide = queuedDraft?.fields ?? savedGuide ?? listedGuide;
  // A note whose response was lost is on the server and still in the queue.
  const savedNotes = (query.currentData ?? []).filter(
    note => !queuedNotes.some(queuedNote => queuedNote.id === note.id),
  );
  const hasNoSavedNotes =
    isLocalGuide || (query.currentData?.length ?? savedGuide?.noteCount) === 0;
  const isUnavailable =
    !query.currentData && hasErrorCode(query.error, 'network');

  const addNote = (text: string) =>
    dispatch(
      entryQueued({
        kind: 'note',
        id: createUuid(),
        guideId,
        organizationId,
        guideNumber: guide?.number ?? '',
        text,
        createdAt: new Date().toISOString(),
        error: null,
      }),
    );

  return (
    <Screen
      title={t('notes.title')}
      footer={guide && <NoteComposer onAdd={addNote} />}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refreshProps} />}
        onContentSizeChange={() =>
          scrollView.current?.scrollToEnd({animated: false})
        }
        contentContainerStyle={[layout.column, layout.stack, styles.content]}>
        {guide && (
          <AppText variant="caption">
            {joinDetails(
              guide.patientName,
              t('guides.numbered', {number: guide.number}),
            )}
          </AppText>
        )}
        {!hasNoSavedNotes &&
          (isUnavailable ? (
            <Notice
              tone="warning"
              icon={WifiOff}
              message={t('offline.notesUnavailable')}
            />
          ) : (
            <QueryStatus query={query} />
          ))}
        {hasNoSavedNotes && queuedNotes.length === 0 && (
          <EmptyState
            icon={MessageSquare}
            title={t('notes.emptyTitle')}
            message={t('notes.emptyMessage')}
          />
        )}
        {savedNotes.map(note => (
          <NoteCard key={note.id} note={note} />
        ))}
        {queuedNotes.map(note => (
          <QueuedNoteCard key={note.id} note={note} />
        ))}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
