import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { is } from 'valibot';
import { bpmSchema } from '../../formats/fieldSchemas';
import { MAX_BPM, MIN_BPM } from '../../music/tempo';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { TextField } from '../controls/TextField';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';

interface TempoFieldProps {
  bpm: number;
  onSubmit(bpm: number): void;
}

/** Applies a typed tempo only on submit, so that a partly typed number is never played. */
export function TempoField({ bpm, onSubmit }: TempoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(String(bpm));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const typedBpm = Math.round(Number(text.replace(',', '.')));
  const isValid = is(bpmSchema, typedBpm);

  function submitTempo(): void {
    setHasSubmitted(true);
    if (isValid) onSubmit(typedBpm);
  }

  return (
    <>
      <AppText variant="caption" color="textMuted">
        {t('transport.bpm')}
      </AppText>
      <View style={styles.row}>
        <TextField
          isCompact
          label={t('transport.bpm')}
          value={text}
          error={
            hasSubmitted && !isValid
              ? t('transport.invalidTempo', { min: MIN_BPM, max: MAX_BPM })
              : undefined
          }
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={setText}
          onSubmitEditing={submitTempo}
          style={styles.field}
        />
        <Button label={t('transport.setTempo')} shape="pill" onPress={submitTempo} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
