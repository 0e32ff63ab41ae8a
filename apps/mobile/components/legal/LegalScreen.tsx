import type { ReactNode } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export interface LegalText {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export function LegalScreen({ text }: { text: LegalText }): ReactNode {
  return (
    <Screen header={<BarHeader title={text.title} back="/profile" />}>
      <Text variant="heading">{text.summary}</Text>
      {text.sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
