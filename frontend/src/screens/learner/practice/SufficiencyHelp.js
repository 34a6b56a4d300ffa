import { useState } from 'react';
import { SufficiencyGuide } from '../../../components/content/SufficiencyGuide.js';
import { Button, Sheet } from '../../../components/ui/index.js';

const TITLE = 'How Data Sufficiency works';

export function SufficiencyHelp() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={TITLE}
        icon="help-circle-outline"
        variant="quiet"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <SufficiencyGuide />
        </Sheet>
      )}
    </>
  );
}
