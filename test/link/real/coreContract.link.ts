import { startCoreLinkSession } from '../support/coreLinkSession';
import { testLinkContract } from '../support/linkContract';
import { startLinkHut, waitForSessionToAge } from '../support/linkHut';

testLinkContract({
  createSession: startCoreLinkSession,
  startPeer: startLinkHut,
  waitForSessionToAge,
});
