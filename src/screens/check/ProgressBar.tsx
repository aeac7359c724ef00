import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {layout} from '../../styles/layout';
import {colors, radii} from '../../styles/theme';

const SWEEP_DURATION_MS = 1100;

interface ProgressBarProps {
  stage: 'uploading' | 'running' | 'applying' | 'undoing';
  /** From 0 to 1. Without it, the bar sweeps repeatedly. */
  fraction?: number;
}

export const ProgressBar = ({stage, fraction}: ProgressBarProps) => {
  const {t} = useTranslation();
  const [scaleX] = useState(() => new Animated.Value(0));
  const label = t(`check.progress.${stage}`);

  useEffect(() => {
    if (fraction !== undefined) {
      scaleX.setValue(fraction);
      return;
    }
    const sweep = Animated.loop(
      Animated.timing(scaleX, {
        toValue: 1,
        duration: SWEEP_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    sweep.start();
    return () => sweep.stop();
  }, [fraction, scaleX]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={fraction && Math.round(fraction * 100)}
      style={layout.tightStack}>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, {transform: [{scaleX}]}]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 4,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  fill: {flex: 1, transformOrigin: 'left', backgroundColor: colors.action},
});
