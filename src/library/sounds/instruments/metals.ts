import { defineInstruments } from '../defineInstruments';

export const METALS = defineInstruments([
  {
    id: 'agogo',
    name: 'Agogô',
    family: 'metal',
    role: 'timeline',
    pan: -0.45,
    strokes: {
      low: { gainDb: -11.5, note: 68, part: 'lowBell' },
      high: { gainDb: -14, note: 67, part: 'highBell' },
    },
  },
  {
    id: 'agogo-ferro',
    name: 'Agogô de ferro',
    type: 'agogo',
    family: 'metal',
    role: 'timeline',
    pan: -0.4,
    strokes: {
      low: { gainDb: -12, note: 68, part: 'lowBell' },
      high: { gainDb: -8.5, note: 67, part: 'highBell' },
    },
  },
  {
    id: 'gongue',
    name: 'Gonguê',
    family: 'metal',
    role: 'timeline',
    pan: -0.35,
    strokes: {
      low: { gainDb: -11, note: 56 },
      high: { gainDb: -7, note: 67 },
    },
  },
  {
    id: 'triangulo',
    name: 'Triângulo',
    type: 'triangle',
    family: 'metal',
    role: 'subdivision',
    pan: 0.35,
    dampSeconds: 0.012,
    strokes: {
      closed: { gainDb: -7.5, note: 80 },
      open: { gainDb: -11, note: 81 },
    },
  },
  {
    id: 'pratos',
    name: 'Pratos',
    family: 'metal',
    role: 'timeline',
    pan: 0.35,
    strokes: {
      closed: { gainDb: -12.5, note: 44 },
      open: { gainDb: -15, note: 57 },
    },
  },
  {
    id: 'prato-e-faca',
    name: 'Prato e faca',
    family: 'metal',
    role: 'subdivision',
    pan: 0.45,
    strokes: {
      short: { gainDb: -14.5, note: 73, leadInSeconds: 0.015 },
      long: { gainDb: -17.5, note: 74, leadInSeconds: 0.015 },
      hit: { gainDb: -10.5, note: 53 },
    },
  },
  {
    id: 'apito',
    name: 'Apito',
    family: 'metal',
    role: 'effect',
    pan: 0.1,
    strokes: {
      short: { gainDb: -24, note: 71 },
      long: { gainDb: -26.5, note: 72 },
      low: { gainDb: -25, note: 72 },
    },
  },
]);
