import type { importing as en } from '../en/importing';
import type { Translation } from '../translation';

export const importing: Translation<typeof en> = {
  title: 'Importar arquivo MIDI',
  save: 'Salvar ritmo',
  listen: 'Ouvir',
  stop: 'Parar',
  summary: '{{timeSig}} · {{stepsPerBar}} passos · {{tempo}} BPM',
  channel: 'Canal',
  channelOption: 'Canal {{number}}',
  noDrumChannel:
    'O canal 10, onde costuma ficar a bateria, não tem notas. Confira se estas são de percussão.',
  track: 'Faixa',
  allTracks: 'Todas as faixas',
  trackOption: 'Faixa {{number}}',
  bar: 'Compasso',
  barValue: '{{number}} de {{last}}',
  sounds: 'Notas e seus sons',
  note_one: 'Nota {{number}} ({{name}}) · {{count}} batida',
  note_other: 'Nota {{number}} ({{name}}) · {{count}} batidas',
  soundFor: 'Som da nota {{number}}',
  leftOut: 'Fica de fora',
  leaveOut: 'Deixar de fora',
  noRow: '{{sound}}: não coube',
  nothingToSave: 'Nenhuma nota deste compasso tem som. Escolha um som abaixo ou outro compasso.',
  allFits: 'Tudo neste compasso coube.',
  warnings: {
    title: 'O que não coube',
    noRow_one:
      'Um ritmo tem 8 linhas, então {{count}} batida fica de fora. Tire outra nota ou use o mesmo instrumento em duas.',
    noRow_other:
      'Um ritmo tem 8 linhas, então {{count}} batidas ficam de fora. Tire outra nota ou use o mesmo instrumento em duas.',
    noSound_one: '{{count}} batida está em uma nota sem som correspondente. Escolha um abaixo.',
    noSound_other: '{{count}} batidas estão em notas sem som correspondente. Escolha abaixo.',
    offGrid_one: '{{count}} batida estava fora da grade e foi para o passo mais próximo.',
    offGrid_other: '{{count}} batidas estavam fora da grade e foram para o passo mais próximo.',
    merged_one: '{{count}} batida caiu no mesmo passo que outra do instrumento e foi unida a ela.',
    merged_other:
      '{{count}} batidas caíram no mesmo passo que outras do instrumento e foram unidas a elas.',
    meterConverted: 'Este compasso é em {{meter}}. Ele fica escrito em {{timeSig}} e soa igual.',
    barPadded:
      'Este compasso de {{meter}} é mais curto que um de {{timeSig}}, então termina em silêncio.',
    barCut_zero: 'Este compasso de {{meter}} foi cortado para {{timeSig}}. Só se perde silêncio.',
    barCut_one: 'Este compasso de {{meter}} foi cortado para {{timeSig}} e perde {{count}} batida.',
    barCut_other:
      'Este compasso de {{meter}} foi cortado para {{timeSig}} e perde {{count}} batidas.',
    tempoClamped:
      'Os {{fileBpm}} BPM do arquivo estão fora do limite. O andamento fica em {{bpm}}.',
  },
  failures: {
    title: 'Não foi possível importar',
    retry: 'Escolher outro arquivo',
    unreadable: 'Não foi possível abrir o arquivo. Se ele está na nuvem, baixe-o primeiro.',
    tooLarge: 'O arquivo tem mais de {{megabytes}} MB. Exporte só a bateria ou menos compassos.',
    tooManyTracks: 'O arquivo tem mais de {{trackCount}} faixas. Exporte só a bateria.',
    notMidi: 'Este não é um arquivo MIDI. Escolha um arquivo MIDI padrão, terminado em .mid.',
    truncated: 'O arquivo está incompleto. Baixe ou exporte de novo.',
    damaged: 'O arquivo está danificado. Exporte de novo no programa que o criou.',
    timecode:
      'O arquivo conta o tempo em quadros de vídeo e não tem compassos. Exporte em compassos e tempos.',
    noNotes: 'O arquivo não tem notas.',
  },
};
