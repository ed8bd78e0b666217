import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DocumentSource } from '../../state/sharing/readDocument';
import { pickDocumentFile } from '../../state/sharing/sourceCommands';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { SettingsSection } from '../settings/SettingsSection';
import { useAppDispatch } from '../storeHooks';
import { useTranslation } from '../text/useTranslation';
import { spacing } from '../theme';
import { LazyDocumentSheet } from './LazyDocumentSheet';
import { LinkPrompt } from './LinkPrompt';
import { getProblem, ProblemText, type Problem } from './ProblemText';

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [source, setSource] = useState<DocumentSource | null>(null);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  async function createBackup(): Promise<void> {
    setProblem(null);
    try {
      const { deliverBackup } = await import('../../state/sharing/outgoingCommands');
      await dispatch(deliverBackup());
    } catch (error) {
      setProblem(getProblem(error, 'writeFailed'));
    }
  }

  /** The file's content decides what happens, so either button opens either kind. */
  async function openFile(): Promise<void> {
    setProblem(null);
    try {
      const file = await dispatch(pickDocumentFile());
      if (file) setSource({ type: 'file', file });
    } catch {
      setProblem({ type: 'readFailed' });
    }
  }

  function openLink(text: string): void {
    setIsPromptOpen(false);
    setSource({ type: 'link', text });
  }

  return (
    <SettingsSection title={t('sharing.section.title')}>
      <AppText variant="caption" color="textMuted">
        {t('sharing.section.detail')}
      </AppText>
      <View style={styles.row}>
        <Button label={t('sharing.section.backUp')} onPress={createBackup} style={styles.button} />
        <Button label={t('sharing.section.restore')} onPress={openFile} style={styles.button} />
      </View>
      <View style={styles.row}>
        <Button label={t('sharing.section.openFile')} onPress={openFile} style={styles.button} />
        <Button
          label={t('sharing.section.openLink')}
          onPress={() => setIsPromptOpen(true)}
          style={styles.button}
        />
      </View>
      {problem && <ProblemText problem={problem} />}
      {isPromptOpen && <LinkPrompt onSubmit={openLink} onCancel={() => setIsPromptOpen(false)} />}
      {source && <LazyDocumentSheet source={source} onClose={() => setSource(null)} />}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
