import {StyleSheet, View} from 'react-native';
import {colors, spacing, type Tone} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button, type ButtonProps} from '../Button';
import {Card} from '../Card';
import type {Icon} from '../icon';
import {IconBadge} from '../IconBadge';

interface EmptyStateProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export const EmptyState = ({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps) => (
  <Card style={styles.card}>
    <IconBadge icon={icon} tone={tone} size={64} />
    <View style={styles.text}>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center" color={colors.textSecondary}>
        {message}
      </AppText>
    </View>
    {action && <Button {...action} style={styles.action} />}
  </Card>
);

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.lg, paddingVertical: 32},
  text: {gap: spacing.xs, width: '100%', maxWidth: 300},
  action: {minWidth: 160, maxWidth: '100%'},
});
