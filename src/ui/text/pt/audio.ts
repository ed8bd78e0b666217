import type { audio as en } from '../en/audio';
import type { Translation } from '../translation';

export const audio: Translation<typeof en> = {
  title: 'Áudio',
  deviceOutput: 'O som vai para a saída do aparelho',
  connected: {
    audiobus: 'O som vai para o Audiobus',
    interAppAudio: 'O som vai para um host de Inter-App Audio',
  },
  offered: {
    audiobus:
      'Para enviá-lo a outro app, adicione este no Audiobus ou em um host de Inter-App Audio.',
    interAppAudio: 'Para enviá-lo a outro app, adicione este em um host de Inter-App Audio.',
    playbackCapture: 'Os apps que você autorizar a gravar a tela ou o áudio também podem captá-lo.',
  },
  bufferSize: 'Tamanho do buffer',
  bufferInUse: 'Buffer: {{frameCount}} amostras ({{milliseconds}} ms)',
  bufferOption: '{{frameCount}} amostras',
  automatic: 'Auto',
  bufferHint: 'Um buffer menor responde mais rápido. Escolha um maior se o som estalar.',
  bufferOverridden: 'No momento, o sistema ou outro app de áudio definiu um tamanho diferente.',
  bufferFixed: 'O sistema escolhe o tamanho.',
};
