import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {QueryContent} from '../../../components/layout/QueryContent';
import {Screen} from '../../../components/layout/Screen';
import {RowGroup} from '../../../components/RowGroup';
import {useGetGuideQuery} from '../../../network/guidesApi';
import type {ScreenProps} from '../../../routes/stack';
import {ItemRow} from '../ItemRow';
import {DetailsCard} from './DetailsCard';
import {GuideFooter} from './GuideFooter';
import {GuideMenu} from './GuideMenu';
import {PaymentsCard} from './PaymentsCard';
import {RejectionsCard} from './RejectionsCard';
import {SummaryCard} from './SummaryCard';
import {TimelineCard} from './TimelineCard';

export const GuideDetailScreen = ({route}: ScreenProps<'GuideDetail'>) => {
  const {t} = useTranslation();
  const query = useGetGuideQuery(route.params.guideId);
  const {currentData} = query;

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
            <Card
              title={t('guides.items')}
              subtitle={
                guide.items.length === 0 ? t('guideDetail.noItems') : undefined
              }>
              <RowGroup>
                {guide.items.map(item => (
                  <ItemRow key={item.id} item={item} />
                ))}
              </RowGroup>
            </Card>
            <PaymentsCard guide={guide} />
            <DetailsCard guide={guide} />
            <TimelineCard events={guide.timeline} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};
