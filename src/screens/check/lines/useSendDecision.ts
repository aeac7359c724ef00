import {useTranslation} from 'react-i18next';
import type {Batch, DecisionInput} from '../../../../domain/api/statements';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useDecideLinesMutation} from '../../../network/statementsApi';

/** Returns a function that sends a decision on lines of `batch` and confirms it with a toast. */
export const useSendDecision = ({id: batchId}: Batch) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const [decideLines] = useDecideLinesMutation();
  return async (decision: DecisionInput) => {
    await decideLines({batchId, ...decision}).unwrap();
    showToast(t('check.actions.saved'));
  };
};
