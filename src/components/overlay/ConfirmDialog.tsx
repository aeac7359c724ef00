import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, radii, shadows, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../layout/ButtonRow';
import {Backdrop} from './Backdrop';
import {useOverlayTransition} from './OverlayLayer';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) => {
  const {t} = useTranslation();
  const opacity = useOverlayTransition();
  return (
    <View style={[layout.fill, layout.centered, styles.container]}>
      <Backdrop onDismiss={() => onAnswer(false)} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, {opacity}]}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.message}>
          {message}
        </AppText>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {padding: spacing.lg},
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  message: {marginBottom: spacing.md},
});
