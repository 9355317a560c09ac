import type { Part } from '@/printables/kit';
import type { PartContext } from '@/printables/parts/context';
import * as pets from '@/printables/parts/animals/pets';
import * as reindeer from '@/printables/parts/animals/reindeer';
import * as wildlife from '@/printables/parts/animals/wildlife';
import * as furniture from '@/printables/parts/indoors/furniture';
import * as gifts from '@/printables/parts/indoors/gifts';
import * as hangings from '@/printables/parts/indoors/hangings';
import * as toys from '@/printables/parts/indoors/toys';
import * as wallDecor from '@/printables/parts/indoors/wallDecor';
import * as cookware from '@/printables/parts/kitchen/cookware';
import * as sweets from '@/printables/parts/kitchen/sweets';
import * as buildings from '@/printables/parts/outdoors/buildings';
import * as plants from '@/printables/parts/outdoors/plants';
import * as sky from '@/printables/parts/outdoors/sky';
import * as yard from '@/printables/parts/outdoors/yard';
import * as bigCookie from '@/printables/parts/subjects/bigCookie';
import * as elves from '@/printables/parts/subjects/elves';
import * as gingerbread from '@/printables/parts/subjects/gingerbread';
import * as sleighs from '@/printables/parts/subjects/sleighs';
import * as smilingHouse from '@/printables/parts/subjects/smilingHouse';
import * as snowmen from '@/printables/parts/subjects/snowmen';
import * as trees from '@/printables/parts/subjects/trees';

type DrawPart = (context: PartContext) => Part;

/** Main subjects stand on their origin, 200 tall and within x ±72 (a sleigh within ±82). */
export const SUBJECTS = {
  bigCookie: bigCookie.drawBigCookie,
  wavingElf: elves.drawWavingElf,
  elfWithGift: elves.drawElfWithGift,
  elfWithCandyCane: elves.drawElfWithCandyCane,
  elfInGift: elves.drawElfInGift,
  skatingElf: elves.drawSkatingElf,
  gingerbreadBoy: gingerbread.drawGingerbreadBoy,
  gingerbreadGirl: gingerbread.drawGingerbreadGirl,
  gingerbreadBaker: gingerbread.drawGingerbreadBaker,
  gingerbreadInCocoa: gingerbread.drawGingerbreadInCocoa,
  santaSleigh: sleighs.drawSantaSleigh,
  reindeerSleigh: sleighs.drawReindeerSleigh,
  bearSleigh: sleighs.drawBearSleigh,
  smilingHouse: smilingHouse.drawSmilingHouse,
  wavingSnowman: snowmen.drawWavingSnowman,
  snowmanWithBroom: snowmen.drawSnowmanWithBroom,
  pottedTree: trees.drawPottedTree,
  wavingTree: trees.drawWavingTree,
  bundledTree: trees.drawBundledTree,
} satisfies Record<string, DrawPart>;

const SCENERY = {
  teddy: pets.drawTeddy,
  cat: pets.drawCat,
  puppy: pets.drawPuppy,
  mouse: pets.drawMouse,
  reindeer: reindeer.drawReindeer,
  flyingReindeer: reindeer.drawFlyingReindeer,
  bunny: wildlife.drawBunny,
  fox: wildlife.drawFox,
  penguin: wildlife.drawPenguin,
  owl: wildlife.drawOwl,
  bird: wildlife.drawBird,

  fireplace: furniture.drawFireplace,
  armchair: furniture.drawArmchair,
  bookcase: furniture.drawBookcase,
  decoratedTree: furniture.drawDecoratedTree,
  grandfatherClock: furniture.drawGrandfatherClock,
  scallopedRug: furniture.drawScallopedRug,
  stripedRug: furniture.drawStripedRug,
  gift: gifts.drawGift,
  giftTower: gifts.drawGiftTower,
  toySack: gifts.drawToySack,
  bauble: hangings.drawBauble,
  hangingStar: hangings.drawHangingStar,
  bell: hangings.drawBell,
  bunting: hangings.drawBunting,
  stringLights: hangings.drawStringLights,
  heartGarland: hangings.drawHeartGarland,
  drum: toys.drawDrum,
  toyTrain: toys.drawToyTrain,
  blocks: toys.drawBlocks,
  robot: toys.drawRobot,
  sailboat: toys.drawSailboat,
  ball: toys.drawBall,
  toyDuck: toys.drawToyDuck,
  archedWindow: wallDecor.drawArchedWindow,
  curtainedWindow: wallDecor.drawCurtainedWindow,
  wreath: wallDecor.drawWreath,
  wallClock: wallDecor.drawWallClock,
  picture: wallDecor.drawPicture,
  stocking: wallDecor.drawStocking,
  toyShelf: wallDecor.drawToyShelf,

  mixingBowl: cookware.drawMixingBowl,
  cocoaMug: cookware.drawCocoaMug,
  teapot: cookware.drawTeapot,
  milkBottle: cookware.drawMilkBottle,
  cookieJar: cookware.drawCookieJar,
  flourBag: cookware.drawFlourBag,
  rollingPin: cookware.drawRollingPin,
  whisk: cookware.drawWhisk,
  plate: cookware.drawPlate,
  bakingSheet: cookware.drawBakingSheet,
  jarShelf: cookware.drawJarShelf,
  utensilRack: cookware.drawUtensilRack,
  chipCookie: sweets.drawChipCookie,
  starCookie: sweets.drawStarCookie,
  heartCookie: sweets.drawHeartCookie,
  peppermint: sweets.drawPeppermint,
  wrappedCandy: sweets.drawWrappedCandy,
  cupcake: sweets.drawCupcake,
  lollipop: sweets.drawLollipop,
  candyCane: sweets.drawCandyCane,
  iceCream: sweets.drawIceCream,
  gingerbreadHouse: sweets.drawGingerbreadHouse,

  cottage: buildings.drawCottage,
  cabin: buildings.drawCabin,
  shop: buildings.drawShop,
  townhouse: buildings.drawTownhouse,
  clockTower: buildings.drawClockTower,
  igloo: buildings.drawIgloo,
  pine: plants.drawPine,
  snowyFir: plants.drawSnowyFir,
  berryBush: plants.drawBerryBush,
  mushroom: plants.drawMushroom,
  star: sky.drawStar,
  smilingStar: sky.drawSmilingStar,
  shootingStar: sky.drawShootingStar,
  moon: sky.drawMoon,
  sun: sky.drawSun,
  snowflake: sky.drawSnowflake,
  cloud: sky.drawCloud,
  smilingCloud: sky.drawSmilingCloud,
  lamppost: yard.drawLamppost,
  signpost: yard.drawSignpost,
  mailbox: yard.drawMailbox,
  birdhouse: yard.drawBirdhouse,
  littleSnowman: yard.drawLittleSnowman,
  snowballs: yard.drawSnowballs,
  fence: yard.drawFence,
  sled: yard.drawSled,
} satisfies Record<string, DrawPart>;

export type PartName = keyof typeof SUBJECTS | keyof typeof SCENERY;

export const PARTS: Record<PartName, DrawPart> = { ...SUBJECTS, ...SCENERY };
