import MessageSquare from 'lucide-react-native/icons/message-square';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useAppNavigation} from '../../../routes/stack';
import {useIsCompact} from '../../../shared/hooks/useIsCompact';
import {useAppSelector} from '../../../shared/redux/hooks';
import {selectQueuedNotes} from '../../../shared/redux/queueSlice';
import {joinDetails} from '../../../shared/utils/joinDetails';
import {ROUTES} from '../../../shared/utils/routes';
import {layout} from '../../../styles/layout';

interface NotesButtonRowProps {
  guideId: string;
  savedNoteCount: number;
  /** The screen's main button, which takes the remaining width. */
  children?: ReactNode;
}

export const NotesButtonRow = ({
  guideId,
  savedNoteCount,
  children,
}: NotesButtonRowProps) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const queuedNotes = useAppSelector(state =>
    selectQueuedNotes(state, guideId),
  );
  const noteCount = savedNoteCount + queuedNotes.length;
  return (
    <View style={layout.row}>
      <Button
        variant="secondary"
        icon={isCompact ? undefined : MessageSquare}
        label={joinDetails(
          t('notes.title'),
          noteCount > 0 ? String(noteCount) : null,
        )}
        onPress={() => navigation.navigate(ROUTES.Notes, {guideId})}
        style={!children && layout.fill}
      />
      {children && <View style={layout.fill}>{children}</View>}
    </View>
  );
};
