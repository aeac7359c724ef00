import type {LineResult} from '../../../domain/matching/types';
import type {Tone} from '../../styles/theme';

export const RESULT_TONES: Record<LineResult, Tone> = {
  matched: 'success',
  differs: 'warning',
  rejected: 'danger',
  notFound: 'neutral',
};
