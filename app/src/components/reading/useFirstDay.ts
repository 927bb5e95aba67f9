import { localDay, type Day } from '@mens-social/core/days';
import { useMe } from '@/store/accounts/account';
import { useReading } from '@/store/reading/reads';

/** The first day that he can open: that of sign-up, or after a flight east the day before, if he read then. */
export function useFirstDay(): Day {
  const signedUp = localDay(Date.parse(useMe().createdAt));
  const firstRead = useReading((reading) => reading.runs[0]?.first);
  return firstRead && firstRead < signedUp ? firstRead : signedUp;
}
