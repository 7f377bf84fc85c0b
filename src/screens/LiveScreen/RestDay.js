import { MessageCard, useCalendar, useWording } from '../../components/common';

export function RestDay({ nextKickoff }) {
  const { t } = useWording();
  const calendar = useCalendar();
  const body =
    nextKickoff && t('live.next', { day: calendar.longDay(nextKickoff), time: calendar.time(nextKickoff) });
  return <MessageCard icon="calendar" title={t('live.none')} body={body} />;
}
