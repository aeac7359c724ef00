import Building from 'lucide-react-native/icons/building';
import Handshake from 'lucide-react-native/icons/handshake';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {RegistryKind} from '../../../domain/api/registry';
import type {Icon} from '../../components/icon';

export const REGISTRY_ICONS: Record<RegistryKind, Icon> = {
  doctors: Stethoscope,
  companies: Building,
  agreements: Handshake,
};
