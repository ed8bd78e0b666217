import { createFileName } from '../../formats/fileName';
import type { ExportPlan } from '../../playback/export/exportPlan';
import {
  ExportError,
  ExportTask,
  type ExportFailure,
  type ExportObserver,
} from '../../playback/export/exportTask';
import { renderMidiFile } from '../../playback/export/renderMidiFile';
import { writeMix, writeStems, type StemLabels } from '../../playback/export/writeAudioFiles';
import type { OutgoingFile } from '../../ports/files';
import type { Command } from '../rootReducer';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import type { TransferSubject } from '../transfer/transferSlice';
import { createExportPlan, type ExportOptions } from './exportOptions';
import { selectExportSummary, type ExportRefusal } from './exportSummary';

const FILE_TYPES = {
  mix: { extension: '.wav', mimeType: 'audio/wav' },
  stems: { extension: '.zip', mimeType: 'application/zip' },
  midi: { extension: '.mid', mimeType: 'audio/midi' },
} as const;

/** Text that is written into files, in the user's language. */
interface ExportLabels extends StemLabels {
  intro: string;
  ending: string;
}

export interface ExportRequest extends ExportObserver {
  subject: TransferSubject;
  options: ExportOptions;
  labels: ExportLabels;
}

export type ExportResult =
  { type: 'delivered'; fileName: string } | { type: ExportRefusal | ExportFailure | 'writeFailed' };

/** Renders the state at the time of the call, and hands the file to the user. It never rejects. */
export function exportFile(request: ExportRequest): Command<Promise<ExportResult>> {
  return async (_dispatch, getState, { services }) => {
    const { subject, options } = request;
    const state = getState();
    const { refusal } = selectExportSummary(state, subject, options);
    if (refusal) return { type: refusal };

    const plan = createExportPlan(state, subject, options);
    const task = new ExportTask(services.renderSupport, request);
    const { extension, mimeType } = FILE_TYPES[options.format];
    const fileName = createFileName(plan.song.name, extension);
    let file: OutgoingFile | undefined;
    try {
      file = await services.files.createFile(fileName, mimeType);
      await writeContent(file, plan, request, state.records.settings.reverb, task);
      await task.yieldIfDue();
      await file.deliver();
      return { type: 'delivered', fileName };
    } catch (error) {
      await Promise.allSettled([file?.discard()]);
      return { type: error instanceof ExportError ? error.failure : 'writeFailed' };
    }
  };
}

async function writeContent(
  file: OutgoingFile,
  plan: ExportPlan,
  { subject, options, labels }: ExportRequest,
  reverb: number,
  task: ExportTask,
): Promise<void> {
  // The volume control is a listening level, which a MIDI controller may have left at 0.
  const settings = { ...options, reverb, masterVolume: DEFAULT_SETTINGS.masterVolume };
  switch (options.format) {
    case 'mix':
      return writeMix(plan, settings, task, file);
    case 'stems':
      return writeStems(plan, { ...settings, labels }, task, file);
    case 'midi': {
      const sectionNames = subject.type === 'song' ? labels : null;
      return file.appendBytes(await renderMidiFile(plan, { ...options, sectionNames }, task));
    }
  }
}
