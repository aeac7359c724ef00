import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  COLUMN_ROLES,
  DECIMAL_MARKS,
  ENCODINGS,
  type Batch,
  type ColumnMap,
  type ColumnRole,
  type Reading,
} from '../../../../domain/api/statements';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {RowGroup} from '../../../components/RowGroup';
import {TextButton} from '../../../components/TextButton';
import {layout} from '../../../styles/layout';
import {colors} from '../../../styles/theme';
import {ENCODING_NAMES} from './EncodingButtons';
import {SettingRow} from './SettingRow';

export const DECIMAL_MARK_NAMES = {',': 'comma', '.': 'point'} as const;

const MAIN_ROLES: ColumnRole[] = [
  'guideNumber',
  'paidAmount',
  'rejectedAmount',
  'reasonText',
  'procedureCode',
];

export interface MappingProps {
  reading: Reading;
  columnMap: Partial<ColumnMap>;
  onChange: (columnMap: Partial<ColumnMap>) => void;
}

export const ColumnsCard = ({
  batch,
  reading,
  columnMap,
  onChange,
}: MappingProps & {batch: Batch}) => {
  const {t} = useTranslation();
  const [showsAllRoles, setShowsAllRoles] = useState(false);
  const roles = COLUMN_ROLES.filter(
    role => showsAllRoles || MAIN_ROLES.includes(role) || columnMap[role],
  );
  const options = [
    {value: undefined, label: t('check.mapping.notInFile')},
    ...reading.columns.map(({name, sample}) => ({
      value: name,
      label: name,
      description: sample,
    })),
  ];
  const unmappedRejectedColumn = columnMap.rejectedAmount
    ? undefined
    : reading.guessedMap.rejectedAmount;
  const getColor = (role: ColumnRole) => {
    if (!columnMap[role]) {
      return colors.textSecondary;
    }
    return reading.missingRoles.includes(role) ? colors.danger : colors.action;
  };

  return (
    <Card
      title={t('check.mapping.columns')}
      subtitle={t(
        batch.isMappingSaved
          ? 'check.mapping.savedHint'
          : 'check.mapping.guessedHint',
        {name: batch.agreementName},
      )}>
      {unmappedRejectedColumn && (
        <Notice
          tone="warning"
          message={t('check.mapping.unmappedRejections', {
            column: unmappedRejectedColumn,
          })}
          action={{
            label: t('check.mapping.useColumn'),
            onPress: () =>
              onChange({...columnMap, rejectedAmount: unmappedRejectedColumn}),
          }}
        />
      )}
      <RowGroup>
        {roles.map(role => (
          <SettingRow
            key={role}
            title={t(`check.roles.${role}`)}
            options={options}
            value={columnMap[role]}
            valueLabel={columnMap[role]}
            valueColor={getColor(role)}
            onSelect={column => onChange({...columnMap, [role]: column})}
          />
        ))}
        {roles.length < COLUMN_ROLES.length && (
          <View style={layout.row}>
            <TextButton
              label={t('check.mapping.moreColumns')}
              onPress={() => setShowsAllRoles(true)}
            />
          </View>
        )}
      </RowGroup>
    </Card>
  );
};

export const FormatCard = ({
  columnMap,
  onChange,
}: Omit<MappingProps, 'reading'>) => {
  const {t} = useTranslation();
  return (
    <Card
      title={t('check.mapping.format')}
      subtitle={t('check.mapping.decimalMarkHint')}>
      <RowGroup>
        <SettingRow
          title={t('check.mapping.encoding')}
          options={ENCODINGS.map(value => ({
            value,
            label: ENCODING_NAMES[value],
          }))}
          value={columnMap.encoding}
          onSelect={encoding => onChange({...columnMap, encoding})}
        />
        <SettingRow
          title={t('check.mapping.decimalMark')}
          options={DECIMAL_MARKS.map(value => ({
            value,
            label: t(`check.mapping.${DECIMAL_MARK_NAMES[value]}`),
          }))}
          value={columnMap.decimalMark}
          valueLabel={
            columnMap.decimalMark ? undefined : t('check.mapping.fromFile')
          }
          onSelect={decimalMark => onChange({...columnMap, decimalMark})}
        />
      </RowGroup>
    </Card>
  );
};
