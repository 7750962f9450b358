import { useState, type ReactElement } from 'react';
import { LoadError } from '@/components/ui/LoadError';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useTrailQuery } from '@/lib/curator/trails/queries';
import type { CuratorTrail } from '@/lib/curator/trails/types';

/** Renders `children` once the trail has been requested anew, so that an edit does not start from a cached copy. */
export function TrailLoader({ id, children }: { id: string; children: (trail: CuratorTrail) => ReactElement }) {
  const query = useTrailQuery(id);
  // Stays true, so that a later failed refetch does not unmount an open form.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && query.isFetchedAfterMount && query.isSuccess) setHasLoaded(true);

  if (query.data && hasLoaded) return children(query.data);
  return (
    <ScreenScrollView>
      {query.isError && !query.isFetching ? (
        <LoadError title="Couldn’t load this trail" error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton label="Loading trail" height={104} count={4} />
      )}
    </ScreenScrollView>
  );
}
