import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { BUILT_IN_RHYTHMS, STYLES } from '../../../library/rhythms/catalog';
import { setFeelOffset } from '../../../music/edits/timingEdits';
import { STRAIGHT } from '../../../music/microtiming';
import type { Feel } from '../../../music/rhythm';
import { applyEdit } from '../../../state/editor/editCommands';
import { Field } from '../../controls/Field';
import { useAppDispatch } from '../../storeHooks';
import { useTranslation } from '../../text/useTranslation';
import { colors } from '../../theme';
import { ChipGroup } from '../controls/ChipGroup';
import { EditSlider } from '../controls/EditSlider';

/** The first sixteenth is the beat itself and never moves. */
const SIXTEENTH_INDICES = [1, 2, 3] as const;
/** In percent of a sixteenth. */
const MAX_OFFSET = 50;

interface FeelPreset {
  feel: Feel;
  /** Undefined for the straight feel. */
  styleName?: string;
}

const PRESETS = collectPresets();

export function FeelField({ feel }: { feel: Feel }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Field label={t('editor.timing.feel')}>
      <ChipGroup
        label={t('editor.timing.feel')}
        options={[...PRESETS].map(([value, { styleName }]) => ({
          value,
          label: styleName ?? t('editor.timing.straight'),
          color: colors.accent,
        }))}
        value={feel.join()}
        isWrapped
        onChange={(key) =>
          dispatch(applyEdit((rhythm) => ({ ...rhythm, feel: PRESETS.get(key)!.feel })))
        }
      />
      {SIXTEENTH_INDICES.map((index) => {
        const percent = Math.round(feel[index] * 100);
        return (
          <EditSlider
            key={index}
            label={t(`editor.timing.sixteenth${index}`)}
            value={percent}
            valueText={formatOffset(t, percent)}
            min={-MAX_OFFSET}
            max={MAX_OFFSET}
            onChange={(value, undoGroupId) =>
              dispatch(
                applyEdit((rhythm) => setFeelOffset(rhythm, index, value / 100), { undoGroupId }),
              )
            }
          />
        );
      })}
    </Field>
  );
}

/** The library's distinct feels by their joined offsets, at most one for each style. */
function collectPresets(): Map<string, FeelPreset> {
  const presets = new Map<string, FeelPreset>([[STRAIGHT.join(), { feel: STRAIGHT }]]);
  for (const { id, name } of STYLES) {
    const feel = BUILT_IN_RHYTHMS.find(({ style }) => style === id)?.feel ?? STRAIGHT;
    if (!presets.has(feel.join())) presets.set(feel.join(), { feel, styleName: name });
  }
  return presets;
}

function formatOffset(t: TFunction, percent: number): string {
  if (percent === 0) return t('editor.timing.onGrid');
  return t(percent < 0 ? 'editor.timing.early' : 'editor.timing.late', {
    value: Math.abs(percent),
  });
}
