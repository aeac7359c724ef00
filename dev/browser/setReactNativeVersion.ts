import {Platform} from 'react-native';

// react-native-web reports version 0.0.0, for which react-native-gifted-charts requires a native
// gradient module. From 0.87 it draws gradients itself.
Platform.constants.reactNativeVersion.minor = 87;
