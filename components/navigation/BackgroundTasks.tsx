import { useBackgroundTasks } from '@/lib/lifecycle/useBackgroundTasks';

/** Hosts the background tasks in a leaf, so that their state changes render no screen again. */
export function BackgroundTasks() {
  useBackgroundTasks();
  return null;
}
