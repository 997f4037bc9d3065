import { useEffect, useRef, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

/*
 * What the web build gets in place of react-native-reanimated, which would be a sixth of it. The
 * app uses only endless keyframe animations, and a browser runs those itself.
 */

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

function watchReducedMotion(onChange) {
  reducedMotion.addEventListener('change', onChange);
  return () => reducedMotion.removeEventListener('change', onChange);
}

export const useReducedMotion = () =>
  useSyncExternalStore(watchReducedMotion, () => reducedMotion.matches);

const cssTransform = (moves) =>
  moves
    .flatMap(Object.entries)
    .map(([move, pixels]) => `${move}(${pixels}px)`)
    .join(' ');

const browserKeyframes = (keyframes) =>
  Object.entries(keyframes).map(([percent, { transform, ...rest }]) => ({
    offset: parseFloat(percent) / 100,
    ...(transform && { transform: cssTransform(transform) }),
    ...rest,
  }));

function AnimatedView({ style, ...props }) {
  const {
    animationName,
    animationDuration: duration,
    animationIterationCount: count,
    animationTimingFunction: easing,
    ...still
  } = StyleSheet.flatten(style);
  const element = useRef(null);

  useEffect(() => {
    const timing = { duration, easing, iterations: count === 'infinite' ? Infinity : count };
    const running = [animationName]
      .flat()
      .map((keyframes) => element.current.animate(browserKeyframes(keyframes), timing));
    return () => running.forEach((animation) => animation.cancel());
  }, [animationName, duration, count, easing]);

  return <View {...props} ref={element} style={still} />;
}

export default { View: AnimatedView };
