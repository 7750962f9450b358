import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PLANS } from '@/lib/entitlements/plans';
import type { Offer, PlanKind } from '@/lib/entitlements/types';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';

export const OFFER_HEIGHT = 68;

interface OfferPickerProps {
  offers: Offer[];
  selectedKind: PlanKind;
  onSelect: (kind: PlanKind) => void;
  disabled: boolean;
}

export function OfferPicker({ offers, selectedKind, onSelect, disabled }: OfferPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.offers}>
      {offers.map(({ kind, price }) => {
        const { name, billing } = PLANS[kind];
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${price}. ${billing}`}
            disabled={disabled}
            onPress={() => onSelect(kind)}
            style={[styles.offer, isSelected && styles.selected]}
          >
            <SelectionMark type="radio" isChecked={isSelected} />
            <Row wrap style={styles.body}>
              <View style={styles.labels}>
                <Text variant="headline">{name}</Text>
                <Text variant="caption" color="textSecondary">
                  {billing}
                </Text>
              </View>
              <Text variant="figure">{price}</Text>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offers: { gap: SPACING.md },
  offer: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: OFFER_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  body: { flex: 1 },
  labels: { flexBasis: '45%', flexGrow: 1 },
}));
