import type { StyleSource } from '../types';

export const COCO: StyleSource = {
  style: {
    id: 'coco',
    name: 'Coco',
    description: {
      en:
        'A call-and-response circle dance of the northeastern coast. The drum plays three, ' +
        'three and two under a running ganzá, and the dancers answer with claps and wooden ' +
        'clogs.',
      pt:
        'Dança de roda do litoral nordestino, de pergunta e resposta. O tambor toca três, três ' +
        'e dois sob o ganzá corrido, e a roda responde com palmas e tamancos.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank forro
meter 4/4 16
tempo 108 80-135

section roda

rhythm coco-de-roda: Coco de roda
  level +4.5dB
  bombo            O..O ..M. O..O ..M.  lead -3dB
  pandeiro         MxtO xtSx MxtO xtSx  loose -3dB
  ganza            XtxT XtxT XtxT XtxT  +1dB
  palmas-roda      X..X ..X. X..X ..X.  -4dB

rhythm coco-de-arcoverde: Coco trupé
  tempo 120 100-140
  segunda          O..O ..m. O..O ..o.  lead -1dB
  tamancos         XttX ttX. XttX tXX.  loose
  pandeiro         mxto xtSx mxto xtSx  -3dB
  triangulo        MmOm MmOm MmOm MmOm  +1dB
  ganza            XtxT XtxT XtxT XtxT  -1dB

rhythm coco-praieiro: Coco praieiro
  tempo 114 92-136
  level +2.5dB
  alfaia           O..O ..O. O..O ..M.  lead -1dB
  caixa            XggX ggXg XggX gzXz  loose
  ganza            XtXt XtXt XtXt XtXt  +1dB
  palmas-roda      .... X... .... X...  -3dB

rhythm coco-de-zabumba: Coco de zabumba
  tempo 96 78-118
  level +4.5dB
  zabumba          O..O ..M. O..o ..M.  lead -2dB
  bacalhau         .x.. X..x ..x. Xx.x  loose +1dB
  ganza            XtxT XtxT XtxT XtxT  +1dB

fill virada
  lead             - - O.oO .oOO
  caixa,tamancos   - - XxxX xXXX

fill só a roda
  all                            - - !    .
  lead                           - - M    .
  palmas-roda,tamancos,bacalhau  - - X..X .XX.

triplet-fill tercinas
  lead             O.O .M  O.o OoO
  caixa,tamancos   Xxx Xxx Xxx XXX

intro
  ganza                          - - - - | - - - -
  palmas-roda,tamancos,bacalhau  . . . . | - - - -
  lead                           . . . . | . . . o.OO

ending
  all              - - !..! ..!. | ! . . .

section embolada

rhythm coco-de-embolada: Coco de embolada
  tempo 118 96-140
  level +4.5dB
  pandeiro-nylon   MxgO xgSx OxgO xXSX  lead

rhythm coco-de-ganza: Coco de ganzá
  tempo 92 76-116
  level +5dB
  pandeiro         O.gO g.S. O.gO gxS.  lead
  ganza            XtxT xtXt XtxT xtXt  +2dB

fill tapas
  lead             - - OxSO xSSx

fill rulo
  lead             - - S..r rrSo
  ganza            - - X    .

triplet-fill tercinas
  lead             MxO xtS OSO SOS

intro
  ganza            -    - -    -
  lead             Rrrr S OxtO xSSx

ending
  all              - - !..! ..!. | ! . . .
  lead             - - OxtO xtS. | O . . .

section kit
  bank drumset

rhythm kit-coco: Coco na bateria
  tacet tom floor crash
  level +4.5dB
  kick             X..X .... X..X ....  -1dB
  snare            .gg. g.X. .gg. ggXg  lead -1dB
  hihat            XxxX XxxX XxxX XxxX  +2dB

fill tons
  snare            - - .xX. .
  tom              . . .    XX..
  floor            . . .    ..XX
  hihat            - - .    .

fill tamancos
  snare            - - KkkK kKK.
  hihat,kick       - - X    .

triplet-fill tercinas
  snare            .   .X .xx .xX
  kick             X.X .  X   X
  hihat            Xx  Xx .   .

intro
  hihat            -    -    -    -
  snare            K..K ..K. K..K .xXx

ending
  all              - - !..! ..!. | . . . .
  kick             - - X..X ..X. | X . . .
  crash            . . .    .    | X . . .
`,
};
