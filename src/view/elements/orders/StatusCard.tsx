import type { ReactElement, ReactNode } from 'react';
import { HeroCard, Tag, Text } from '../../../design-system';

interface StatusCardProps {
  statusLabel: string;
  title: string;
  body: string;
  /** A part of `body` to show in bold. */
  deadlineText?: string | null;
}

function emphasizeText(text: string, emphasis: string): ReactNode {
  const index = text.indexOf(emphasis);

  if (index === -1) {
    return text;
  }

  return (
    <>
      {text.slice(0, index)}
      <Text weight="bold" color="onHero">
        {emphasis}
      </Text>
      {text.slice(index + emphasis.length)}
    </>
  );
}

/** Heads an order or a claim with its status and what happens next. */
export function StatusCard({
  statusLabel,
  title,
  body,
  deadlineText,
}: StatusCardProps): ReactElement {
  return (
    <HeroCard role="status" aria-live="polite">
      <Tag label={statusLabel} tone="hero" />
      <Text role="heading" variant="title" color="onHero">
        {title}
      </Text>
      <Text color="onHeroSecondary">
        {deadlineText ? emphasizeText(body, deadlineText) : body}
      </Text>
    </HeroCard>
  );
}
