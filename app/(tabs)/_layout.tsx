import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/navigation/TabBar';

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      {/* The hidden list would otherwise sort again after every move of the map. */}
      <Tabs.Screen name="list" options={{ freezeOnBlur: true }} />
    </Tabs>
  );
}
