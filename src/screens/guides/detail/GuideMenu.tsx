import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Guide} from '../../../../domain/api/guides';
import {IconButton} from '../../../components/IconButton';
import {MenuSheet} from '../../../components/overlay/MenuSheet';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {useToast} from '../../../components/overlay/ToastProvider';
import {useConfirm} from '../../../components/overlay/useConfirm';
import {useDeleteGuideMutation} from '../../../network/guidesApi';
import {useAppNavigation} from '../../../routes/stack';
import {ROUTES} from '../../../shared/utils/routes';
import {spacing} from '../../../styles/theme';

export const GuideMenu = ({guide}: {guide: Guide}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openOverlay = useOverlay();
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteGuide] = useDeleteGuideMutation();

  const handleDelete = async () => {
    if (
      await confirm({
        title: t('guideDetail.deleteTitle'),
        message: t('common.cannotUndo'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      await deleteGuide({guideId: guide.id, version: guide.version}).unwrap();
      showToast(t('guideDetail.deleted'));
      navigation.goBack();
    }
  };

  const actions = [
    {
      label: t('guideDetail.deleteDraft'),
      icon: Trash,
      isDestructive: true,
      onPress: handleDelete,
    },
  ];
  const openMenu = () =>
    openOverlay(close => (
      <MenuSheet
        title={t('guides.numbered', {number: guide.number})}
        actions={actions}
        onClose={close}
      />
    ));

  return (
    <View style={styles.container}>
      <IconButton
        icon={Pencil}
        label={t('guideEdit.editTitle')}
        onPress={() =>
          navigation.navigate(ROUTES.GuideEdit, {guideId: guide.id})
        }
      />
      {guide.status === 'draft' && (
        <IconButton
          icon={EllipsisVertical}
          label={t('common.moreActions')}
          onPress={openMenu}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexDirection: 'row', marginRight: -spacing.md},
});
