import type { StyleSource } from '../types';

export const SAMBA_DE_RODA: StyleSource = {
  style: {
    id: 'samba-de-roda',
    name: 'Samba de roda',
    description: {
      en:
        'The circle samba of the Recôncavo, in Bahia. Hands clap three, three and two, a knife ' +
        'scrapes a plate, and the lowest drum answers the dancer’s feet.',
      pt:
        'O samba do Recôncavo Baiano. As palmas batem três, três e dois, a faca raspa o prato ' +
        'e o tambor mais grave responde aos pés de quem samba.',
    },
    chartTimeSig: '2/4',
    isDoubledOnJazzCharts: false,
    evidence: 'single-source',
  },
  notation: `
bank samba
meter 4/4 16
tempo 112 92-135
feel 0 0.05 -0.16 -0.21

section roda

rhythm samba-de-roda: Samba de roda
  level +2.5dB
  rum              M.gS O.Og M.gS OoOg  lead -1dB
  pandeiro         MxtS OxtS MxtS OxtS  loose -3dB
  palmas-roda      X..X ..X. X..X ..X.  -1dB
  agogo            H.H. LL.H .H.H .LL.  +1dB
  prato-e-faca     XxxX XxxX XxxX XxxX  +2dB

rhythm samba-chula: Samba chula
  tempo 98 84-120
  level +3.5dB
  pandeiro         MxtX OxtO MxtS OxtO  lead
  prato-e-faca     W.xX W.xX W.xX WxxX  +2dB
  palmas           x..x ..x. x..x ..x.
  segunda          m... O... m... O..o  -2dB

rhythm samba-corrido: Samba corrido
  tempo 126 108-144
  level +1dB
  segunda          m... O.o. m... O.o.  -1dB
  timbal           BgSg SOgS gSgS OOSg  lead
  pandeiro-nylon   MxtS OxtS MxtS OxtO  loose -3dB
  palmas-roda      X..X ..X. X..X ..X.  -1dB
  triangulo        mmOm mmOm mmOm mmOm
  reco-reco        XxxX XxxX XxxX XxxX

rhythm samba-de-roda-atabaques: Samba de roda nos atabaques
  level +3dB
  rum              B..s O.O. .s.s O.OO  lead -1dB
  rumpi            SggS OOgg SggS OOgg  loose -3dB
  le               SgSg SSgS gSgS gSSg  -5dB
  palmas-roda      X..X ..X. X..X ..X.  -1dB

rhythm samba-de-roda-prato: Prato, pandeiro e palmas
  tempo 106 88-128
  level +3dB
  pandeiro         Mxts OxSo Mxts OoSo  lead
  prato-e-faca     KxxW .xKx KxxW .xKx  +4dB
  palmas           X..X ..X. X..X ..X.  -2dB

fill umbigada
  lead             - - SgSg OOOO

fill corte
  all              - - !..! ..!.
  lead             - - OggO ggSS

triplet-fill tercinas
  lead             M OO SOO SOO

intro
  palmas,palmas-roda         - - - - | - - -    -
  prato-e-faca,reco-reco,le  . . . . | - - -    -
  lead                       . . . . | . . S..S O.OO

ending
  all              - - -    .    | ! . . .
  lead             - - S.SS rrRR | O . . .

section kit
  bank drumset
  feel 0 -0.02 -0.08 -0.14

rhythm kit-samba-de-roda: Samba de roda na bateria
  tacet crash
  level +4dB
  kick             X..x X..x X..x X..x  -3dB
  cross-stick      X..X ..X. X..X ..X.
  hihat            Xxx. .x.x Xxx. ...x  +2dB
  tom              .... x... .... xx..  lead
  floor            .... .... .... ..x.  loose

fill atabaque
  tom              - - .xx. Xx..
  floor            - - .    ..XX
  hihat            - - .    .

fill corte
  kick,floor       - - X..X ..X.
  hihat,tom        - - .    .

triplet-fill tercinas
  tom                .  x  Xxx .
  floor              .  .  .   XxX
  cross-stick,hihat  Xx Xx .   .
  kick               X  X  X   X

intro
  cross-stick      - - - - | - - - -
  kick             . . . . | - - - -
  tom              . . . . | . . . Xx.x

ending
  all              - - .    .    | . . . .
  tom              - - X.xx rr.. | . . . .
  floor            - - .    ..XX | . . . .
  kick             - - -    X    | X . . .
  crash            . . .    .    | X . . .
`,
};
