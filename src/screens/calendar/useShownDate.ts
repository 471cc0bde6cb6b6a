import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { setLastBooking } from '../../store/slices/lastBookingSlice';
import type { TabScreenProps } from '../../types/navigation';
import { getLocalDate } from '../../utils/dateTime';

type CalendarProps = TabScreenProps<'Calendar'>;

/**
 * A date of the week that the Calendar shows; undefined means today. It follows each booking or
 * move made on this phone, and a second press on the tab resets it.
 */
export function useShownDate() {
  const navigation = useNavigation<CalendarProps['navigation']>();
  const { params } = useRoute<CalendarProps['route']>();
  const dispatch = useAppDispatch();
  const timeZone = useTimeZone();
  const lastBooking = useAppSelector((state) => state.lastBooking);

  const setShownDate = useCallback(
    (date: string | undefined) => navigation.setParams({ date }),
    [navigation],
  );

  useEffect(() => {
    if (!lastBooking) return;
    setShownDate(getLocalDate(lastBooking.start, timeZone));
    dispatch(setLastBooking(null));
  }, [dispatch, lastBooking, setShownDate, timeZone]);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) setShownDate(undefined);
      }),
    [navigation, setShownDate],
  );

  return { shownDate: params?.date, setShownDate };
}
