import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Batch, LineGroup} from '../../../../domain/api/statements';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import type {Icon} from '../../../components/icon';
import {useOverlay} from '../../../components/overlay/OverlayProvider';
import {TextButton} from '../../../components/TextButton';
import {Touchable} from '../../../components/Touchable';
import {layout} from '../../../styles/layout';
import {colors, sizes, spacing, tones} from '../../../styles/theme';
import {RESULT_TONES} from '../resultTones';
import {GroupSheet} from './GroupSheet';
import {getActiveLines} from './lineGroups';
import {SuggestionBox} from './SuggestionBox';
import {useGroupActions} from './useGroupActions';
import {useLineText} from './useLineText';

interface NoteProps {
  icon: Icon;
  color: string;
  text: string;
  explanation?: string;
}

const Note = ({icon: NoteIcon, color, text, explanation}: NoteProps) => (
  <View style={styles.note}>
    <NoteIcon size={16} color={color} />
    <AppText variant="captionStrong" color={color} style={layout.fill}>
      {text}
      {explanation !== undefined && (
        <AppText
          variant="caption"
          color={colors.text}>{` ${explanation}`}</AppText>
      )}
    </AppText>
  </View>
);

/** One guide's lines: their result, why they are held, and what the user can decide. */
export const GroupRow = ({batch, group}: {batch: Batch; group: LineGroup}) => {
  const {t} = useTranslation();
  const openOverlay = useOverlay();
  const {getGroupTitle, describeGroup, describeReasons, describeDecisions} =
    useLineText();
  const {buttons, openGuide, linkGuide} = useGroupActions(batch, group);
  const {result, hold, suggestions, lines} = group;
  const activeLines = getActiveLines(group);
  const title = getGroupTitle(group);
  const reasons = describeReasons(activeLines);
  const decisions = describeDecisions(
    activeLines.length > 0 ? activeLines : lines,
  );

  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.row, buttons.length > 0 && styles.withButtons]}>
      <Touchable
        style={styles.summary}
        onPress={() =>
          openOverlay(close => (
            <GroupSheet group={group} onOpenGuide={openGuide} onClose={close} />
          ))
        }>
        <View style={styles.heading}>
          <AppText variant="label" numberOfLines={2} style={layout.fill}>
            {title}
          </AppText>
          <Badge
            tone={RESULT_TONES[result]}
            label={t(`check.results.${result}`)}
          />
        </View>
        <AppText variant="caption">{describeGroup(group)}</AppText>
        {reasons !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {reasons}
          </AppText>
        )}
      </Touchable>
      {decisions !== '' && (
        <Note icon={CircleCheck} color={colors.success} text={decisions} />
      )}
      {hold && suggestions.length === 0 && (
        <Note
          icon={CirclePause}
          color={tones.info.foreground}
          text={t('check.holds.held')}
          explanation={t(`check.holds.${group.isReleasable ? 'ended' : hold}`)}
        />
      )}
      {suggestions.map(suggestion => (
        <SuggestionBox
          key={suggestion.guide.id}
          suggestion={suggestion}
          onLink={linkGuide}
          onOpen={openGuide}
        />
      ))}
      {buttons.length > 0 && (
        <View style={[layout.wrappingRow, styles.buttons]}>
          {buttons.map(button => (
            <TextButton key={`${group.id} ${button.label}`} {...button} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.sm},
  withButtons: {paddingBottom: 0},
  summary: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  heading: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  note: {flexDirection: 'row', gap: 6},
  buttons: {columnGap: spacing.xl, marginTop: -spacing.xs},
});
