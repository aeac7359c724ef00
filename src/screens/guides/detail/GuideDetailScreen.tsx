import {useTranslation} from 'react-i18next';
import {QueryContent} from '../../../components/layout/QueryContent';
import {Screen} from '../../../components/layout/Screen';
import {hasErrorCode} from '../../../network/apiError';
import {useGetGuideQuery, useListNotesQuery} from '../../../network/guidesApi';
import type {ScreenProps} from '../../../routes/stack';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectQueuedDraft} from '../../../shared/redux/queueSlice';
import {PhotoCard} from '../../capture/viewer/PhotoCard';
import {QueuedDraftDetail} from '../queue/QueuedDraftDetail';
import {useListedGuide} from '../useListedGuide';
import {DetailsCard} from './DetailsCard';
import {GuideFooter} from './GuideFooter';
import {GuideMenu} from './GuideMenu';
import {ItemsCard} from './ItemsCard';
import {ListedGuideDetail} from './ListedGuideDetail';
import {PaymentsCard} from './PaymentsCard';
import {RejectionsCard} from './RejectionsCard';
import {SummaryCard} from './SummaryCard';
import {TimelineCard} from './TimelineCard';

const SavedGuideDetail = ({guideId}: {guideId: string}) => {
  const {t} = useTranslation();
  const query = useGetGuideQuery(guideId);
  const {currentData} = query;
  // Loaded with the guide, so that an opened guide has its notes offline.
  useListNotesQuery(guideId, {skip: !currentData?.noteCount});
  const listedGuide = useListedGuide(guideId);

  if (!currentData && listedGuide && hasErrorCode(query.error, 'network')) {
    return <ListedGuideDetail guide={listedGuide} onRetry={query.refetch} />;
  }
  return (
    <Screen
      title={
        currentData
          ? t('guides.numbered', {number: currentData.number})
          : t('guides.one')
      }
      actions={currentData && <GuideMenu guide={currentData} />}
      footer={currentData && <GuideFooter guide={currentData} />}>
      <QueryContent query={query}>
        {guide => (
          <>
            <SummaryCard guide={guide} />
            <RejectionsCard guide={guide} />
            <ItemsCard items={guide.items} />
            <PaymentsCard guide={guide} />
            <DetailsCard guide={guide} />
            {guide.mediaKey && <PhotoCard mediaKey={guide.mediaKey} />}
            <TimelineCard events={guide.timeline} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};

export const GuideDetailScreen = ({route}: ScreenProps<'GuideDetail'>) => {
  const {guideId} = route.params;
  const queuedDraft = useAppSelector(state =>
    selectQueuedDraft(state, guideId),
  );
  return queuedDraft ? (
    <QueuedDraftDetail draft={queuedDraft} />
  ) : (
    <SavedGuideDetail guideId={guideId} />
  );
};
