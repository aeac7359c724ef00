import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {MoneyText} from '../../../components/MoneyText';
import {Notice} from '../../../components/Notice';
import {useGetGuideQuery} from '../../../network/guidesApi';
import {useAppNavigation} from '../../../routes/stack';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {isNewDraft, type QueuedDraft} from '../../../shared/redux/queueSlice';
import {ROUTES} from '../../../shared/utils/routes';
import {DetailsCard} from '../detail/DetailsCard';
import {GuideHeaderActions} from '../detail/GuideHeaderActions';
import {GuideHeading} from '../detail/GuideHeading';
import {ItemsCard} from '../detail/ItemsCard';
import {NotesButtonRow} from '../notes/NotesButtonRow';
import {useOnlineAction} from '../useOnlineAction';
import {SyncBadge} from './SyncBadge';
import {useDiscardEntry} from './useDiscardEntry';
import {useDraftSummary} from './useDraftSummary';

/** The detail screen of a draft whose latest input is only on this device. */
export const QueuedDraftDetail = ({draft}: {draft: QueuedDraft}) => {
  const {guideId, error} = draft;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const requireConnection = useOnlineAction();
  const discardEntry = useDiscardEntry();
  const summary = useDraftSummary(draft);
  const savedGuide = useGetGuideQuery(guideId, {
    skip: isNewDraft(draft),
  }).currentData;

  const openEditor = () => navigation.navigate(ROUTES.GuideEdit, {guideId});
  const discardAction = {
    label: t(
      isNewDraft(draft) ? 'offline.discardDraft' : 'offline.discardEdit',
    ),
    icon: Trash,
    isDestructive: true,
    onPress: async () => {
      if (await discardEntry(draft)) {
        navigation.goBack();
      }
    },
  };

  return (
    <Screen
      title={t('guides.numbered', {number: summary.number})}
      actions={
        <GuideHeaderActions
          guideNumber={summary.number}
          menuActions={[discardAction]}
          onEdit={openEditor}
        />
      }
      footer={
        <NotesButtonRow
          guideId={guideId}
          savedNoteCount={savedGuide?.noteCount ?? 0}>
          {error ? (
            <Button label={t('offline.fix')} onPress={openEditor} />
          ) : (
            <Button
              label={t('guides.submit')}
              onPress={requireConnection(openEditor)}
            />
          )}
        </NotesButtonRow>
      }>
      <ScrollContent>
        {error && <Notice message={getErrorMessage(error)} />}
        <Card>
          <GuideHeading guide={summary} badge={<SyncBadge entry={draft} />} />
          <MoneyText
            variant="title"
            align="left"
            amount={summary.billedTotal}
          />
          <AppText variant="caption">
            {t(error ? 'offline.needsAttentionHint' : 'offline.waitingHint')}
          </AppText>
        </Card>
        <ItemsCard items={summary.items} />
        <DetailsCard guide={summary} />
      </ScrollContent>
    </Screen>
  );
};
