import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import type {Batch, LineGroup} from '../../../../domain/api/statements';
import type {DecisionKind} from '../../../../domain/matching/types';
import {Card} from '../../../components/Card';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';
import {MoneyText} from '../../../components/MoneyText';
import type {MenuAction} from '../../../components/overlay/MenuSheet';
import {RowGroup} from '../../../components/RowGroup';
import {QueryStatus} from '../../../components/states/QueryStatus';
import {useListLineGroupsInfiniteQuery} from '../../../network/statementsApi';
import {useAppNavigation} from '../../../routes/stack';
import {ROUTES} from '../../../shared/utils/routes';
import {GroupRow} from '../lines/GroupRow';
import {hasDecision} from '../lines/lineGroups';
import {useKindMenu} from '../lines/useKindMenu';

const FIRST_GROUP_COUNT = 6;

const needsAttention = (group: LineGroup) =>
  group.result !== 'matched' || group.hold !== null || hasDecision(group);

/** The first groups in the server's order, which puts those that need a decision first. */
export const FirstLinesCard = ({batch}: {batch: Batch}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useListLineGroupsInfiniteQuery({
    batchId: batch.id,
    limit: FIRST_GROUP_COUNT,
  });
  const groups = query.currentData?.pages[0].items.filter(needsAttention);
  const openLines = () =>
    navigation.push(ROUTES.BatchLines, {batchId: batch.id});

  if (!groups) {
    return <QueryStatus query={query} />;
  }
  if (groups.length === 0) {
    return (
      <Card>
        <RowGroup fillsCard>
          <ListRow
            leading={<IconBadge icon={CheckCheck} tone="success" />}
            title={t('check.review.allMatchedTitle')}
            subtitle={t('check.review.allMatchedHint')}
            onPress={openLines}
          />
        </RowGroup>
      </Card>
    );
  }
  const isUnderReview = batch.status === 'preview' || batch.held.count > 0;
  return (
    <Card
      title={t(isUnderReview ? 'check.review.lookFirst' : 'check.lines.title')}
      action={{label: t('common.seeAll'), onPress: openLines}}>
      <RowGroup>
        {groups.map(group => (
          <GroupRow key={group.id} batch={batch} group={group} />
        ))}
      </RowGroup>
    </Card>
  );
};

/** One row for each kind of undecided line. It is left out while no kind has several lines. */
export const UndecidedCard = ({batch}: {batch: Batch}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openKindMenu = useKindMenu(batch);
  if (!batch.undecided.some(({count}) => count > 1)) {
    return null;
  }

  const createReviewAction = (kind: DecisionKind): MenuAction => ({
    label: t('check.bulk.review'),
    icon: ListChecks,
    onPress: () =>
      navigation.push(ROUTES.BatchLines, {batchId: batch.id, filter: {kind}}),
  });

  return (
    <Card title={t('check.review.decideByKind')}>
      <RowGroup>
        {batch.undecided.map(lines => (
          <ListRow
            key={lines.kind}
            title={t(`check.kinds.${lines.kind}`)}
            subtitle={t('counts.lines', {count: lines.count})}
            trailing={<MoneyText amount={lines.paid} />}
            onPress={() =>
              openKindMenu(lines, [createReviewAction(lines.kind)])
            }
          />
        ))}
      </RowGroup>
    </Card>
  );
};
