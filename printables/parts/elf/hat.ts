import {
  type ColorRole,
  createBlob,
  createOval,
  createScallops,
  createStar,
  createTube,
  drawDetail,
  drawShape,
  drawStripes,
  drawTrimmedLine,
  type Part,
} from '@/printables/kit';

export type ElfHatOptions = {
  hat?: 'floppy' | 'curly';
  brim?: 'fur' | 'band';
  hatColor?: ColorRole;
  /** Leaves out small decoration, for young children and for small sizes. */
  isPlain?: boolean;
};

function drawFloppyCone(color: ColorRole, isPlain: boolean): Part {
  const cone = createBlob(
    '-36,-24! -29,-50 -10,-71 16,-79 41,-71 57,-50! 42,-56 28,-56! 34,-41 37,-24!',
  );
  return [
    drawShape(cone, color),
    !isPlain && [
      drawTrimmedLine(cone, '-40,-42 0,-51 40,-43'),
      drawTrimmedLine(cone, '17,-84 29,-70 34,-54'),
    ],
    drawTrimmedLine(cone, '-30,-60 4,-64 30,-55'),
    drawShape(createScallops(createOval(58, -46, 8.5), 8), 'cream'),
  ];
}

function drawCurlyCone(color: ColorRole, isPlain: boolean): Part {
  const cone = createBlob(
    '-36,-24! -25,-48 -12,-68 6,-81 26,-81 40,-69! 28,-71 19,-66 23,-48 36,-24!',
  );
  return [
    drawShape(cone, color),
    isPlain
      ? drawTrimmedLine(cone, '-30,-52 0,-57 30,-52')
      : drawDetail(createStar(1, -53, 9), 'gold'),
    drawShape(createOval(44, -65, 7), 'gold'),
  ];
}

/** In the head's coordinates: the brim spans x ±43 near y -25, and the top is at y -82. */
export function drawElfHat({
  hat = 'curly',
  brim = 'fur',
  hatColor = 'green',
  isPlain = false,
}: ElfHatOptions = {}): Part {
  const band = createTube('-35,-21 0,-30 35,-21', brim === 'fur' ? 13 : 15);
  return [
    hat === 'curly' ? drawCurlyCone(hatColor, isPlain) : drawFloppyCone(hatColor, isPlain),
    brim === 'fur'
      ? drawShape(createScallops(band, 17, 0.36), 'cream')
      : [drawShape(band, 'red'), !isPlain && drawStripes(band, 6, 'cream')],
  ];
}
