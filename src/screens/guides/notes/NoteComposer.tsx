import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_NOTE_LENGTH, noteSchema} from '../../../../domain/api/notes';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Input} from '../../../components/form/Input';
import {useUnsavedChangesGuard} from '../../../shared/hooks/useUnsavedChangesGuard';
import {layout} from '../../../styles/layout';
import {colors} from '../../../styles/theme';

export const NoteComposer = ({onAdd}: {onAdd: (text: string) => void}) => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const length = text.trim().length;
  // The input has no maxLength, which would silently cut off pasted text.
  const isTooLong = length > MAX_NOTE_LENGTH;
  useUnsavedChangesGuard(length > 0);

  const handleAdd = () => {
    onAdd(text.trim());
    setText('');
  };

  return (
    <>
      <Input
        multiline
        label={t('notes.newNote')}
        value={text}
        onChangeText={setText}
        error={
          isTooLong
            ? t('notes.tooLong', {count: length - MAX_NOTE_LENGTH})
            : undefined
        }
        style={styles.input}
      />
      <View style={layout.spacedRow}>
        <AppText
          variant="caption"
          color={isTooLong ? colors.danger : undefined}>
          {t('notes.counter', {length, max: MAX_NOTE_LENGTH})}
        </AppText>
        <Button
          label={t('notes.add')}
          disabled={!noteSchema.safeParse({text}).success}
          onPress={handleAdd}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  input: {minHeight: 68, maxHeight: 132},
});
