import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import type {GuideSummary} from '../../../../domain/api/guides';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {Notice} from '../../../components/Notice';
import {NotesButtonRow} from '../notes/NotesButtonRow';
import {DetailsCard} from './DetailsCard';
import {SummaryCard} from './SummaryCard';

interface ListedGuideDetailProps {
  guide: GuideSummary;
  onRetry: () => unknown;
}

/** The offline detail screen of a guide that is cached only as a list row. */
export const ListedGuideDetail = ({guide, onRetry}: ListedGuideDetailProps) => {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('guides.numbered', {number: guide.number})}
      footer={<NotesButtonRow guideId={guide.id} savedNoteCount={0} />}>
      <ScrollContent>
        <Notice
          tone="warning"
          icon={WifiOff}
          message={t('offline.guideUnavailable')}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
        <SummaryCard guide={guide} />
        <DetailsCard guide={guide} />
      </ScrollContent>
    </Screen>
  );
};
