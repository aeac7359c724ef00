import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export const ControlBar = ({children}: {children: ReactNode}) => (
  <View style={[layout.column, layout.row, styles.bar]}>{children}</View>
);

const styles = StyleSheet.create({
  bar: {justifyContent: 'space-evenly', paddingVertical: spacing.lg},
});
