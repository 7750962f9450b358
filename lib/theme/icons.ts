import type Ionicons from '@expo/vector-icons/Ionicons';

/** The icons that Ionicons lacks, mapped to their MaterialCommunityIcons names. */
export const MATERIAL_ICON_NAMES = {
  plug: 'power-plug',
  tent: 'tent',
  wheelchair: 'wheelchair-accessibility',
} as const;

type MaterialIconName = keyof typeof MATERIAL_ICON_NAMES;

export type IconName = keyof typeof Ionicons.glyphMap | MaterialIconName;

export function isMaterialIconName(name: IconName): name is MaterialIconName {
  return name in MATERIAL_ICON_NAMES;
}
