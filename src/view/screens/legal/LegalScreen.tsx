import type { ReactElement } from 'react';
import { Card, Column, Text } from '../../../design-system';
import type { ScreenProps } from '../../../navigation/routes';
import { ScrollScreen } from '../../elements/Screen';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];

  return (
    <ScrollScreen title={title}>
      <Column gap="xl">
        <Card>
          <Text weight="medium">{summary}</Text>
        </Card>
        {sections.map(({ heading, paragraphs }) => (
          <Column key={heading} gap="sm">
            <Text role="heading" variant="heading">
              {heading}
            </Text>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} color="textSecondary" selectable>
                {paragraph}
              </Text>
            ))}
          </Column>
        ))}
      </Column>
    </ScrollScreen>
  );
}
