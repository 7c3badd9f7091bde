import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useChild } from '@/hooks/useChild';
import { Avatar } from './Avatar';
import type { Mood } from './mouths';

const HOP_MS = 420;

/** The child's avatar, whose face follows the verdict. It hops for joy, unless motion is reduced. */
export function ReactingAvatar({ size, mood }: { size: number; mood?: Mood }): ReactElement {
  const { equipped } = useChild();
  const still = useReducedMotion();
  const [hop] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (mood !== 'delighted' || still) return undefined;
    const animation = Animated.timing(hop, {
      toValue: 1,
      duration: HOP_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => hop.setValue(0);
  }, [mood, still, hop]);

  const scale = hop.interpolate({ inputRange: [0, 0.3, 0.7, 1], outputRange: [1, 1.2, 1.08, 1] });
  const rotate = hop.interpolate({
    inputRange: [0, 0.3, 0.7, 1],
    outputRange: ['0deg', '-9deg', '7deg', '0deg'],
  });
  return (
    <Animated.View
      testID={`avatar-${mood ?? 'calm'}`}
      style={{ transform: [{ scale }, { rotate }] }}
    >
      <Avatar equipped={equipped} size={size} mood={mood} />
    </Animated.View>
  );
}
