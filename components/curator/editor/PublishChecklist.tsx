import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STATE_BADGES, type CampgroundState } from '@/lib/curator/campgrounds/states';
import { usePublishChecklist, type EditorSection } from '@/lib/curator/editor/usePublishChecklist';
import { formatCount } from '@/lib/format/count';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

interface PublishChecklistProps {
  /** Undefined until the first save. */
  state?: CampgroundState;
  /** Marks the unmet items as errors. */
  hasTriedPublishing: boolean;
  onSelect: (section: EditorSection) => void;
}

export function PublishChecklist({ state, hasTriedPublishing, onSelect }: PublishChecklistProps) {
  const items = usePublishChecklist();
  const unmetCount = items.filter((item) => !item.isMet).length;
  const isPublished = state === 'published';
  const hasErrors = hasTriedPublishing || isPublished;
  const readyTitle = isPublished ? 'Live on the map' : 'Ready to publish';

  return (
    <Card layout="rows">
      <ListRow
        title={unmetCount === 0 ? readyTitle : `${formatCount(unmetCount, 'step')} to publish`}
        titleVariant="headline"
        trailing={state ? <Badge {...STATE_BADGES[state]} /> : <Badge label="Not saved yet" />}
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
