import Slider from '@react-native-community/slider';
import { readingText } from '@solar-monitor/domain/alertText.js';
import { THRESHOLD_RANGES } from '@solar-monitor/domain/schemas/rule.js';
import { Platform, StyleSheet } from 'react-native';

import { colors, disabledLook, layout, radius } from '../../theme';

const ARROW_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** Sets a threshold in whole units. `onChange` fires all through a drag. */
export function ThresholdSlider({ metric, value, onChange, disabled }) {
  const { min, max } = THRESHOLD_RANGES[metric];

  function stepByKey(event) {
    if (disabled || !(event.key in ARROW_STEPS)) return;
    event.preventDefault();
    onChange(Math.min(max, Math.max(min, Math.round(value) + ARROW_STEPS[event.key])));
  }

  // On the web the library draws its own slider, which has no keyboard support.
  const webProps = Platform.OS === 'web' && {
    tabIndex: 0,
    onKeyDown: stepByKey,
    trackHeight: 6,
    thumbStyle: styles.webThumb,
  };

  // The slider runs from 0, because the library takes a value of 0 for "none", and so the minimum.
  return (
    <Slider
      aria-label="Threshold slider"
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={Math.round(value)}
      aria-valuetext={readingText(metric, value)}
      aria-disabled={disabled}
      maximumValue={max - min}
      step={1}
      value={value - min}
      onValueChange={(steps) => onChange(min + Math.round(steps))}
      disabled={disabled}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.onFill}
      style={[styles.slider, disabled && disabledLook]}
      {...webProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: layout.touch },
  webThumb: { width: 24, height: 24, borderRadius: radius.pill },
});
