import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { openPolicy } from '@/components/accounts/policies';
import { Row, RowGroup } from '@/components/common/Rows';
import { toast } from '@/components/common/toast';
import { useAbout } from '@/queries/about';
import { useSupportDraft } from '@/store/accounts/support-draft';
import { DownloadRow } from './DownloadRow';

/** The contact is the operator's own words, and opens a new email if they hold an address. */
function ContactRow({ contact }: { contact: string }): ReactElement {
  const email = /[\w.+-]+@[\w.-]+\w/.exec(contact)?.[0];
  const write = (): Promise<unknown> =>
    Linking.openURL(`mailto:${email}`).catch(() => toast('This phone has no email app.'));
  return (
    <Row
      icon={AtSign}
      role="link"
      label="Contact"
      detail={contact}
      aria-label={`Contact ${contact}`}
      onPress={email ? write : undefined}
    />
  );
}

export function HelpRows(): ReactElement {
  const { navigate } = useNavigation();
  const contact = useAbout()?.contact;
  const draft = useSupportDraft();
  return (
    <RowGroup title="Help and privacy">
      <Row
        icon={LifeBuoy}
        label="Support"
        detail={draft && 'Draft, not yet sent'}
        onPress={() => navigate('Support')}
      />
      {contact ? <ContactRow contact={contact} /> : null}
      <Row icon={ShieldCheck} role="link" label="Privacy and Terms" onPress={() => openPolicy('privacy')} />
      <Row icon={ShieldAlert} role="link" label="Child safety" onPress={() => openPolicy('child-safety')} />
      <DownloadRow />
    </RowGroup>
  );
}
