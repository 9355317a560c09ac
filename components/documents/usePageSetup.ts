import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import type { PageSetup } from '@/printables/documents';

/** The paper size is the one chosen in Settings, or else that of the device's region. */
export function usePageSetup(): PageSetup {
  const { printer } = useServices().platform;
  const paperSize = usePreference('paperSize') ?? printer.getDefaultPaperSize();
  return { paperSize, needsPageRule: printer.needsPageRule };
}
