import type { StyleSource } from '../types';

export const BUMBA_MEU_BOI: StyleSource = {
  style: {
    id: 'bumba-meu-boi',
    name: 'Bumba meu boi',
    description: {
      en:
        'The June ox pageant of Maranhão, here in the matraca style of São Luís island. Wooden ' +
        'blocks clack two against three over big frame drums and the growl of the tambor-onça.',
      pt:
        'O auto junino do Maranhão, aqui no sotaque de matraca da ilha de São Luís. As ' +
        'matracas batem dois contra três sobre os pandeirões e o ronco do tambor-onça.',
    },
    chartTimeSig: '6/8',
    isDoubledOnJazzCharts: false,
    evidence: 'unconfirmed',
  },
  notation: `
bank folclore
meter 6/8 24
tempo 100 76-132

section batalhão
  tacet apito

rhythm boi-de-matraca: Boi de matraca
  level +2dB
  matraca          X.X .X.  -1dB
  matraca-grave    X.. X..  -1dB
  pandeirao        O.s OsS  lead
  tambor-onca      L.. l..
  maraca           Xtx Xtx

rhythm boi-toada: Toada de boi
  tempo 82 66-100
  level +5dB
  matraca          x.x .x.
  matraca-grave    x.. x..
  pandeirao        O.. o.s  lead
  maraca           X.t x.t

rhythm boi-batalhao: Batalhão pesado
  tempo 118 98-138
  level +1dB
  matraca          XgX gXg  -1dB
  matraca-grave    X.g X.g  -1dB
  pandeirao        OSO SOS  lead
  tambor-onca      L.l L.l
  maraca           XxX XxX
  palmas-roda      X.. X..  -6dB

fill três contra dois
  pandeirao        O.O .O.
  matraca-grave    X.X .X.

fill parada
  all              ! .
  pandeirao        O .oO

triplet-fill repinicado
  pandeirao        Oss SssOoo
  matraca          Xxx XXX

intro
  apito            W            .            | .            . | . . | . .
  maraca           xtxtxtxtxtxt xtxtxtxtxtxt | XtXtXtXtXtXt X | - - | - -
  matraca-grave    .            .            | .            . | - - | - -
  matraca          .            .            | .            . | . . | - -
  pandeirao        .            .            | .            . | . . | . soO

ending
  apito            W . | .            .            | . .
  all              - - | !.!          .!.          | ! .
  maraca           - - | xtxtxtxtxtxt XtXtXtXtXtXt | X .
`,
};
