import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/IconBadge';
import {QueryContent} from '../../components/layout/QueryContent';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {RowGroup} from '../../components/RowGroup';
import {EmptyState} from '../../components/states/EmptyState';
import {useListRegistryQuery} from '../../network/registryApi';
import type {ScreenProps} from '../../routes/stack';
import {
  useRegistryOptions,
  type RegistryOption,
} from '../../shared/hooks/useRegistryOptions';
import {REGISTRY_ICONS} from './registryIcons';
import {RegistrySheet} from './RegistrySheet';

export const RegistryScreen = ({route}: ScreenProps<'Registry'>) => {
  const {kind} = route.params;
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const query = useListRegistryQuery(kind, {refetchOnMountOrArgChange: true});
  const options = useRegistryOptions(kind);

  const renderRow = ({entry, label, description}: RegistryOption) => (
    <ListRow
      key={entry.id}
      leading={
        <IconBadge
          icon={REGISTRY_ICONS[kind]}
          tone={entry.active ? 'action' : 'neutral'}
        />
      }
      title={label}
      subtitle={description}
      trailing={
        !entry.active && <Badge tone="neutral" label={t('registry.inactive')} />
      }
      onPress={() =>
        openOverlay(close => (
          <RegistrySheet kind={kind} entry={entry} onClose={close} />
        ))
      }
    />
  );

  return (
    <Screen
      title={t(`registry.${kind}.title`)}
      footer={
        <Button
          icon={Plus}
          label={t(`registry.${kind}.add`)}
          onPress={() =>
            openOverlay(close => <RegistrySheet kind={kind} onClose={close} />)
          }
        />
      }>
      <QueryContent query={query}>
        {() =>
          options.length === 0 ? (
            <EmptyState
              icon={REGISTRY_ICONS[kind]}
              title={t(`registry.${kind}.emptyTitle`)}
              message={t(`registry.${kind}.emptyMessage`)}
            />
          ) : (
            <Card>
              <RowGroup fillsCard>{options.map(renderRow)}</RowGroup>
            </Card>
          )
        }
      </QueryContent>
    </Screen>
  );
};
