import {useState, type ReactNode} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';

interface MeasuredViewProps {
  minHeight: number;
  children: (width: number) => ReactNode;
}

/** Renders `children` with the available width, which the charts need in points. */
export const MeasuredView = ({minHeight, children}: MeasuredViewProps) => {
  const [width, setWidth] = useState(0);
  const handleLayout = ({nativeEvent}: LayoutChangeEvent) => {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  };
  return (
    <View onLayout={handleLayout} style={{minHeight}}>
      {width > 0 && children(width)}
    </View>
  );
};
