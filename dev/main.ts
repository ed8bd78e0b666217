import { createWebServices } from '../src/platform/web/webServices';
import { mountApp } from '../web/mountApp';
import { combineMidiPorts } from './midi/combineMidiPorts';
import { ScriptedMidi } from './midi/scriptedMidi';
import { LocalLinkSession } from './link/localLinkSession';
import { mountDevPanel } from './mountDevPanel';

// The only entry point that hands stand-ins to the app. Every other service is the real one.
const services = createWebServices();
const scriptedMidi = new ScriptedMidi();
const link = new LocalLinkSession();

mountApp({
  ...services,
  midi: combineMidiPorts(services.midi, scriptedMidi),
  link,
  offlineCache: null,
});
mountDevPanel(scriptedMidi, link);
