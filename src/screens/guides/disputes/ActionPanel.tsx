import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FilterChip} from '../../../components/filters/FilterChip';
import {TextButton} from '../../../components/TextButton';
import {layout} from '../../../styles/layout';
import {colors, radii, spacing, tones, type Tone} from '../../../styles/theme';

export interface PanelAction {
  label: string;
  onPress: () => void;
}

interface ActionPanelProps {
  /** Undefined draws an outline instead of a tint. */
  tone?: Tone;
  actions: PanelAction[];
  /** Secondary actions. */
  links?: PanelAction[];
  children: ReactNode;
}

/** A block under a rejection: its current state, then the next steps. */
export const ActionPanel = ({
  tone,
  actions,
  links = [],
  children,
}: ActionPanelProps) => (
  <View
    style={[
      styles.panel,
      tone ? {backgroundColor: tones[tone].background} : styles.outlined,
    ]}>
    {children}
    <View style={layout.wrappingRow}>
      {actions.map(action => (
        <FilterChip
          key={action.label}
          appearance={tone ? 'plain' : 'selected'}
          opensSheet={false}
          {...action}
        />
      ))}
    </View>
    {links.length > 0 && (
      <View style={[layout.spacedRow, styles.links]}>
        {links.map(link => (
          <TextButton
            key={link.label}
            color={tone && tones[tone].foreground}
            {...link}
          />
        ))}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  outlined: {borderWidth: 1, borderColor: colors.divider},
  links: {marginTop: -spacing.xs, marginBottom: -spacing.sm},
});
