import type { exporting as en } from '../en/exporting';
import type { Translation } from '../translation';

export const exporting: Translation<typeof en> = {
  title: 'Exportar “{{name}}”',
  format: 'Formato',
  formats: { mix: 'Mix WAV', stems: 'Stems', midi: 'MIDI' },
  formatHints: {
    mix: 'Um arquivo estéreo que soa como o app toca.',
    stems: 'Um zip com um WAV para cada instrumento e um para o reverb. Juntos, eles formam a mix.',
    midi: 'As notas com andamento, fórmula de compasso e ginga, para uma DAW.',
  },
  length: 'Duração',
  tempo: 'Andamento',
  sampleRate: 'Taxa de amostragem',
  sampleRates: { hz44100: '44,1 kHz', hz48000: '48 kHz' },
  bitDepth: 'Resolução',
  bits: '{{bitDepth}} bits',
  noteMapHints: {
    slots: 'Mantém cada toque separado, para este app ou para o seu drum rack.',
    generalMidi: 'Toca em qualquer bateria General MIDI. Alguns toques dividem a mesma nota.',
  },
  endings: { rhythm: 'Loop sem emenda', song: 'Soa até o fim' },
  size: '~{{megabytes}} MB',
  muted: 'O mixer deixa de fora: {{names}}',
  skipped_one: '{{count}} parte fica de fora, porque o ritmo dela não existe mais.',
  skipped_other: '{{count}} partes ficam de fora, porque os ritmos delas não existem mais.',
  progress: 'Exportando',
  delivered: 'Exportado: {{fileName}}',
  failures: {
    silent: 'Não há nada para soar. Adicione notas ou partes, ou tire um instrumento do mudo.',
    tooLong: 'Dá para exportar no máximo {{minutes}} minutos. Encurte a música.',
    tooLarge: 'O arquivo passaria de {{gigabytes}} GB. Escolha 16 bits ou a mix, ou exporte menos.',
    sampleLoadFailed: 'Não foi possível carregar um som. Confira a conexão e tente de novo.',
    writeFailed: 'Não foi possível gravar o arquivo. Libere espaço e tente de novo.',
  },
  labels: { intro: 'Introdução', ending: 'Final', reverb: 'Reverb' },
};
