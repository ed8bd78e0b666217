import { useEffect, useState, type ReactElement } from 'react';
import { getBeatAtTime } from '../../src/music/timeline';
import { MAX_LINK_BPM, MIN_LINK_BPM, type LocalLinkSession } from './localLinkSession';

const REFRESH_INTERVAL_MS = 50;
const PEER_BEATS_PER_BAR = 4;

interface PeerView {
  peerCount: number;
  bpm: number;
  beatNumber: number;
}

/** Adds and removes simulated peers, moves their tempo, and denies the local-network permission. */
export function LinkPanel({ link }: { link: LocalLinkSession }): ReactElement {
  const [{ peerCount, bpm, beatNumber }, setView] = useState(() => readPeerView(link));

  useEffect(() => {
    const timer = setInterval(() => setView(readPeerView(link)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [link]);

  function changePeerTempo(nextBpm: number): void {
    link.setPeerTempo(nextBpm);
    setView(readPeerView(link));
  }

  return (
    <fieldset>
      <legend>Link stand-in</legend>
      <button onClick={() => link.addPeer()}>Add a peer</button>
      <button disabled={peerCount === 0} onClick={() => link.removePeer()}>
        Remove a peer
      </button>
      <span>
        Peers: {peerCount}
        {peerCount > 0 && `, at ${bpm} BPM, beat ${beatNumber}`}
      </span>
      <label>
        Peer tempo{' '}
        <input
          type="range"
          min={MIN_LINK_BPM}
          max={MAX_LINK_BPM}
          value={bpm}
          disabled={peerCount === 0}
          onChange={({ target }) => changePeerTempo(target.valueAsNumber)}
        />
      </label>
      <label>
        <input
          type="checkbox"
          onChange={({ target }) => link.permission.setGranted(!target.checked)}
        />
        Deny local network
      </label>
    </fieldset>
  );
}

function readPeerView(link: LocalLinkSession): PeerView {
  const { peerCount, timeline } = link.getPeerState();
  const beatIndex = Math.floor(getBeatAtTime(timeline, link.captureSnapshot().time));
  const beatNumber = (beatIndex % PEER_BEATS_PER_BAR) + 1;
  return { peerCount, bpm: Math.round(timeline.bpm), beatNumber };
}
