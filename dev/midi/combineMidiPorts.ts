import type { MidiDevice, MidiPort, MidiPortListener } from '../../src/ports/midiPort';

/** Lists the stand-in beside the real devices. It works while the browser asks for or refuses MIDI. */
export function combineMidiPorts(realPort: MidiPort, standInPort: MidiPort): MidiPort {
  const devicesByPort = new Map<MidiPort, MidiDevice[]>();

  function createListener(port: MidiPort, listener: MidiPortListener): MidiPortListener {
    return {
      onMessage: listener.onMessage,
      onDevicesChange(devices) {
        devicesByPort.set(port, devices);
        listener.onDevicesChange([...devicesByPort.values()].flat());
      },
    };
  }

  return {
    canOpenSilently: () => standInPort.canOpenSilently(),
    open(listener) {
      void realPort.open(createListener(realPort, listener));
      return standInPort.open(createListener(standInPort, listener));
    },
    sendMessages(deviceId, messages) {
      realPort.sendMessages(deviceId, messages);
      standInPort.sendMessages(deviceId, messages);
    },
  };
}
