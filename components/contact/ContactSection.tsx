import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Campground, Trail } from '@/lib/catalog/types';
import { listContactLinks } from '@/lib/contact/contactLinks';
import { ContactRow } from './ContactRow';

/** The phone and website of `owner`, then those of its `trails`. */
export function ContactSection({ owner, trails = [] }: { owner: Campground | Trail; trails?: Trail[] }) {
  const links = listContactLinks(owner);
  const trailRows = trails.flatMap((trail) =>
    listContactLinks(trail).map((link) => <ContactRow key={trail.id + link.kind} link={link} ownerName={trail.name} />),
  );
  return (
    <Section title="Contact">
      {links.length === 0 ? (
        <Notice icon="call-outline" message="No phone or website listed" />
      ) : (
        <Card layout="rows">
          {links.map((link) => (
            <ContactRow key={link.kind} link={link} />
          ))}
        </Card>
      )}
      {trailRows.length > 0 && <Card layout="rows">{trailRows}</Card>}
    </Section>
  );
}
