import type { StyleSource } from '../types';

export const SAMBA_REGGAE: StyleSource = {
  style: {
    id: 'samba-reggae',
    name: 'Samba-reggae',
    description: {
      en:
        'The sound of Salvador’s blocos afro since the 1980s. Two low surdos trade the beats, ' +
        'a higher one doubles into the bar line, and repiques crack out the timeline with thin ' +
        'sticks.',
      pt:
        'O som dos blocos afro de Salvador desde os anos 1980. Dois surdos de fundo alternam ' +
        'os tempos, a dobra puxa o compasso seguinte e os repiques estalam a clave com ' +
        'varetas.',
    },
    chartTimeSig: '4/4',
    isDoubledOnJazzCharts: false,
    evidence: 'confirmed',
  },
  notation: `
bank afro
meter 4/4 16
tempo 98 84-120
feel 0 -0.04 -0.04 -0.05

section bloco

rhythm samba-reggae: Samba-reggae
  level -0.5dB
  segunda          O... m... O... m...  -1dB
  primeira         m... O... m... O...  -1dB
  terceira         .... ..O. .... OoOO  lead -1dB
  repique-varetas  X..X ..X. ..X. .X..  -1dB
  caixa            XggX ggXg ggXg gXgg  loose -1dB

rhythm samba-reggae-contratempo: Samba-reggae no contratempo
  tempo 88 74-106
  level +1dB
  segunda          O... .... O... ....  -1dB
  primeira         .... O... .... O...  -1dB
  terceira         .... ..oo .... O.O.  lead -1dB
  repique-varetas  ..XX ..XX ..XX ..XX  -2dB
  caixa            ggXX ggXX ggXX ggXX  loose -3dB

rhythm samba-reggae-timbal: Samba-reggae com timbal
  tempo 106 90-126
  level +0.5dB
  segunda          O... m... O... m...  -1dB
  primeira         m... O... m... O...  -1dB
  terceira         .... ..o. ...o O.Oo  loose -2dB
  repique-varetas  X..X ..X. ..X. X...  -2dB
  timbal           BgSS ggOO BgSg SSOO  lead
  ganza            XtxT XtxT XtxT XtxT  +1dB

rhythm samba-reggae-ladeira: Samba-reggae na ladeira
  tempo 114 98-132
  segunda          O... m... O... m...  -1dB
  primeira         m... O... m... O.o.  -1dB
  terceira         ...o ..O. .o.o OOOO  lead -2dB
  repique-varetas  ..XX ..XX ..XX .XXX  loose -3dB
  caixa            AggA ggAg ggAg Aggg  -2dB
  agogo            H..H ..H. ..L. L...  +1dB
  timbal           B..S ..S. B.S. S.oo  loose -3dB

rhythm samba-reggae-canto: Samba-reggae para o canto
  tempo 90 76-108
  level +2.5dB
  segunda          o... .... o... ....
  primeira         .... O... .... O...  -1dB
  terceira         .... .... .... o.o.  lead +1dB
  repique-varetas  x..x ..x. ..x. x...

fill dobra
  terceira         - - ooOo OoOO
  repique-varetas  - - X.XX .XXX
  timbal           - - SSOO SSOO

fill pergunta e resposta
  all                        - - .    .
  repique-varetas,caixa      - - XdXX .
  primeira,segunda,terceira  - - m    oo.O

triplet-fill tercinas
  terceira         .  .O Ooo OOO
  repique-varetas  X  .X XXX XXX
  caixa            Xg gX Xxx Xxx

intro
  repique-varetas   X.XX .XX. .    . | X..X ..X. ..X. XxXX
  primeira,segunda  .    .    o.o. o | .    .    .    .
  terceira          .    .    o.o. o | .    .    .    OoOO

ending
  all               - - - - | !..! ..!. ..!. !
  segunda,terceira  - - - - | o..o ..o. ..o. o

section kit
  bank drumset

rhythm kit-samba-reggae: Samba-reggae na bateria
  tacet crash
  level +4dB
  kick             X... X... X... X...  -2dB
  snare            X..X ..X. ..X. .X..  -3dB
  tom              .... x.x. .... ....  loose
  floor            .... .... x... XxXX  lead -1dB
  pedal            ..X. ..X. ..X. ..X.  +4dB

fill dobra
  tom              - - XxXx .
  floor            - - .    XxXX
  snare            - - .    .

fill pergunta e resposta
  snare            - - AdXA .
  floor,kick       - - .    XX.X

triplet-fill tercinas
  snare            X .X .   .
  tom              . x  XxX .
  floor            . .  .   XxX

intro
  snare            X..X ..X. ..X. .
  floor            .    .    .    XxXX

ending
  all              - - - - | .    .    .    .
  snare,kick       - - - - | X..X ..X. ..X. X
  crash            . . . . | .    .    .    X
`,
};
