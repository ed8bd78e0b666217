import type { midi as en } from '../en/midi';
import type { Translation } from '../translation';

const NO_DEVICE = {
  title: 'Conecte um dispositivo MIDI',
  detail: 'Ele aparece aqui assim que for conectado.',
};

export const midi: Translation<typeof en> = {
  devices: {
    title: 'Dispositivos MIDI',
    input: 'Entradas',
    output: 'Saídas',
    virtual: 'Para outros apps deste celular',
    retry: 'Tentar de novo',
    bluetooth: 'Parear dispositivo Bluetooth',
    activity: '{{trigger}} recebido no canal {{channel}}',
    noActivity: 'Nada recebido ainda',
    access: {
      closed: NO_DEVICE,
      open: NO_DEVICE,
      opening: { title: NO_DEVICE.title, detail: 'Permita o MIDI, se for solicitado.' },
      unsupported: {
        title: 'MIDI indisponível aqui',
        detail: 'Este navegador ou celular não tem MIDI. Chrome, Edge e Firefox têm.',
      },
      denied: {
        title: 'O navegador bloqueia o MIDI',
        detail: 'Permita dispositivos MIDI nas configurações do site e tente de novo.',
      },
      failed: {
        title: 'Não foi possível iniciar o MIDI',
        detail: 'Feche outros programas que usam seus dispositivos MIDI e tente de novo.',
      },
    },
  },
  control: {
    title: 'Controle por MIDI',
    channel: 'Canal de entrada',
    omni: 'Omni',
    mode: 'Modo MIDI dos pads',
    modes: { notes: 'Notas', pc: 'Program Change' },
    padLayout: 'Notas dos pads',
    padLayouts: { standard: 'Teclas brancas', chromatic: 'Cromático' },
  },
  notes: {
    title: 'Notas MIDI',
    soundModule: 'Módulo de som',
    soundModuleDetail: 'As notas recebidas tocam o kit e deixam de controlar o app.',
    out: 'Saída MIDI',
    outDetail: 'Envia uma nota a cada batida.',
    channel: 'Canal de saída',
    map: 'Mapa de notas',
    maps: { slots: 'Por linha', generalMidi: 'General MIDI' },
  },
  clock: {
    title: 'Clock MIDI',
    modes: { off: 'Desligado', send: 'Enviar', follow: 'Seguir' },
  },
  latency: {
    label: 'Latência',
    value: '{{latencyMs}} ms',
    detail:
      'Aumente se a percussão soar depois dos outros equipamentos, como em caixas de som Bluetooth.',
  },
  learn: {
    title: 'MIDI Learn',
    hint: 'Toque em uma ação e aperte a tecla, o pad ou o pedal que deve acioná-la.',
    soundModuleHint:
      'Toque em uma ação e aperte o pedal dela. Com o módulo de som ligado, notas não acionam nada.',
    waiting: 'Aperte agora…',
    none: 'Sem atribuição',
    reset: 'Restaurar {{name}}',
    actions: {
      playOrStop: 'Tocar ou parar',
      introOrEnd: 'Introdução ou final',
      intro: 'Introdução',
      end: 'Final',
      fill: 'Virada',
      fillNextChange: 'Virar na próxima',
      fillEveryChange: 'Virar em toda troca',
      previewSong: 'Ouvir música',
      nextSong: 'Próxima música',
    },
  },
};
