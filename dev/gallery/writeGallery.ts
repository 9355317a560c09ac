import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { writeColoringGallery } from './coloring';
import { writeCraftGallery } from './crafts';
import { writeIdeaGallery } from './ideas';
import { writeMascotGallery } from './mascot';

function formatIndex(sections: readonly string[]): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Merrynook gallery</title>
<style>
  body { margin: 24px; font: 14px system-ui, sans-serif; background: #f3f4f6; color: #111827; }
  .figures { display: grid; grid-template-columns: repeat(auto-fill, minmax(220px, 1fr)); gap: 16px; }
  .figures a { color: inherit; text-align: center; text-decoration: none; }
  .figures img { display: block; width: 100%; margin-bottom: 4px; }
</style>
<h1>Merrynook gallery</h1>
${sections.join('\n')}
</html>
`;
}

async function writeGallery(outputDirectory: string, firstSeed: number): Promise<void> {
  const sections = await Promise.all([
    writeMascotGallery(outputDirectory),
    writeIdeaGallery(outputDirectory),
    writeColoringGallery(outputDirectory, firstSeed),
    writeCraftGallery(outputDirectory, firstSeed),
  ]);
  const indexPath = path.resolve(outputDirectory, 'index.html');
  await writeFile(indexPath, formatIndex(sections));
  console.log(`Wrote ${indexPath}`);
}

const [directoryArgument, seedArgument = '1'] = process.argv.slice(2);
if (directoryArgument && /^\d+$/.test(seedArgument)) {
  void writeGallery(directoryArgument, Number(seedArgument));
} else {
  console.error('Usage: npm run gallery -- DIR [FIRST_SEED], where FIRST_SEED is an integer ≥ 0');
  process.exitCode = 2;
}
