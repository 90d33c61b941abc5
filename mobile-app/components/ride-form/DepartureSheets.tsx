import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { atLocalTime, bookableDays, MINUTE_STEP } from '../../utils/departure';
import { formatClock } from '../../utils/format';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { Tiles, type TileOption } from '../common/Tiles';

interface Props {
  value: Date;
  onChoose(time: string): void;
  onClose(): void;
}

function daysByMonth(): [month: string, days: TileOption<number>[]][] {
  const months = new Map<string, TileOption<number>[]>();
  for (const day of bookableDays(Date.now())) {
    const spoken = format(day, 'EEEE d MMMM');
    const month = format(day, 'MMMM');
    const tile = { value: day.getTime(), label: `${spoken.slice(0, 3)}\n${day.getDate()}`, spoken };
    months.set(month, [...(months.get(month) ?? []), tile]);
  }
  return [...months];
}

export function DateSheet({ value, onChoose, onClose }: Props): ReactNode {
  const [months] = useState(daysByMonth);
  const choose = (day: number): void =>
    onChoose(atLocalTime(new Date(day), value.getHours(), value.getMinutes()));
  return (
    <Sheet title="Which day?" onClose={onClose}>
      {months.map(([month, days]) => (
        <Field key={month} label={month}>
          <Tiles
            label={month}
            columns={5}
            options={days}
            value={startOfDay(value).getTime()}
            onChange={choose}
          />
        </Field>
      ))}
    </Sheet>
  );
}

function numbered(
  count: number,
  step: number,
  labelOf: (value: number) => string,
): TileOption<number>[] {
  return Array.from({ length: count }, (_, position) => ({
    value: position * step,
    label: labelOf(position * step),
  }));
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const HOURS_OF_DAY = numbered(24, 1, twoDigits);
const HOURS_OF_HALF_DAY = numbered(12, 1, (hour) => String(hour || 12));
const HALF_DAYS = numbered(2, 12, (hour) => (hour === 0 ? 'AM' : 'PM'));
const MINUTES = numbered(60 / MINUTE_STEP, MINUTE_STEP, twoDigits);

export function TimeSheet({ value, onChoose, onClose }: Props): ReactNode {
  const { uses24HourClock } = useDevice();
  const [hours, setHours] = useState(value.getHours());
  const [minutes, setMinutes] = useState(value.getMinutes());
  const halfDay = uses24HourClock || hours < 12 ? 0 : 12;
  const time = atLocalTime(value, hours, minutes);

  return (
    <Sheet
      title="What time?"
      onClose={onClose}
      buttons={
        <Button
          label={`Set ${formatClock(time, uses24HourClock)}`}
          onPress={() => onChoose(time)}
        />
      }
    >
      {!uses24HourClock && (
        <Tiles
          label="AM or PM"
          columns={2}
          options={HALF_DAYS}
          value={halfDay}
          onChange={(start) => setHours(start + (hours % 12))}
        />
      )}
      <Field label="Hour">
        <Tiles
          label="Hour"
          columns={6}
          options={uses24HourClock ? HOURS_OF_DAY : HOURS_OF_HALF_DAY}
          value={hours - halfDay}
          onChange={(hour) => setHours(halfDay + hour)}
        />
      </Field>
      <Field label="Minute">
        <Tiles label="Minute" columns={6} options={MINUTES} value={minutes} onChange={setMinutes} />
      </Field>
    </Sheet>
  );
}
