import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useColors } from '@/hooks/use-colors';
import type { Grade } from '@/learning/card';

const FLIP_MS = 220;
const SWIPE_START_PX = 16;
const SWIPE_COMMIT_PX = 80;
const TILT_DEGREES_PER_PX = 0.03;

interface FlipCardProps {
  isFlipped: boolean;
  front: ReactNode;
  back: ReactNode;
  onSwipe: (grade: Grade) => void;
}

/** Animates from `front` to `back` when `isFlipped` is set. A right swipe is Good, a left Again. */
export function FlipCard({ isFlipped, front, back, onSwipe }: FlipCardProps): ReactNode {
  const { success, danger } = useColors();
  const degrees = useSharedValue(0);
  const dragX = useSharedValue(0);

  useEffect(() => {
    dragX.set(0);
    degrees.set(isFlipped ? withTiming(180, { duration: FLIP_MS }) : 0);
  }, [isFlipped, degrees, dragX]);

  const swipe = Gesture.Pan()
    .withTestId('card-swipe')
    .activeOffsetX([-SWIPE_START_PX, SWIPE_START_PX])
    .failOffsetY([-SWIPE_START_PX, SWIPE_START_PX])
    .onUpdate(({ translationX }) => dragX.set(translationX))
    .onEnd(({ translationX }, wasReleased) => {
      dragX.set(withSpring(0));
      if (!wasReleased || Math.abs(translationX) < SWIPE_COMMIT_PX) return;
      scheduleOnRN(onSwipe, translationX > 0 ? 'good' : 'again');
    });

  // The faces swap when the card is edge on, so the back is never drawn mirrored.
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1400 },
      { translateX: dragX.get() },
      { rotateZ: `${dragX.get() * TILT_DEGREES_PER_PX}deg` },
      { rotateY: `${degrees.get() < 90 ? degrees.get() : degrees.get() - 180}deg` },
    ],
  }));
  const frontStyle = useAnimatedStyle(() => ({ opacity: degrees.get() < 90 ? 1 : 0 }));
  const verdictStyle = useAnimatedStyle(() => ({
    borderColor: dragX.get() > 0 ? success : danger,
    opacity: Math.min(1, Math.abs(dragX.get()) / SWIPE_COMMIT_PX),
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.card, cardStyle]}>
        {back}
        <Animated.View style={[styles.overlay, styles.verdict, verdictStyle]} />
        <Animated.View aria-hidden style={[styles.overlay, frontStyle]}>
          {front}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

// NativeWind drops classes on animated views.
const styles = StyleSheet.create({
  card: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  verdict: { borderRadius: 20, borderWidth: 4 },
});
