import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { createPhoneShareLinks } from '../../src/platform/phone/phoneShareLinks';
import { mountApp, pressByRole } from './support/mountApp';

const FRAGMENT = `#${readFileSync('test/fixtures/link-v1.txt', 'utf8').trim().split('#')[1]}`;

test('a link that starts the app opens as a preview that can be saved', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(`braziliandrummachine://open${FRAGMENT}`);
  const { storage } = await mountApp();
  await screen.findByText('Festa no Cais');
  await pressByRole('button', 'Save');
  expect(storage.getString('songs/s-festa')).toContain('Festa no Cais');
});

test('a rhythm goes to the share sheet as a link with the URL scheme of the app', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await mountApp();
  await pressByRole('button', 'About this rhythm');
  await pressByRole('button', 'Share');
  await screen.findByText('Send link');
  await pressByRole('button', 'Send link');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^braziliandrummachine:\/\/open#share=1\./),
  });
});

test('a running app takes share links and ignores other URLs', () => {
  const listener = jest.fn();
  createPhoneShareLinks().addLinkListener(listener);
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  handleUrl({ url: 'braziliandrummachine-1.0.audiobus://' });
  handleUrl({ url: `braziliandrummachine://open${FRAGMENT}` });
  expect(listener.mock.calls).toEqual([[`braziliandrummachine://open${FRAGMENT}`]]);
});
