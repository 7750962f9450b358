import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { title: string; paragraphs: string[] }[];
}

export function LegalPage({ title, summary, sections }: LegalDocument) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <Text variant="figure">{summary}</Text>
        {sections.map((section) => (
          <Section key={section.title} title={section.title} titleVariant="overline">
            {section.paragraphs.map((paragraph) => (
              <Text key={paragraph} color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
