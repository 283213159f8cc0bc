import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  createStylesHook,
  RADIUS,
  SPACING,
  Text,
} from '../../../design-system';

interface MonthSegmentProps {
  timestamp: string;
  previousTimestamp: string | undefined;
  nextTimestamp: string | undefined;
  children: ReactNode;
}

/** One row's slice of its month's card. A virtualised list cannot wrap the rows in one view. */
export function MonthSegment({
  timestamp,
  previousTimestamp,
  nextTimestamp,
  children,
}: MonthSegmentProps): ReactElement {
  const styles = useStyles();
  const isFirst =
    !previousTimestamp || !isSameMonth(previousTimestamp, timestamp);
  const isLast = !nextTimestamp || !isSameMonth(nextTimestamp, timestamp);

  return (
    <View>
      {isFirst && (
        <Text role="heading" variant="heading" style={styles.heading}>
          {format(timestamp, isThisYear(timestamp) ? 'MMMM' : 'MMMM yyyy')}
        </Text>
      )}
      <View
        style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: { marginTop: SPACING.xl, marginBottom: SPACING.md },
  segment: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
