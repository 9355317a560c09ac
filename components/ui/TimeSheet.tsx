import { useState } from 'react';

import { TimePicker } from './pickers/TimePicker';
import { Sheet } from './Sheet';

type TimeSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** "HH:mm". */
  value: string;
  /** Called on "Set time", before `onClose`. */
  onChange: (time: string) => void;
};

export function TimeSheet({ isOpen, onClose, title, value, onChange }: TimeSheetProps) {
  const [draft, setDraft] = useState<string | null>(null);
  const time = draft ?? value;

  function closeSheet() {
    setDraft(null);
    onClose();
  }

  function submitTime() {
    onChange(time);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={title}
      action={{ label: 'Set time', onPress: submitTime }}
    >
      <TimePicker value={time} onChange={setDraft} />
    </Sheet>
  );
}
