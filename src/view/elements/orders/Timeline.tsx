import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Column,
  createStylesHook,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Text,
  useIsNarrowScreen,
} from '../../../design-system';
import { formatDayAndTime } from '../../../shared/utils/dates';

export interface TimelineStep {
  label: string;
  /** Undefined for a step that is still to come. */
  occurredAt?: string;
  isFailure?: boolean;
}

function StepMarker({ step }: { step: TimelineStep }): ReactElement {
  const styles = useStyles();

  if (!step.occurredAt) {
    return <View style={[styles.marker, styles.futureMarker]} />;
  }

  return (
    <View style={[styles.marker, step.isFailure ? styles.failed : styles.done]}>
      <Icon
        icon={step.isFailure ? X : Check}
        size={14}
        color={step.isFailure ? 'onDanger' : 'onPrimary'}
      />
    </View>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View role="list">
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        const time = step.occurredAt && formatDayAndTime(step.occurredAt);

        return (
          <Row
            key={index}
            accessible
            role="listitem"
            aria-label={`${step.label}, ${time ?? 'still to come'}`}
            gap="md"
            align="stretch"
          >
            <Column align="center">
              <StepMarker step={step} />
              {nextStep && (
                <View
                  style={[
                    styles.line,
                    Boolean(nextStep.occurredAt) && styles.done,
                  ]}
                />
              )}
            </Column>
            <Row
              isFlexible
              isWrapping
              justify="space-between"
              style={[styles.texts, nextStep && styles.spacedTexts]}
            >
              <Text
                color={time ? 'text' : 'textTertiary'}
                weight={time && !nextStep?.occurredAt ? 'bold' : 'medium'}
                style={isNarrowScreen && styles.fullWidth}
              >
                {step.label}
              </Text>
              {time !== undefined && (
                <Text variant="caption" color="textSecondary">
                  {time}
                </Text>
              )}
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  marker: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  futureMarker: { borderWidth: 2, borderColor: colors.borderStrong },
  done: { backgroundColor: colors.primary },
  failed: { backgroundColor: colors.danger },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { columnGap: SPACING.sm },
  fullWidth: { width: '100%' },
  spacedTexts: { paddingBottom: SPACING.lg + 2 },
}));
