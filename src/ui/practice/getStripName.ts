import { findInstrument } from '../../library/sounds/catalog';

/** A strip that several builds of an instrument share drops the material from its name. */
const SHARED_STRIP_NAMES: Record<string, string> = {
  'pandeiro-nylon': 'Pandeiro',
  'tamborim-nylon': 'Tamborim',
  'reco-reco': 'Reco-reco',
};

export function getStripName(stripId: string): string {
  return SHARED_STRIP_NAMES[stripId] ?? findInstrument(stripId)?.name ?? stripId;
}
