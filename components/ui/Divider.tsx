import { View } from 'react-native';
import { createThemedStyles } from '@/lib/theme/useTheme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { backgroundColor: colors.border, height: 1 },
}));
