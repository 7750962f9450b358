import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STATE_BADGES, type CuratorCampground } from '@/lib/curator/campgrounds/states';
import { usePublishChecklist, type EditorSection } from '@/lib/curator/editor/usePublishChecklist';
import { formatCount } from '@/lib/format/count';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

interface PublishChecklistProps {
  /** Undefined until the first save. */
  campground?: CuratorCampground;
  /** Marks the unmet items as errors. */
  hasTriedPublishing: boolean;
  onSelect: (section: EditorSection) => void;
}

export function PublishChecklist({ campground, hasTriedPublishing, onSelect }: PublishChecklistProps) {
  const items = usePublishChecklist();
  const unmetCount = items.filter((item) => !item.isMet).length;
  const isPublished = campground?.state === 'published';
  const hasErrors = hasTriedPublishing || isPublished;

  if (isPublished && unmetCount === 0) {
    return (
      <Card layout="rows">
        <ListRow
          title="Published"
          titleVariant="headline"
          subtitle="See it as travelers do"
          leading={<IconTile icon="checkmark-circle" tone="success" />}
          trailing={<Chevron />}
          onPress={() => router.push(`/campground/${campground.id}`)}
        />
      </Card>
    );
  }

  return (
    <Card layout="rows">
      <ListRow
        title={unmetCount === 0 ? 'Ready to publish' : `${formatCount(unmetCount, 'step')} to publish`}
        titleVariant="headline"
        trailing={campground ? <Badge {...STATE_BADGES[campground.state]} /> : <Badge label="New" />}
      />
      <View style={styles.items}>
        {items.map(({ isMet, metLabel, unmetLabel, section }) => (
          <Touchable key={metLabel} aria-label={isMet ? metLabel : unmetLabel} onPress={() => onSelect(section)}>
            <Row style={styles.item}>
              {isMet ? (
                <Icon name="checkmark-circle" color="success" />
              ) : (
                <Icon
                  name={hasErrors ? 'alert-circle' : 'ellipse-outline'}
                  color={hasErrors ? 'error' : 'borderStrong'}
                />
              )}
              <Text
                variant={isMet ? 'support' : 'supportStrong'}
                color={isMet ? 'textSecondary' : hasErrors ? 'error' : 'text'}
                style={styles.label}
              >
                {isMet ? metLabel : unmetLabel}
              </Text>
              {!isMet && <Chevron />}
            </Row>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  items: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  item: { minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
});
