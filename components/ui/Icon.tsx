import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorName } from '@/lib/theme/colors';
import { isMaterialIconName, MATERIAL_ICON_NAMES, type IconName } from '@/lib/theme/icons';
import { useTheme } from '@/lib/theme/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Screen readers skip it, so its control or row must carry the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return isMaterialIconName(name) ? (
    <MaterialCommunityIcons aria-hidden name={MATERIAL_ICON_NAMES[name]} size={size} color={colors[color]} />
  ) : (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  );
}
