import type { Candidates } from '../scene';

// The parts of one list share an origin and have about the same size, so any of them fits a slot.

type CandidateLists = Record<string, Candidates>;

export const SKY = {
  day: ['sun', 'smilingCloud', 'snowflake'],
  night: ['moon', 'smilingStar'],
  clouds: ['cloud', 'smilingCloud'],
  nightClouds: ['cloud', 'shootingStar'],
  sparkles: ['star', 'snowflake'],
} satisfies CandidateLists;

export const OUTDOOR = {
  trees: ['pine', 'snowyFir'],
  houses: ['cottage', 'cabin', 'shop'],
  homes: ['cottage', 'cabin'],
  polarHomes: ['cottage', 'cabin', 'igloo'],
  towers: ['townhouse', 'clockTower'],
  posts: ['lamppost', 'signpost', 'mailbox', 'birdhouse'],
  polarPosts: ['signpost', 'mailbox', 'lamppost'],
  animals: ['bunny', 'fox', 'owl'],
  friends: ['penguin', 'bunny', 'fox', 'littleSnowman'],
  neighbors: ['penguin', 'puppy', 'cat', 'bunny'],
  undergrowth: ['mushroom', 'berryBush', 'bird'],
  smallThings: ['snowballs', 'berryBush', 'bird'],
  wideThings: ['sled', 'fence', 'berryBush'],
} satisfies CandidateLists;

export const INDOOR = {
  garlands: ['bunting', 'stringLights', 'heartGarland'],
  ornaments: ['bauble', 'hangingStar', 'bell'],
  windows: ['archedWindow', 'curtainedWindow'],
  wallDecor: ['wreath', 'wallClock', 'picture', 'stocking'],
  shelves: ['toyShelf', 'jarShelf'],
  wideFurniture: ['fireplace', 'armchair', 'bookcase'],
  tallFurniture: ['grandfatherClock', 'giftTower'],
  centerpieces: ['decoratedTree', 'giftTower'],
  rugs: ['scallopedRug', 'stripedRug'],
  pets: ['cat', 'puppy', 'teddy'],
  gifts: ['gift', 'toySack'],
  toys: ['drum', 'toyTrain', 'blocks', 'robot', 'sailboat'],
  smallToys: ['ball', 'toyDuck'],
} satisfies CandidateLists;

export const KITCHEN = {
  racks: ['jarShelf', 'utensilRack'],
  ingredients: ['flourBag', 'milkBottle', 'cookieJar'],
  jars: ['milkBottle', 'cookieJar'],
  bakes: ['mixingBowl', 'cupcake'],
  teaThings: ['teapot', 'cupcake', 'cocoaMug'],
  tools: ['rollingPin', 'whisk'],
  trays: ['plate', 'bakingSheet'],
  guests: ['mouse', 'teddy', 'cat'],
  cookies: ['chipCookie', 'starCookie', 'heartCookie'],
  candies: ['peppermint', 'wrappedCandy'],
  tallSweets: ['lollipop', 'candyCane', 'iceCream'],
} satisfies CandidateLists;
