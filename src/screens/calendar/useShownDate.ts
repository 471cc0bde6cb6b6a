import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { setLastBooking } from '../../store/slices/lastBookingSlice';
import type { TabScreenProps } from '../../types/navigation';
import { getLocalDate, getLocalMinute } from '../../utils/dateTime';

type CalendarProps = TabScreenProps<'Calendar'>;

/**
 * A date of the week that the Calendar shows (undefined means today), and the minute of the day to
 * scroll to. Both follow each booking or move made on this phone. A second press on the tab resets
 * the date.
 */
export function useShownDate() {
  const navigation = useNavigation<CalendarProps['navigation']>();
  const { params } = useRoute<CalendarProps['route']>();
  const dispatch = useAppDispatch();
  const timeZone = useTimeZone();
  const lastBooking = useAppSelector((state) => state.lastBooking);
  const isFocused = useIsFocused();
  const [shownMinute, setShownMinute] = useState(() => getLocalMinute(Date.now(), timeZone));

  const setShownDate = useCallback(
    (date: string | undefined) => navigation.setParams({ date }),
    [navigation],
  );

  useEffect(() => {
    // A screen that is not focused is detached, and cannot scroll.
    if (!lastBooking || !isFocused) return;
    setShownDate(getLocalDate(lastBooking.start, timeZone));
    setShownMinute(getLocalMinute(lastBooking.start, timeZone));
    dispatch(setLastBooking(null));
  }, [dispatch, isFocused, lastBooking, setShownDate, timeZone]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) setShownDate(undefined);
      }),
    [navigation, setShownDate],
  );

  return { shownDate: params?.date, shownMinute, setShownDate };
}
