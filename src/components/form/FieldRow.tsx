import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../shared/hooks/useIsCompact';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

/** Puts fields side by side, or stacks them in a compact window. */
export const FieldRow = ({children}: {children: ReactNode}) => {
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? layout.stack : styles.row}>
      {Children.map(Children.toArray(children), field => (
        <View style={!isCompact && layout.fill}>{field}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
});
