import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { HANGER_PATH } from '../illustrations/hangerPath';
import { useColors } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

export function Logo({
  isOnHero = false,
}: {
  isOnHero?: boolean;
}): ReactElement {
  const colors = useColors();

  return (
    <Row gap="sm" accessible role="img" aria-label="Rehang">
      <Svg width={30} height={30} viewBox="0 0 24 24">
        <Path
          d={HANGER_PATH}
          fill="none"
          stroke={isOnHero ? colors.accent : colors.primary}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text
        variant="title"
        color={isOnHero ? 'onHero' : 'text'}
        allowFontScaling={false}
      >
        rehang
      </Text>
    </Row>
  );
}
