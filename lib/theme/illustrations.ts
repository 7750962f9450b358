import alpine from '@/assets/illustrations/alpine.webp';
import autumn from '@/assets/illustrations/autumn.webp';
import desert from '@/assets/illustrations/desert.webp';
import lake from '@/assets/illustrations/lake.webp';
import night from '@/assets/illustrations/night.webp';
import river from '@/assets/illustrations/river.webp';

/** Scenes with a 3:2 aspect ratio. */
export const ILLUSTRATIONS = { alpine, autumn, desert, lake, night, river };

export type IllustrationName = keyof typeof ILLUSTRATIONS;
