import { useState } from 'react';
import { View } from 'react-native';
import { HookupGuideSheet } from '@/components/campground/HookupGuideSheet';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { HOOKUPS } from '@/lib/catalog/hookups';
import type { Campground } from '@/lib/catalog/types';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { TextActionRow } from './TextActionRow';

/** What the campground's hookup type means, and the curator's note on amps and rig size. */
export function HookupSection({ campground: { hookup, hookupNote } }: { campground: Campground }) {
  const styles = useStyles();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const { label, summary, explanation, icon, tone } = HOOKUPS[hookup];

  return (
    <Section title="Your site">
      <Card layout="rows">
        <View style={styles.content}>
          <Row gap="md" accessible>
            <IconTile icon={icon} tone={tone} />
            <View style={styles.labels}>
              <Text variant="headline">{label}</Text>
              <Text variant="support" color="textSecondary">
                {summary}
              </Text>
            </View>
          </Row>
          <Text variant="support" color="textSecondary">
            {explanation}
          </Text>
          {hookupNote && (
            <View accessible style={styles.note}>
              <Text variant="overline" color="textMuted">
                Curator’s note
              </Text>
              <Text>{hookupNote}</Text>
            </View>
          )}
        </View>
        <TextActionRow label="Compare hookup types" onPress={() => setIsGuideOpen(true)} />
      </Card>
      <HookupGuideSheet isOpen={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.md, padding: SPACING.lg },
  labels: { flex: 1 },
  note: { backgroundColor: colors.surfaceMuted, borderRadius: RADIUS.field, gap: 2, padding: SPACING.md },
}));
