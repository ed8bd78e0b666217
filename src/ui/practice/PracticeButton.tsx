import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../controls/IconButton';
import { useTranslation } from '../text/useTranslation';
import { PracticeSheet } from './PracticeSheet';

export function PracticeButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t('practice.title')}
        icon={SlidersVertical}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PracticeSheet initialPage="mixer" onClose={() => setIsOpen(false)} />}
    </>
  );
}
