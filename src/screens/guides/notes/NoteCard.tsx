import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Note} from '../../../../domain/api/notes';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {useFormat} from '../../../shared/hooks/useFormat';
import {layout} from '../../../styles/layout';

interface NoteCardProps {
  note: Pick<Note, 'authorName' | 'createdAt' | 'text'>;
  badge?: ReactNode;
  children?: ReactNode;
}

export const NoteCard = ({note, badge, children}: NoteCardProps) => {
  const {formatDateTime} = useFormat();
  return (
    <Card testID="note">
      <View style={layout.row}>
        <Avatar name={note.authorName} />
        <View style={layout.fill}>
          <AppText variant="label">{note.authorName}</AppText>
          <View style={layout.wrappingRow}>
            <AppText variant="caption">
              {formatDateTime(note.createdAt)}
            </AppText>
            {badge}
          </View>
        </View>
      </View>
      <AppText variant="large" selectable>
        {note.text}
      </AppText>
      {children}
    </Card>
  );
};
