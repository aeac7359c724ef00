import type {GuideListItem} from '../../../../domain/api/lists';
import {RecordRow} from '../../../components/RecordRow';
import {useAppNavigation} from '../../../routes/stack';
import {useFormat} from '../../../shared/hooks/useFormat';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {ROUTES} from '../../../shared/utils/routes';
import {OverdueLabel} from '../OverdueLabel';
import {StatusBadge} from '../StatusBadge';

export const GuideRow = ({guide}: {guide: GuideListItem}) => {
  const navigation = useAppNavigation();
  const {formatShortDate} = useFormat();
  return (
    <RecordRow
      title={guide.patientName}
      details={joinDetails(
        guide.number,
        guide.agreementName,
        formatShortDate(guide.serviceDate),
      )}
      amount={guide.amount}
      status={
        <>
          {guide.overdue && guide.dueDate !== null && (
            <OverdueLabel dueDate={guide.dueDate} openTotal={guide.openTotal} />
          )}
          <StatusBadge status={guide.status} />
        </>
      }
      onPress={() =>
        navigation.navigate(ROUTES.GuideDetail, {guideId: guide.id})
      }
    />
  );
};
