import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/lib/feedback/useAnnouncement';
import { TONES, type Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** An inline message that stays until its cause is gone. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')} size={18} color={foreground} />
      <View style={styles.body}>
        <Text variant="support" color={foreground} style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="text" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  body: { alignItems: 'center', columnGap: SPACING.md, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  message: { flexBasis: '68%', flexGrow: 1, paddingVertical: 10 },
});
