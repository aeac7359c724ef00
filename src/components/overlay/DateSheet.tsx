import type {IsoDate} from '../../../domain/dates';
import {Calendar} from '../Calendar';
import {Sheet} from './Sheet';

interface DateSheetProps {
  title: string;
  value?: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

export const DateSheet = ({
  title,
  value,
  onSelect,
  onClose,
}: DateSheetProps) => (
  <Sheet title={title} onClose={onClose}>
    <Calendar
      value={value}
      onChange={date => {
        onClose();
        onSelect(date);
      }}
    />
  </Sheet>
);
