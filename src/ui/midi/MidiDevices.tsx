import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MidiDevice } from '../../ports/midiPort';
import { setDeviceEnabled, showBluetoothPairing } from '../../state/midi/midiCommands';
import { selectEnabledDevices } from '../../state/midi/midiSelectors';
import { midiOpenRequested } from '../../state/midi/midiSlice';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Switch } from '../controls/Switch';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { colors, radii, spacing } from '../theme';
import { MidiActivityLight } from './MidiActivityLight';

export function MidiDevices(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const access = useAppSelector((state) => state.midi.access);
  const hasPairingScreen = useAppSelector((state) => state.midi.hasPairingScreen);
  const devices = useAppSelector((state) => state.midi.devices);
  // A phone always lists the app's own virtual ports, which are not a connected device.
  const hasDevice = devices.some(({ isVirtual }) => !isVirtual);
  return (
    <>
      {!hasDevice && (
        <View style={styles.message}>
          <Cable size={22} color={colors.textMuted} />
          <View style={styles.messageText}>
            <AppText variant="label">{t(`midi.devices.access.${access}.title`)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`midi.devices.access.${access}.detail`)}
            </AppText>
          </View>
        </View>
      )}
      {(access === 'denied' || access === 'failed') && (
        <Button label={t('midi.devices.retry')} onPress={() => dispatch(midiOpenRequested())} />
      )}
      <DeviceList direction="input" devices={devices} />
      <DeviceList direction="output" devices={devices} />
      {devices.length > 0 && <MidiActivityLight />}
      {hasPairingScreen && (
        <Button
          label={t('midi.devices.bluetooth')}
          icon={Bluetooth}
          onPress={() => dispatch(showBluetoothPairing())}
        />
      )}
    </>
  );
}

interface DeviceListProps {
  direction: MidiDevice['direction'];
  devices: MidiDevice[];
}

function DeviceList({ direction, devices }: DeviceListProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enabledDevices = useAppSelector(selectEnabledDevices);
  const listedDevices = devices.filter((device) => device.direction === direction);
  if (listedDevices.length === 0) return null;
  return (
    <View role="group" aria-label={t(`midi.devices.${direction}`)} style={styles.list}>
      <AppText variant="caption" color="textMuted">
        {t(`midi.devices.${direction}`)}
      </AppText>
      {listedDevices.map((device) => (
        <Switch
          key={device.id}
          label={device.name}
          detail={device.isVirtual ? t('midi.devices.virtual') : undefined}
          value={enabledDevices.includes(device)}
          onChange={(isEnabled) => dispatch(setDeviceEnabled(device, isEnabled))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  messageText: { flex: 1, gap: 2 },
  list: { gap: spacing.xs },
});
