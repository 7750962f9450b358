import clusterDark from '@/assets/markers/cluster-dark.png';
import clusterLight from '@/assets/markers/cluster-light.png';
import fullDark from '@/assets/markers/full-dark.png';
import fullLight from '@/assets/markers/full-light.png';
import noneDark from '@/assets/markers/none-dark.png';
import noneLight from '@/assets/markers/none-light.png';
import partialDark from '@/assets/markers/partial-dark.png';
import partialLight from '@/assets/markers/partial-light.png';

/** The images that map layers refer to by name. `scripts/generateAssets.ts` draws them. */
export const MARKER_IMAGES = {
  'cluster-dark': clusterDark,
  'cluster-light': clusterLight,
  'full-dark': fullDark,
  'full-light': fullLight,
  'none-dark': noneDark,
  'none-light': noneLight,
  'partial-dark': partialDark,
  'partial-light': partialLight,
};
