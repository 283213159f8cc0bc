import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import {
  Chip,
  ChipRow,
  Field,
  IconButton,
  Row,
  Text,
} from '../../../../design-system';
import { formatShowDay } from '../../../../shared/utils/showLabels';

const DAY_COUNT = 14;
const STEP_MINUTES = 30;

interface ScheduleFieldProps {
  /** An ISO time, or null to start now. */
  value: string | null;
  error: string | undefined;
  onChange(value: string | null): void;
}

export function ScheduleField({
  value,
  error,
  onChange,
}: ScheduleFieldProps): ReactElement {
  const now = new Date();
  const nextHour = addHours(startOfHour(now), 1);
  const time = value === null ? nextHour : new Date(value);
  const days = Array.from({ length: DAY_COUNT }, (_, index) =>
    addDays(nextHour, index),
  );

  function changeTime(newTime: Date): void {
    onChange((newTime > now ? newTime : nextHour).toISOString());
  }

  return (
    <Field label="When" error={error}>
      <ChipRow>
        <Chip
          label="Now"
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {days.map(day => (
          <Chip
            key={day.toISOString()}
            label={formatShowDay(day)}
            isSelected={value !== null && isSameDay(day, time)}
            onPress={() =>
              changeTime(
                set(day, {
                  hours: time.getHours(),
                  minutes: time.getMinutes(),
                }),
              )
            }
          />
        ))}
      </ChipRow>
      {value !== null && (
        <Row justify="space-between" gap="md">
          <IconButton
            icon={Minus}
            accessibilityLabel="Half an hour earlier"
            isDisabled={addMinutes(time, -STEP_MINUTES) <= now}
            onPress={() => changeTime(addMinutes(time, -STEP_MINUTES))}
          />
          <Text variant="heading" aria-live="polite">
            {formatShowDay(time)} at {format(time, 'HH:mm')}
          </Text>
          <IconButton
            icon={Plus}
            accessibilityLabel="Half an hour later"
            onPress={() => changeTime(addMinutes(time, STEP_MINUTES))}
          />
        </Row>
      )}
    </Field>
  );
}
