type LocaleWithWeeks = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** expo-localization finds no first weekday in a browser, so the locale is asked. It numbers Sunday 7. */
export function weekStart(): number {
  const locale: LocaleWithWeeks = new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? 7) % 7;
}
