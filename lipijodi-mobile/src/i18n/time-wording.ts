import dayjs from 'dayjs';

import { plural, t } from '@/i18n/translate';
import { SHORT_WAIT_MINUTES } from '@/learning/scheduler';

const WHOLE_DAYS_FROM = 10;

/** Short intervals keep one decimal, so that Good (2.5 days) and Easy (3.3 days) differ. */
export function describeInterval(days: number): string {
  if (days === 0) return t('time.minutesShort', { count: SHORT_WAIT_MINUTES });
  return plural('time.days', Number(days.toFixed(days < WHOLE_DAYS_FROM ? 1 : 0)));
}

export function describeNextCard(dueAt: number, now: number): string {
  return dueAt <= now ? t('time.moreDue') : t('time.nextCard', { when: describeWhen(dueAt, now) });
}

/** Finishes "Next card …" or "Due …". */
export function describeWhen(time: number, now: number): string {
  const then = dayjs(time);
  const minutes = then.diff(now, 'minute', true);
  if (minutes <= 0) return t('time.now');
  if (minutes < 59.5) return plural('time.inMinutes', Math.max(1, Math.round(minutes)));

  const days = Math.round(then.startOf('day').diff(dayjs(now).startOf('day'), 'day', true));
  const clock = then.format('h:mm a');
  if (days === 0) return t('time.today', { clock });
  if (days === 1) return t('time.tomorrow', { clock });
  return t('time.inDays', { days, date: then.format('D MMM') });
}
