import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Stat } from '@/lib/detail/stats';
import { SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

/** Key figures side by side. Their text scales less than body text, so that three columns fit. */
export function StatsCard({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({ value, caption, description, color, icon, isPhrase }, index) => (
        <View
          key={caption}
          accessible
          role="group"
          aria-label={description}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Row gap="xs" style={styles.value}>
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text
              variant="figure"
              color={color}
              align="center"
              maxFontSizeMultiplier={1}
              style={[styles.valueText, isPhrase && styles.phrase]}
            >
              {value}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.md },
  stat: { flexGrow: 1, flexShrink: 1, minWidth: 95, paddingHorizontal: SPACING.xs },
  divided: { borderLeftColor: colors.border, borderLeftWidth: 1 },
  value: { justifyContent: 'center', minHeight: 34 },
  valueText: { flexShrink: 1, fontSize: 26 },
  phrase: { fontSize: 19, lineHeight: 20 },
}));
