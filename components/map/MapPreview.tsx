import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, RADIUS, SPACING } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/lib/theme/useTheme';
import { FittedMap, type FittedMapProps } from './FittedMap';
import { MapAttribution } from './MapAttribution';

/** A small static map that expands to the full screen on tap. */
export function MapPreview({ height = 170, ...map }: FittedMapProps & { height?: number }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapseMap = () => setIsExpanded(false);

  return (
    <View style={[styles.preview, { height }]}>
      <FittedMap {...map} isInteractive={false} />
      <Touchable aria-label={`Expand map: ${map.label}`} onPress={() => setIsExpanded(true)} style={styles.overlay}>
        <View style={styles.expandIcon}>
          <Icon name="expand-outline" size={16} />
        </View>
      </Touchable>
      {isExpanded && (
        <Modal
          aria-label={map.label}
          animationType="fade"
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={collapseMap}
        >
          <View style={styles.expanded}>
            <FittedMap {...map} isInteractive />
            <IconButton
              icon="close"
              label="Close map"
              variant="floating"
              onPress={collapseMap}
              style={[styles.corner, { top: insets.top + SPACING.sm }]}
            />
            <View style={[styles.corner, { bottom: insets.bottom + SPACING.sm }]}>
              <MapAttribution />
            </View>
          </View>
        </Modal>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { backgroundColor: colors.surfaceMuted },
  overlay: { alignItems: 'flex-end', flex: 1, padding: SPACING.sm },
  expandIcon: { backgroundColor: colors.surface, borderRadius: RADIUS.pill, padding: SPACING.sm },
  expanded: { backgroundColor: colors.background, flex: 1 },
  corner: { left: GUTTER, position: 'absolute' },
}));
