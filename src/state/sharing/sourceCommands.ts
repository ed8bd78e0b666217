import type { PickedFile } from '../../ports/files';
import type { ShareLinks } from '../../ports/shareLinks';
import type { Command } from '../rootReducer';

export const DOCUMENT_MIME_TYPE = 'application/json';
export const DOCUMENT_EXTENSION = '.json';

export function pickDocumentFile(): Command<Promise<PickedFile | null>> {
  return (_dispatch, _getState, { services }) =>
    services.files.pickFile({
      mimeTypes: [DOCUMENT_MIME_TYPE],
      extensions: [DOCUMENT_EXTENSION],
    });
}

export function getShareLinks(): Command<ShareLinks> {
  return (_dispatch, _getState, { services }) => services.shareLinks;
}
