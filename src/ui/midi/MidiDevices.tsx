import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MidiDevice } from '../../ports/midiPort';
import { setDeviceEnabled, showBluetoothPairing } from '../../state/midi/midiCommands';
import { selectEnabledDevices } from '../../state/midi/midiSelectors';
import { midiOpenRequested } from '../../state/midi/midiSlice';
import { Button } from '../controls/Button';
import { Field } from '../controls/Field';
import { MessageCard } from '../controls/MessageCard';
import { Switch } from '../controls/Switch';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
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
        <MessageCard
          icon={Cable}
          title={t(`midi.devices.access.${access}.title`)}
          details={[t(`midi.devices.access.${access}.detail`)]}
        />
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
    <View role="group" aria-label={t(`midi.devices.${direction}`)}>
      <Field label={t(`midi.devices.${direction}`)}>
        {listedDevices.map((device) => (
          <Switch
            key={device.id}
            label={device.name}
            detail={device.isVirtual ? t('midi.devices.virtual') : undefined}
            value={enabledDevices.includes(device)}
            onChange={(isEnabled) => dispatch(setDeviceEnabled(device, isEnabled))}
          />
        ))}
      </Field>
    </View>
  );
}
