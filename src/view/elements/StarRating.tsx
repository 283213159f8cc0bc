import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AirbnbRating, type TapRatingProps } from 'react-native-ratings';
import starImage from '../../../assets/images/star.png';
import { Row, Touchable, useColors } from '../../design-system';
import { formatCount } from '../../shared/utils/text';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarsProps {
  count: number;
  filledCount: number;
  size: number;
}

/** Only draws: the library's own buttons have no role or label. */
function Stars({ count, filledCount, size }: StarsProps): ReactElement {
  const colors = useColors();
  // React 19 ignores the library's `defaultProps`, and its types omit or misdeclare these props.
  const starProps: Record<string, unknown> = {
    starImage,
    unSelectedColor: colors.borderStrong,
    starStyle: styles.star,
  };

  return (
    <View aria-hidden style={styles.stars}>
      <AirbnbRating
        {...(starProps as TapRatingProps)}
        count={count}
        defaultRating={filledCount}
        size={size}
        selectedColor={colors.star}
        showRating={false}
        isDisabled
      />
    </View>
  );
}

interface StarRatingProps {
  /** Whole stars. 0 means none chosen. */
  value: number;
  /** Makes the rating an input. */
  onChange?(value: number): void;
}

export function StarRating({ value, onChange }: StarRatingProps): ReactElement {
  if (!onChange) {
    return (
      <Row accessible role="img" aria-label={`${value} out of 5 stars`}>
        <Stars count={STAR_VALUES.length} filledCount={value} size={15} />
      </Row>
    );
  }

  return (
    <Row role="radiogroup" aria-label="Rating">
      {STAR_VALUES.map(starValue => (
        <Touchable
          key={starValue}
          role="radio"
          aria-label={formatCount(starValue, 'star')}
          aria-checked={starValue === value}
          onPress={() => onChange(starValue)}
          style={styles.button}
        >
          <Stars count={1} filledCount={starValue <= value ? 1 : 0} size={38} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stars: { pointerEvents: 'none' },
  star: { margin: 1 },
  button: { padding: 5 },
});
