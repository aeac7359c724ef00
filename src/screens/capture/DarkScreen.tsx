import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DarkTitleBar} from '../../components/layout/DarkTitleBar';
import {FocusedStatusBar} from '../../components/layout/FocusedStatusBar';
import {colors} from '../../styles/theme';

interface DarkScreenProps {
  title: string;
  /** Shown at the end of the title bar. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A full-screen surround for the camera or a photo. */
export const DarkScreen = ({title, actions, children}: DarkScreenProps) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <FocusedStatusBar barStyle="light-content" />
      <DarkTitleBar title={title} exitKind="close" actions={actions} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.header},
});
