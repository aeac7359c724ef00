import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {SelectSheet} from '../../components/overlay/SelectSheet';
import {TextButton} from '../../components/TextButton';
import {colors} from '../../styles/theme';
import {SORT_KEYS, type SortOrder} from './reportRows';

interface SortControlProps {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

export const SortControl = ({order, onChange}: SortControlProps) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const openSheet = () =>
    openOverlay(close => (
      <SelectSheet
        title={t('reports.sortTitle')}
        options={SORT_KEYS.map(key => ({
          value: key,
          label: t(`reports.sortKeys.${key}`),
        }))}
        value={order.key}
        onSelect={key => onChange({key, isDescending: key !== 'name'})}
        onClose={close}
      />
    ));

  return (
    <View style={styles.control}>
      <TextButton
        label={t('reports.sortedBy', {key: t(`reports.sortKeys.${order.key}`)})}
        onPress={openSheet}
      />
      <IconButton
        icon={order.isDescending ? ArrowDownWideNarrow : ArrowUpNarrowWide}
        color={colors.action}
        label={t(
          order.isDescending
            ? 'reports.sortAscending'
            : 'reports.sortDescending',
        )}
        onPress={() => onChange({...order, isDescending: !order.isDescending})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  control: {flexDirection: 'row', marginLeft: 'auto'},
});
