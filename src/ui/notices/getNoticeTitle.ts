import type { TFunction } from 'i18next';
import type { Notice } from '../../state/notices/noticesSlice';
import { getInstrumentName } from '../rhythm/soundDisplay';

export function getNoticeTitle(t: TFunction, notice: Notice): string {
  switch (notice.type) {
    case 'sampleLoadFailed':
      return t('common.notices.sampleLoadFailed.title', {
        instrument: getInstrumentName(notice.soundId),
      });
    case 'damagedRecords':
    case 'newerRecords':
      return t(`common.notices.${notice.type}.title`, { count: notice.count });
    default:
      return t(`common.notices.${notice.type}.title`);
  }
}
