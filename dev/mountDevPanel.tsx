import { createRoot } from 'react-dom/client';
import './devPanel.css';
import { LinkPanel } from './link/LinkPanel';
import type { LocalLinkSession } from './link/localLinkSession';
import { MidiPanel } from './midi/MidiPanel';
import type { ScriptedMidi } from './midi/scriptedMidi';

export function mountDevPanel(midi: ScriptedMidi, link: LocalLinkSession): void {
  createRoot(document.getElementById('dev-panel')!).render(
    <details>
      <summary>Stand-ins</summary>
      <MidiPanel midi={midi} />
      <LinkPanel link={link} />
    </details>,
  );
}
