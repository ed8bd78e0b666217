import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link-2';
import Unlink from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectLinkStatus, selectPeerCount } from '../../state/link/linkSelectors';
import { selectSyncMode } from '../../state/settings/settingsSelectors';
import { AppText } from '../controls/AppText';
import { useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { colors } from '../theme';

export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const isLinkOn = useAppSelector((state) => selectLinkStatus(state) === 'on');
  const peerCount = useAppSelector(selectPeerCount);
  const usesMidiClock = useAppSelector((state) => selectSyncMode(state) === 'midiClock');
  const isFollowing = useAppSelector((state) => state.transport.status.isFollowing);

  if (isLinkOn) {
    const label = t('link.linkStatus', { status: t('link.peers', { count: peerCount }) });
    return <Badge icon={Link} text={String(peerCount)} label={label} isActive={peerCount > 0} />;
  }
  if (usesMidiClock) {
    const label = t(isFollowing ? 'link.clockLocked' : 'link.clockWaiting');
    return (
      <Badge icon={Clock} text={isFollowing ? '' : '…'} label={label} isActive={isFollowing} />
    );
  }
  return <Badge icon={Unlink} text="" label={t('link.syncOff')} isActive={false} />;
}

interface BadgeProps {
  icon: LucideIcon;
  text: string;
  label: string;
  isActive: boolean;
}

function Badge({ icon: Icon, text, label, isActive }: BadgeProps): ReactElement {
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      <Icon size={14} color={colors[color]} />
      <AppText variant="caption" isNumeric color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
