import { DAY, isoAt, momentOf, monthOf, wallTimeOf, weekdayOf, WEEKDAYS } from '@seatfolk/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../design-system/layout';
import { space } from '../../design-system/tokens';
import { useNow } from '../../hooks/useNow';
import { bookableDays, startOfDay } from '../../utils/departure';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Tiles, type TileOption } from '../common/Tiles';

export interface DepartureSheetProps {
  departAt: string;
  timeZone: string;
  onChoose(departAt: string): void;
  onClose(): void;
}

function tileFor(day: number, position: number): TileOption<number> {
  const date = new Date(day).getUTCDate();
  const isToday = position === 0;
  return {
    value: day,
    label: String(date),
    spoken: `${isToday ? 'Today, ' : ''}${weekdayOf(day)} ${date} ${monthOf(day)}`,
    isMarked: isToday,
  };
}

export function DaySheet({
  departAt,
  timeZone,
  onChoose,
  onClose,
}: DepartureSheetProps): ReactNode {
  const now = useNow();
  const wallTime = wallTimeOf(Date.parse(departAt), timeZone);
  const tiles = bookableDays(timeZone, now).map(tileFor);
  const months = [...new Set(tiles.map(({ value }) => monthOf(value)))];
  const choose = (day: number): void =>
    onChoose(isoAt(momentOf(day + (wallTime % DAY), timeZone, now)));

  return (
    <Sheet title="Which day?" onClose={onClose}>
      {months.map((month) => {
        const days = tiles.filter(({ value }) => monthOf(value) === month);
        return (
          <Field key={month} label={month}>
            <View style={styles.calendar}>
              <View aria-hidden style={layout.tightRow}>
                {WEEKDAYS.map((weekday) => (
                  <Text
                    key={weekday}
                    centred
                    variant="caption"
                    color="textMuted"
                    style={layout.fill}
                  >
                    {weekday.slice(0, 3)}
                  </Text>
                ))}
              </View>
              <Tiles
                label={month}
                columns={WEEKDAYS.length}
                firstColumn={new Date(days[0]?.value ?? 0).getUTCDay()}
                options={days}
                value={startOfDay(wallTime)}
                onChange={choose}
              />
            </View>
          </Field>
        );
      })}
    </Sheet>
  );
}

// Into the gutters, so that each of seven columns is 44 points wide on the narrowest phone.
const styles = StyleSheet.create({ calendar: { gap: space.sm, marginHorizontal: -space.sm } });
