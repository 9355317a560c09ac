import { DocumentButtons, DocumentPreview } from '@/components/documents';
import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { NoNotesPanel, NoteCardChoices, useNoteCards } from '@/modules/season';

const TITLE = 'Note cards';

export function NoteCardsScreen({ route: { params } }: ScreenProps<'NoteCards'>) {
  const { date, setDate, datesWithNotes, hasCards, buildDocument } = useNoteCards(params);
  const isCurrentSeason = params.season === undefined;

  if (!hasCards) {
    return (
      <DetailScreen title={TITLE}>
        <NoNotesPanel date={date} />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen
      title={TITLE}
      isScrollable={false}
      footer={<DocumentButtons buildDocument={buildDocument} />}
    >
      {isCurrentSeason && (
        <NoteCardChoices date={date} datesWithNotes={datesWithNotes} onChange={setDate} />
      )}
      <DocumentPreview label="Preview of the note cards" buildDocument={buildDocument} />
    </DetailScreen>
  );
}
