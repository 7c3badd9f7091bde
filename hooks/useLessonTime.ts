import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { elapsed, setRunning, STOPPED } from '@/domain/round/stopwatch';
import { tick } from '@/lib/clock';
import { isInForeground, onForegroundChange } from '@/lib/foreground';
import { addLessonTime } from '@/store/schoolYear';

/** Adds the time that this screen is in view to the child's day, each time that it leaves the view. */
export function useLessonTime(childId: string): void {
  useFocusEffect(
    useCallback(() => {
      let watch = STOPPED;

      function follow(inView: boolean): void {
        const ms = elapsed(watch, tick());
        watch = setRunning(STOPPED, inView, tick());
        if (ms > 0) addLessonTime(childId, ms);
      }

      follow(isInForeground());
      const stopListening = onForegroundChange(follow);
      return () => {
        stopListening();
        follow(false);
      };
    }, [childId]),
  );
}
