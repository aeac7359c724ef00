import {useTranslation} from 'react-i18next';
import {DEADLINE_WARNING_DAYS} from '../../../domain/aging';
import type {Rejection} from '../../../domain/api/ledger';
import {countDaysBetween} from '../../../domain/dates';
import type {RejectionState} from '../../../domain/ledger/types';
import {Badge} from '../../components/Badge';
import {useToday} from '../../shared/hooks/useToday';
import type {Tone} from '../../styles/theme';

const STATE_TONES: Record<Exclude<RejectionState, 'pending'>, Tone> = {
  disputed: 'dispute',
  won: 'success',
  partial: 'success',
  recovered: 'success',
  lost: 'neutral',
  accepted: 'neutral',
  voided: 'neutral',
};

/** A rejection's state or, while it is still to be disputed, the time left. */
export const RejectionStateBadge = ({
  state,
  disputeDeadline,
}: Pick<Rejection, 'state' | 'disputeDeadline'>) => {
  const {t} = useTranslation();
  const daysLeft = countDaysBetween(useToday(), disputeDeadline);
  if (state !== 'pending') {
    return (
      <Badge tone={STATE_TONES[state]} label={t(`entries.states.${state}`)} />
    );
  }
  if (daysLeft <= 0) {
    return (
      <Badge
        tone="danger"
        label={t(daysLeft === 0 ? 'entries.lastDay' : 'entries.deadlineMissed')}
      />
    );
  }
  return (
    <Badge
      tone={daysLeft <= DEADLINE_WARNING_DAYS ? 'warning' : 'info'}
      label={t('entries.daysLeft', {count: daysLeft})}
    />
  );
};
