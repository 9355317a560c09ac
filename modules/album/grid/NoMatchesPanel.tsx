import { EmptyPanel } from '@/components/ui/EmptyPanel';

type NoMatchesPanelProps = {
  /** Undefined for the Favorites filter. */
  childName: string | undefined;
  onShowAll: () => void;
};

export function NoMatchesPanel({ childName, onShowAll }: NoMatchesPanelProps) {
  return (
    <EmptyPanel
      scene="album"
      title={childName ? `No photos of ${childName} yet` : 'No favorites yet'}
      message={`Open a photo and tap ${childName ? 'their name' : 'the heart'} to find it here.`}
      action={{ label: 'Show all photos', variant: 'tinted', onPress: onShowAll }}
    />
  );
}
