import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePastImports } from '@/lib/curator/imports/pastImports';
import { PastImportRow } from './PastImportRow';

export function PastImports() {
  const { data: pastImports, isPending, isError, refetch } = usePastImports();
  if (pastImports?.length === 0) return null;

  return (
    <Section title="Past imports">
      {isPending && <Skeleton label="Loading past imports" height={64} />}
      {isError && (
        <Notice
          tone="error"
          message="Couldn’t load past imports."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {pastImports && (
        <Card layout="rows">
          {pastImports.map((pastImport) => (
            <PastImportRow key={pastImport.id} pastImport={pastImport} />
          ))}
        </Card>
      )}
    </Section>
  );
}
