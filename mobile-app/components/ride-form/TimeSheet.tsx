import { DAY, formatClock, HOUR, MINUTE, twoDigits, wallTimeOf } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../context/DeviceContext';
import { useNow } from '../../hooks/useNow';
import { firstAfter, MINUTE_STEP, startOfDay } from '../../utils/departure';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { Tiles, type TileOption } from '../common/Tiles';
import type { DepartureSheetProps } from './DaySheet';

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

const HOURS_OF_DAY = numbered(24, 1, twoDigits);
const HOURS_OF_HALF_DAY = numbered(12, 1, (hour) => String(hour || 12));
const HALF_DAYS = numbered(2, 12, (hour) => (hour === 0 ? 'AM' : 'PM'));
const MINUTES = numbered(60 / MINUTE_STEP, MINUTE_STEP, twoDigits);

export function TimeSheet({
  departAt,
  timeZone,
  onChoose,
  onClose,
}: DepartureSheetProps): ReactNode {
  const { uses24HourClock } = useDevice();
  const now = useNow();
  const before = wallTimeOf(Date.parse(departAt), timeZone);
  const [hours, setHours] = useState(Math.floor((before % DAY) / HOUR));
  const [minutes, setMinutes] = useState(Math.floor((before % HOUR) / MINUTE));
  const halfDay = uses24HourClock || hours < 12 ? 0 : 12;
  const time = firstAfter(now, startOfDay(before) + hours * HOUR + minutes * MINUTE, timeZone);
  const wallTime = wallTimeOf(Date.parse(time), timeZone);
  const movesToTomorrow = startOfDay(wallTime) > Math.max(before, wallTimeOf(now, timeZone));

  return (
    <Sheet
      title="What time?"
      onClose={onClose}
      buttons={
        <Button
          label={`Set ${formatClock(wallTime, uses24HourClock)}${movesToTomorrow ? ' tomorrow' : ''}`}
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
