import {colors} from '../../styles/theme';
import type {Icon} from '../icon';
import {IconBadge} from '../IconBadge';
import {ListRow} from '../ListRow';
import {RowGroup} from '../RowGroup';
import {useAsyncPress} from '../useAsyncPress';
import {Sheet} from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: Icon;
  isDestructive?: boolean;
  /** A rejected promise is shown as a toast. */
  onPress: () => unknown;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  actions: MenuAction[];
  onClose: () => void;
}

const MenuRow = ({
  action,
  onClose,
}: {
  action: MenuAction;
  onClose: () => void;
}) => {
  const {handlePress} = useAsyncPress(() => {
    onClose();
    return action.onPress();
  });
  return (
    <ListRow
      title={action.label}
      titleColor={action.isDestructive ? colors.danger : undefined}
      subtitle={action.description}
      leading={
        <IconBadge
          icon={action.icon}
          tone={action.isDestructive ? 'danger' : 'action'}
        />
      }
      accessoryIcon={null}
      onPress={handlePress}
    />
  );
};

export const MenuSheet = ({actions, ...sheetProps}: MenuSheetProps) => (
  <Sheet {...sheetProps}>
    <RowGroup>
      {actions.map(action => (
        <MenuRow
          key={action.label}
          action={action}
          onClose={sheetProps.onClose}
        />
      ))}
    </RowGroup>
  </Sheet>
);
