import type { practice as en } from '../en/practice';
import type { Translation } from '../translation';

export const practice: Translation<typeof en> = {
  title: 'Mixer e estudo',
  pages: { mixer: 'Mixer', practice: 'Estudo' },
  mixer: {
    mute: 'Mudo: {{name}}',
    muteShort: 'Mudo',
    solo: 'Solo: {{name}}',
    soloShort: 'Solo',
    level: 'Volume',
    pan: 'Pan',
    centre: 'Centro',
    left: 'E {{amount}}',
    right: 'D {{amount}}',
    otherRhythms: 'Em outros ritmos',
    detail: 'Estes ajustes acompanham cada instrumento em todos os ritmos.',
    reset: 'Restaurar mixer',
  },
  click: 'Metrônomo',
  countIn: 'Contagem',
  trainer: {
    title: 'Treino de andamento',
    detail: 'Sobe ou desce o andamento até a meta enquanto você toca.',
    synced: 'Em pausa enquanto a sincronia define o andamento.',
    from: 'De',
    target: 'Meta',
    step: 'Variação',
    interval: 'A cada',
  },
  silentBars: {
    title: 'Compassos em silêncio',
    detail: 'A percussão sai, e você segura o tempo.',
    audible: 'Toca',
    silent: 'Pausa',
  },
  status: {
    muted: 'Mudo: {{names}}',
    solo: 'Solo: {{names}}',
    trainer: 'Treino até {{bpm}} BPM',
    silentBars: 'Toca {{audibleBarCount}}, pausa {{silentBarCount}}',
  },
};
