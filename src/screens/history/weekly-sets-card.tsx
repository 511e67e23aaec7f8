import { BarChart } from '../../components/charts/bar-chart';
import { Card } from '../../components/phone/card';
import { getLocalTime, getWeekStart } from '../../domain/local-time';
import { useDayTotals } from '../common/history-queries';
import { useToday } from '../common/use-today';

const WEEK_COUNT = 12;

export function WeeklySetsCard() {
  const firstDay = getWeekStart(useToday()).subtract(WEEK_COUNT - 1, 'week');
  const days = useDayTotals(firstDay, WEEK_COUNT * 7) ?? [];
  const setCounts = new Array<number>(WEEK_COUNT).fill(0);
  for (const { localDate, setCount } of days) {
    const weekIndex = getLocalTime(Date.parse(localDate), 0).diff(firstDay, 'week');
    setCounts[weekIndex] = (setCounts[weekIndex] ?? 0) + setCount;
  }
  return (
    <Card title="Sets per week" detail={`Last ${WEEK_COUNT} weeks`}>
      <BarChart label="Sets per week, oldest first" values={setCounts} />
    </Card>
  );
}
