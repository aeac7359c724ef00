import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {
  MenuSheet,
  type MenuAction,
} from '../../../components/overlay/MenuSheet';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {layout} from '../../../styles/layout';

interface GuideHeaderActionsProps {
  guideNumber: string;
  menuActions: MenuAction[];
  onEdit: () => void;
}

export const GuideHeaderActions = ({
  guideNumber,
  menuActions,
  onEdit,
}: GuideHeaderActionsProps) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const openMenu = () =>
    openOverlay(close => (
      <MenuSheet
        title={t('guides.numbered', {number: guideNumber})}
        actions={menuActions}
        onClose={close}
      />
    ));

  return (
    <View style={layout.trailingIcons}>
      <IconButton
        icon={Pencil}
        label={t('guideEdit.editTitle')}
        onPress={onEdit}
      />
      <IconButton
        icon={EllipsisVertical}
        label={t('common.moreActions')}
        onPress={openMenu}
      />
    </View>
  );
};
