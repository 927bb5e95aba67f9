import type { Group } from '@mens-social/core/groups/schemas';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { shareText } from '@/platform/share';
import { colors, fonts, radius, space } from '@/theme';
import { invitationTo } from './wording';

const QR_SIZE = 232;
/** The standard asks for a clear margin of four squares. */
const QR_LOOK = { ecc: 'M', border: 4, blackColor: colors.ground, whiteColor: colors.white } as const;

async function shareInvitation(group: Group): Promise<void> {
  if ((await shareText(invitationTo(group))) === 'copied') toast('Invitation copied');
}

export function InviteCard({ group, children }: { group: Group; children?: ReactNode }): ReactElement | null {
  const copy = useMutation({
    mutationFn: (text: string) => setStringAsync(text),
    onSuccess: () => toast('Code copied'),
    onError: toastError,
  });
  const share = useMutation({ mutationFn: shareInvitation, onError: toastError });
  const [showsQr, setShowsQr] = useState(false);
  const code = group.inviteCode;
  if (!code) return null;
  return (
    <Card feature style={styles.card}>
      <Text variant="overline" role="heading" aria-level={2} align="center">
        Invite your brothers
      </Text>
      <Text testID="invite-code" selectable color="gold" align="center" maxFontSizeMultiplier={1} style={styles.code}>
        {code}
      </Text>
      <Text variant="small" color="secondary" align="center">
        {group.policy === 'open' ? 'Anyone with this code can join.' : 'An admin approves each request.'}
      </Text>
      <View style={styles.buttons}>
        <Button
          compact
          variant="outlined"
          label="Copy"
          icon={Copy}
          style={styles.button}
          onPress={() => copy.mutate(code)}
        />
        <Button
          compact
          variant="outlined"
          label="Share"
          icon={Share}
          style={styles.button}
          onPress={() => share.mutate(group)}
        />
      </View>
      {showsQr && group.inviteUrl && (
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.qr}>
          <SvgXml xml={renderSVG(group.inviteUrl, QR_LOOK)} width={QR_SIZE} height={QR_SIZE} />
        </View>
      )}
      <Button
        variant="text"
        label={showsQr ? 'Hide QR code' : 'Show QR code'}
        icon={QrCode}
        onPress={() => setShowsQr(!showsQr)}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, paddingTop: space.gutter },
  // Six of the widest letter still fit a 320 px phone.
  code: { fontFamily: fonts.bold, fontSize: 33, lineHeight: 46, letterSpacing: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.sm },
  qr: { alignSelf: 'center', marginTop: 12, borderRadius: radius.md, overflow: 'hidden' },
  button: { flexGrow: 1 },
});
