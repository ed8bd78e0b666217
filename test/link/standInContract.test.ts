import { LocalLinkSession } from '../../dev/link/localLinkSession';
import { testLinkContract } from './support/linkContract';

testLinkContract({
  createSession: () => new LocalLinkSession(),
  async startPeer(session) {
    const link = session as LocalLinkSession;
    const readTempo = () => link.getPeerState().timeline.bpm;
    link.addPeer();
    return {
      readTempo,
      raiseTempo: () => link.setPeerTempo(readTempo() + 1),
      leave: async () => link.removePeer(),
    };
  },
  waitForSessionToAge: async () => {},
});
