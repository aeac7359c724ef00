import {View} from 'react-native';
import {layout} from '../styles/layout';
import {AppText} from './AppText';

/** The row count and the total above a list. */
export const ListSummary = ({
  countText,
  totalText,
}: {
  countText: string;
  totalText: string;
}) => (
  <View
    accessible
    role="summary"
    testID="list-summary"
    style={layout.spacedRow}>
    <AppText variant="caption">{countText}</AppText>
    <AppText variant="captionStrong" align="right" style={layout.shrink}>
      {totalText}
    </AppText>
  </View>
);
