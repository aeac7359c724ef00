import {useTranslation} from 'react-i18next';
import type {GuideStatus} from '../../../domain/ledger/types';
import {Badge} from '../../components/Badge';
import type {Tone} from '../../styles/theme';

export const STATUS_TONES: Record<GuideStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  partial: 'warning',
  paid: 'success',
  denied: 'danger',
  disputed: 'dispute',
  closed: 'neutral',
};

export const StatusBadge = ({status}: {status: GuideStatus}) => {
  const {t} = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
};
