import { Notice } from '@/components/ui/Notice';
import { useCatalogStore } from '@/lib/catalog/catalogStore';
import type { Search } from '@/lib/search/useSearch';

/** Says why the name matches come from the device instead of the server. */
export function NameSearchNotice({ search: { isOnline, names, retry } }: { search: Search }) {
  const hasCatalog = useCatalogStore((state) => state.catalog !== null);
  const fallback = hasCatalog ? 'Searching saved campgrounds.' : 'No campgrounds are saved on this phone yet.';

  if (!isOnline) return <Notice icon="cloud-offline-outline" message={`Offline. ${fallback}`} />;
  if (!names.error) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={`Can’t reach Rackless. ${fallback}`}
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
