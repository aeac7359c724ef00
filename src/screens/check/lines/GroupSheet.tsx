import {useTranslation} from 'react-i18next';
import type {LineGroup} from '../../../../domain/api/statements';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/overlay/Sheet';
import {RowGroup} from '../../../components/RowGroup';
import {LineDetails} from './LineDetails';
import {useLineText} from './useLineText';

/** A sheet is not virtualized, and a wrong guide column can put a whole file in one group. */
const MAX_LINE_COUNT = 200;

interface GroupSheetProps {
  group: LineGroup;
  onOpenGuide: (guideId: string) => void;
  onClose: () => void;
}

/** Lists a group's lines. */
export const GroupSheet = ({group, onOpenGuide, onClose}: GroupSheetProps) => {
  const {t} = useTranslation();
  const {getGroupTitle, describeGroup} = useLineText();
  const {guide, lines} = group;
  const footer = guide && (
    <Button
      variant="secondary"
      label={t('check.actions.openGuide')}
      onPress={() => {
        onClose();
        onOpenGuide(guide.id);
      }}
    />
  );
  return (
    <Sheet
      title={getGroupTitle(group)}
      subtitle={describeGroup(group)}
      footer={footer}
      onClose={onClose}>
      <RowGroup>
        {lines.slice(0, MAX_LINE_COUNT).map(line => (
          <LineDetails key={line.id} line={line} />
        ))}
      </RowGroup>
      {lines.length > MAX_LINE_COUNT && (
        <AppText variant="caption">
          {t('check.lines.more', {count: lines.length - MAX_LINE_COUNT})}
        </AppText>
      )}
    </Sheet>
  );
};
