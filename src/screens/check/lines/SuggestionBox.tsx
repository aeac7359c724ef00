import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Suggestion} from '../../../../domain/api/statements';
import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/TextButton';
import {layout} from '../../../styles/layout';
import {colors, radii, spacing} from '../../../styles/theme';

interface SuggestionBoxProps {
  suggestion: Suggestion;
  onLink: (guideId: string) => unknown;
  onOpen: (guideId: string) => void;
}

export const SuggestionBox = ({
  suggestion: {guide, reasons},
  onLink,
  onOpen,
}: SuggestionBoxProps) => {
  const {t} = useTranslation();
  const explanation = reasons
    .map(reason =>
      t(`check.suggestions.${reason}`, {agreement: guide.agreementName}),
    )
    .join(', ');
  // A guide of another agreement must be moved to this one before a line can pay it.
  const isLinkable = !reasons.includes('otherAgreement');
  const label = t(isLinkable ? 'check.actions.link' : 'check.actions.open');
  return (
    <View style={[layout.row, styles.box]}>
      <View style={styles.text}>
        <AppText>
          {t('check.suggestions.question', {
            number: guide.number,
            patient: guide.patientName,
          })}
        </AppText>
        <AppText variant="caption">
          {explanation.charAt(0).toUpperCase() + explanation.slice(1)}
        </AppText>
      </View>
      <TextButton
        label={label}
        accessibilityLabel={`${label} ${guide.number}`}
        onPress={() => (isLinkable ? onLink(guide.id) : onOpen(guide.id))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.actionTint,
  },
  text: {flex: 1, paddingVertical: spacing.sm},
});
