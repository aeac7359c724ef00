import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createDeletionSchema,
  type SolelyOwnedOrganization,
} from '../../../domain/api/organizations';
import {Card} from '../../components/Card';
import {Input} from '../../components/form/Input';
import {PickerField} from '../../components/form/PickerField';
import {Notice} from '../../components/Notice';
import {useOverlay} from '../../components/overlay/OverlayProvider';
import {SelectSheet} from '../../components/overlay/SelectSheet';
import type {OwnershipDecision} from '../../shared/redux/deleteAccount';

/** The value of the option that deletes the organization. Every other value is a member's user id. */
const DELETE_OPTION = 'delete';

interface OwnershipCardProps {
  organization: SolelyOwnedOrganization;
  /** Receives undefined while the decision is incomplete. */
  onChange: (decision: OwnershipDecision | undefined) => void;
}

/** Asks whether an organization is handed over or deleted with its only owner's account. */
export const OwnershipCard = ({
  organization: {id, name, otherMembers},
  onChange,
}: OwnershipCardProps) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const [selectedValue, setSelectedValue] = useState<string>();
  const canHandOver = otherMembers.length > 0;

  const options = [
    ...otherMembers.map(member => ({
      value: member.userId,
      label: t('deleteAccount.handOver', {name: member.name}),
      description: member.email,
    })),
    {value: DELETE_OPTION, label: t('organizations.delete')},
  ];
  const selectOption = (value: string) => {
    if (value !== selectedValue) {
      setSelectedValue(value);
      onChange(value === DELETE_OPTION ? undefined : {id, newOwnerId: value});
    }
  };
  const openSheet = () =>
    openOverlay(close => (
      <SelectSheet
        title={name}
        options={options}
        value={selectedValue}
        onSelect={selectOption}
        onClose={close}
      />
    ));

  const handleNameChange = (confirmName: string) => {
    const {success} = createDeletionSchema(name).safeParse({confirmName});
    onChange(success ? {id, confirmName} : undefined);
  };

  return (
    <Card
      title={name}
      subtitle={t(
        canHandOver ? 'deleteAccount.onlyOwner' : 'deleteAccount.onlyMember',
      )}>
      {canHandOver && (
        <PickerField
          label={t('deleteAccount.decision')}
          valueText={options.find(({value}) => value === selectedValue)?.label}
          onPress={openSheet}
        />
      )}
      {(!canHandOver || selectedValue === DELETE_OPTION) && (
        <>
          <Notice message={t('organizations.deleteWarning')} />
          <Input
            label={t('organizations.confirmName')}
            onChangeText={handleNameChange}
          />
        </>
      )}
    </Card>
  );
};
