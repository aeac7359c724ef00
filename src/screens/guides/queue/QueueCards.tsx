import MessageSquare from 'lucide-react-native/icons/message-square';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  containsTerms,
  splitSearchTerms,
} from '../../../../domain/api/suggestions';
import {Card} from '../../../components/Card';
import {FieldMessage} from '../../../components/form/Field';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import {RowGroup} from '../../../components/RowGroup';
import {useAppNavigation} from '../../../routes/stack';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useAppSelector} from '../../../shared/redux/hooks';
import {
  selectOrganizationQueue,
  type QueuedDraft,
  type QueuedNote,
  type QueueEntry,
} from '../../../shared/redux/queueSlice';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {ROUTES} from '../../../shared/utils/routes';
import {spacing} from '../../../styles/theme';
import {useDraftSummary} from './useDraftSummary';

const COLLAPSED_ROW_COUNT = 3;

const DraftRow = ({draft}: {draft: QueuedDraft}) => {
  const navigation = useAppNavigation();
  const {formatShortDate} = useFormat();
  const summary = useDraftSummary(draft);
  return (
    <ListRow
      title={summary.patientName}
      subtitle={joinDetails(
        summary.number,
        summary.agreementName,
        formatShortDate(summary.serviceDate),
      )}
      trailing={<MoneyText amount={summary.billedTotal} />}
      onPress={() =>
        navigation.navigate(ROUTES.GuideDetail, {guideId: draft.guideId})
      }
    />
  );
};

const NoteRow = ({note}: {note: QueuedNote}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDateTime} = useFormat();
  return (
    <ListRow
      leading={<IconBadge icon={MessageSquare} />}
      title={t('offline.noteOnGuide', {number: note.guideNumber})}
      subtitle={formatDateTime(note.createdAt)}
      onPress={() => navigation.navigate(ROUTES.Notes, {guideId: note.guideId})}
    />
  );
};

interface QueueCardProps {
  title: string;
  hint: string;
  entries: QueueEntry[];
}

const QueueCard = ({title, hint, entries}: QueueCardProps) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length === 0) {
    return null;
  }
  const toggleAction = {
    label: isExpanded
      ? t('offline.showFewer')
      : t('offline.showAll', {total: entries.length}),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Card
      title={title}
      subtitle={hint}
      action={entries.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}>
      <RowGroup>
        {(isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT)).map(
          entry => (
            <View key={entry.id}>
              {entry.kind === 'draft' ? (
                <DraftRow draft={entry} />
              ) : (
                <NoteRow note={entry} />
              )}
              {entry.error && (
                <View style={styles.error}>
                  <FieldMessage error={getErrorMessage(entry.error)} />
                </View>
              )}
            </View>
          ),
        )}
      </RowGroup>
    </Card>
  );
};

const getSearchableText = (entry: QueueEntry) =>
  entry.kind === 'draft'
    ? `${entry.fields.patientName} ${entry.fields.number}`
    : entry.guideNumber;

/** The queued drafts and notes that match `searchText`, newest first. */
export const QueueCards = ({searchText}: {searchText: string}) => {
  const {t} = useTranslation();
  const terms = splitSearchTerms(searchText);
  const entries = useAppSelector(selectOrganizationQueue)
    .filter(entry => containsTerms(getSearchableText(entry), terms))
    .reverse();
  return (
    <>
      <QueueCard
        title={t('offline.needsAttention')}
        hint={t('offline.needsAttentionHint')}
        entries={entries.filter(entry => entry.error)}
      />
      <QueueCard
        title={t('offline.waiting')}
        hint={t('offline.waitingHint')}
        entries={entries.filter(entry => !entry.error)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  error: {marginTop: -spacing.sm, paddingBottom: spacing.md},
});
