import { router } from 'expo-router';
import { useLayoutEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useApi } from '@/lib/api/client';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import { syncCatalog } from '@/lib/catalog/syncCatalog';

const TITLES = { campground: 'Campground', trail: 'Trail' };

type RecordKind = keyof typeof TITLES;

/** The screen of an id that the device's catalog lacks. It syncs first, because the record may be newly published. */
export function MissingRecordScreen({ kind }: { kind: RecordKind }) {
  const api = useApi();
  useLayoutEffect(() => {
    const { catalog, isSyncing } = useCatalogStore.getState();
    // Without a catalog, the automatic sync is already responsible.
    if (catalog && !isSyncing) void syncCatalog(api);
  }, [api]);

  return (
    <Screen>
      <ScreenHeader title={TITLES[kind]} />
      <ScreenScrollView>
        <MissingRecordState kind={kind} onRetry={() => void syncCatalog(api)} />
      </ScreenScrollView>
    </Screen>
  );
}

function MissingRecordState({ kind, onRetry }: { kind: RecordKind; onRetry: () => void }) {
  const { catalog, isSyncing, syncError } = useCatalogStore();
  if (syncError && !isSyncing) {
    return <LoadError title={`Couldn’t load this ${kind}`} error={syncError} onRetry={onRetry} />;
  }
  if (isSyncing || !catalog) return <Skeleton label={`Loading ${kind}`} height={150} count={4} />;
  return (
    <EmptyState
      illustration="desert"
      title={`This ${kind} isn’t listed`}
      message="It may have been removed, or the link may be incomplete."
      action={{ label: 'Explore the map', onPress: () => router.dismissTo('/') }}
    />
  );
}
