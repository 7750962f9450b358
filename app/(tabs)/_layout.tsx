import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState } from 'react';
import { TabBar } from '@/components/navigation/TabBar';

// The map gets the launch to itself. The other tabs then mount in the background, so that a first visit is instant.
const PRELOAD_DELAY_MS = 2000;

export default function TabsLayout() {
  const [isLazy, setIsLazy] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsLazy(false)), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, lazy: isLazy }}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
