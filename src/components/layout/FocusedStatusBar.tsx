import {useIsFocused} from '@react-navigation/native';
import {StatusBar, type StatusBarStyle} from 'react-native';

/** Tabs and stacked screens stay mounted, so only the focused one may set the status bar's style. */
export const FocusedStatusBar = ({barStyle}: {barStyle: StatusBarStyle}) =>
  useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
