import type { link as en } from '../en/link';
import type { Translation } from '../translation';

export const link: Translation<typeof en> = {
  name: 'Ableton Link',
  description: 'Toque em sincronia com outros apps neste aparelho ou na sua rede.',
  phoneOnly:
    'O Ableton Link está no app para celular. No navegador, você pode seguir o clock MIDI.',
  peers_zero: 'Nenhum outro app encontrado ainda',
  peers_one: 'Em sincronia com {{count}} outro app',
  peers_other: 'Em sincronia com {{count}} outros apps',
  denied: 'O Link está desligado porque este app não tem permissão para acessar sua rede local.',
  openSettings: 'Abrir os ajustes do sistema',
  syncOff: 'Sincronia desligada',
  linkStatus: 'Ableton Link: {{status}}',
  clockWaiting: 'Aguardando o clock MIDI',
  clockLocked: 'Seguindo o clock MIDI',
};
