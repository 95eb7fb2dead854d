import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { getMillisecondsToMidnight, toDay, type Day } from '../domain/days';
import { useDevice } from './useServices';

/** Timers do not follow a change of the clock or time zone, so the date is also polled. */
const POLL_INTERVAL_MS = 60_000;

interface Today {
  today: Day;
  refreshToday: () => void;
}

/** Tracks the local date: on focus, on resume and at midnight. */
export function useToday(): Today {
  const device = useDevice();
  const [today, setToday] = useState(() => toDay(device.getCurrentTime()));
  const refreshToday = useCallback(
    () => setToday(toDay(device.getCurrentTime())),
    [device],
  );

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function refreshAndSchedule(): void {
        refreshToday();
        timer = setTimeout(
          refreshAndSchedule,
          Math.min(
            getMillisecondsToMidnight(device.getCurrentTime()),
            POLL_INTERVAL_MS,
          ),
        );
      }
      refreshAndSchedule();
      const subscription = AppState.addEventListener('change', refreshToday);
      return () => {
        clearTimeout(timer);
        subscription.remove();
      };
    }, [device, refreshToday]),
  );

  return { today, refreshToday };
}
