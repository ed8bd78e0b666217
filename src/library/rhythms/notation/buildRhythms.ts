import type { Pattern, Rhythm } from '../../../music/rhythm';
import { buildGroove } from './buildGroove';
import { buildPattern, buildTemplate } from './buildPattern';
import type { PatternTemplate } from './buildPattern';
import { addErrorLocation, parseNotation } from './parseNotation';
import type { PatternNode, RhythmNode, SectionNode } from './parseNotation';

/** Fixed, so that the library is the same on every start. */
const BUILT_IN_UPDATED_AT = '2027-01-01T00:00:00.000Z';

type TemplateCache = Map<PatternNode, PatternTemplate>;

function buildRhythm(
  node: RhythmNode,
  section: SectionNode,
  styleId: string,
  templateCache: TemplateCache,
): Rhythm {
  const { bankId, meter, tempo, feel } = node.settings;
  if (!bankId || !meter || !tempo) throw new Error('"bank", "meter" and "tempo" are required');
  if (meter !== section.settings.meter) throw new Error('"meter" must be set for a whole section');
  if (!section.intro || !section.ending) throw new Error('the section lacks an intro or an ending');
  const grooveRows = buildGroove(node, meter);

  const applyPattern = (pattern: PatternNode): Pattern => {
    const template = templateCache.get(pattern) ?? buildTemplate(pattern, meter);
    templateCache.set(pattern, template);
    return buildPattern(template, grooveRows);
  };

  return {
    id: node.id,
    name: node.name,
    bankId,
    builtIn: true,
    timeSig: meter.timeSig,
    stepsPerBar: meter.stepsPerBar,
    tracks: grooveRows.map((row) => row.track),
    fills: section.fills.map(applyPattern),
    intro: applyPattern(section.intro),
    ending: applyPattern(section.ending),
    favourite: false,
    updatedAt: BUILT_IN_UPDATED_AT,
    style: styleId,
    tempo: tempo.bpm,
    tempoRange: tempo.range,
    feel,
  };
}

/** Converts a style's notation to rhythms. An error names the style, the rhythm and the row. */
export function buildRhythms(styleId: string, notation: string): Rhythm[] {
  const templateCache: TemplateCache = new Map();
  try {
    return parseNotation(notation).flatMap((section) =>
      section.rhythms.map((node) => {
        try {
          return buildRhythm(node, section, styleId, templateCache);
        } catch (error) {
          throw addErrorLocation(error, `rhythm "${node.id}"`);
        }
      }),
    );
  } catch (error) {
    throw addErrorLocation(error, `style "${styleId}"`);
  }
}
