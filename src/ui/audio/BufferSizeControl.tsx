import type { ReactElement } from 'react';
import { Field } from '../controls/Field';
import { SegmentedControl } from '../controls/SegmentedControl';
import { useSetting } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';

const SYSTEM_CHOICE = 0;
const FRAME_COUNTS = [128, 256, 512, 1024];

export function BufferSizeControl({ framesInUse }: { framesInUse: number }): ReactElement {
  const { t } = useTranslation();
  const [preferredFrames, setPreferredFrames] = useSetting('bufferFrames');
  const isOverridden = preferredFrames !== SYSTEM_CHOICE && preferredFrames !== framesInUse;
  return (
    <Field
      label={t('audio.bufferSize')}
      hint={t(isOverridden ? 'audio.bufferOverridden' : 'audio.bufferHint')}
    >
      <SegmentedControl
        label={t('audio.bufferSize')}
        options={[
          { value: SYSTEM_CHOICE, label: t('audio.automatic') },
          ...FRAME_COUNTS.map((frameCount) => ({
            value: frameCount,
            label: String(frameCount),
            accessibleName: t('audio.bufferOption', { frameCount }),
          })),
        ]}
        value={preferredFrames}
        onChange={setPreferredFrames}
      />
    </Field>
  );
}
