import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { ContactLink } from '@/lib/contact/contactLinks';
import { copyText } from '@/lib/contact/copyText';
import { showToast } from '@/lib/feedback/toast';
import { joinDetails } from '@/lib/format/joinDetails';
import { useServices } from '@/lib/services/ServicesContext';

const PRESENTATIONS = {
  phone: { icon: 'call-outline', verb: 'Call', failure: 'This device can’t place calls.' },
  website: { icon: 'globe-outline', verb: 'Open', failure: 'Couldn’t open that website.' },
} as const;

/** Inserts zero-width spaces, so that a long address wraps between its parts. */
const addBreakPoints = (address: string) => address.replace(/[./]/g, '\u200B$&');

/** Dials a phone number or opens a website. `ownerName` is set when the link is not the screen's own. */
export function ContactRow({ link, ownerName }: { link: ContactLink; ownerName?: string }) {
  const { linkOpener } = useServices();
  const { icon, verb, failure } = PRESENTATIONS[link.kind];

  function offerCopy() {
    const text = link.kind === 'phone' ? link.label : link.url;
    showToast(failure, { tone: 'error', action: { label: 'Copy', onPress: () => void copyText(text, 'Copied') } });
  }

  return (
    <ListRow
      title={link.kind === 'website' ? addBreakPoints(link.label) : link.label}
      subtitle={ownerName}
      aria-label={joinDetails([`${verb} ${link.label}`, ownerName], ', ')}
      leading={<Icon name={icon} color="accent" />}
      trailing={link.kind === 'website' && <Icon name="open-outline" size={18} color="textMuted" />}
      onPress={() => void linkOpener.open(link.url).catch(offerCopy)}
    />
  );
}
