import {useWindowDimensions} from 'react-native';
import {sizes} from '../../styles/theme';

/** True on a narrow phone, or when large text leaves as little room. */
export const useIsCompact = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < sizes.minRegularWidth;
};
