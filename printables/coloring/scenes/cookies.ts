import type { Scene } from '../scene';
import { INDOOR, KITCHEN, SKY } from './candidates';

const BAKERY: Scene = {
  backdrop: 'table',
  simple: {
    horizonY: 186,
    slots: [
      [KITCHEN.racks, 154, 40, 0.9],
      [KITCHEN.ingredients, 159, 200, 1],
      [['gingerbreadBaker', 'gingerbreadGirl'], 76, 238, 1.04],
      [KITCHEN.cookies, 153, 241, 1.1],
    ],
  },
  medium: {
    horizonY: 172,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [KITCHEN.racks, 150, 70, 0.92],
      [KITCHEN.ingredients, 163, 183, 0.86],
      [KITCHEN.trays, 64, 225, 0.97],
      [['gingerbreadBaker', 'gingerbreadGirl'], 63, 228, 0.85],
      [KITCHEN.bakes, 127, 214, 0.73],
      [KITCHEN.cookies, 171, 224, 0.8],
      [KITCHEN.cookies, 143, 242, 0.8],
    ],
  },
  detailed: {
    horizonY: 156,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [KITCHEN.racks, 36, 64, 0.85],
      [KITCHEN.racks, 154, 66, 0.85],
      [['wallClock', 'wreath'], 96, 53, 0.66],
      [KITCHEN.ingredients, 25, 169, 0.78],
      [KITCHEN.ingredients, 165, 171, 0.78],
      [KITCHEN.trays, 95, 216, 0.85],
      [['gingerbreadBaker', 'gingerbreadGirl'], 95, 220, 0.72],
      [KITCHEN.bakes, 29, 212, 0.76],
      [KITCHEN.bakes, 162, 213, 0.74],
      [KITCHEN.cookies, 18, 240, 0.72],
      [KITCHEN.cookies, 48, 242, 0.72],
      [KITCHEN.tools, 116, 242, 0.74],
      [KITCHEN.cookies, 168, 241, 0.76],
    ],
  },
};

const COCOA_TABLE: Scene = {
  backdrop: 'table',
  simple: {
    horizonY: 190,
    slots: [
      [INDOOR.ornaments, 160, 37, 1.2],
      [KITCHEN.jars, 163, 199, 0.86],
      [['gingerbreadInCocoa'], 72, 240, 1.04],
      [KITCHEN.cookies, 160, 241, 1.1],
    ],
  },
  medium: {
    horizonY: 176,
    slots: [
      [INDOOR.windows, 36, 45, 0.88],
      [INDOOR.wallDecor, 158, 42, 0.95],
      [INDOOR.ornaments, 100, 26, 0.8],
      [KITCHEN.jars, 23, 192, 0.71],
      [['teapot', 'cupcake'], 166, 185, 0.7],
      [['gingerbreadInCocoa'], 93, 236, 0.85],
      [KITCHEN.cookies, 22, 237, 0.9],
      [KITCHEN.cookies, 166, 240, 0.9],
    ],
  },
  detailed: {
    horizonY: 154,
    slots: [
      [INDOOR.ornaments, 95, 58, 0.72],
      [INDOOR.garlands, 95, 3, 1],
      [INDOOR.windows, 148, 73, 0.92],
      [INDOOR.wallDecor, 24, 58, 0.75],
      [KITCHEN.jars, 166, 174, 0.74],
      [['teapot', 'cupcake'], 123, 168, 0.74],
      [['gingerbreadInCocoa'], 60, 220, 0.74],
      [KITCHEN.guests, 166, 221, 0.7],
      [['teapot', 'cupcake'], 129, 214, 0.7],
      [KITCHEN.cookies, 17, 242, 0.7],
      [KITCHEN.candies, 62, 242, 0.62],
      [KITCHEN.cookies, 107, 242, 0.72],
      [KITCHEN.cookies, 138, 242, 0.7],
      [KITCHEN.candies, 171, 242, 0.62],
    ],
  },
};

const CANDY_LAND: Scene = {
  backdrop: 'frostedHills',
  simple: {
    horizonY: 196,
    slots: [
      [['sun', 'smilingCloud'], 157, 30, 1],
      [KITCHEN.tallSweets, 164, 222, 1],
      [['gingerbreadBoy', 'gingerbreadGirl'], 78, 250, 1.04],
      [KITCHEN.cookies, 152, 255, 0.9],
    ],
  },
  medium: {
    horizonY: 126,
    slots: [
      [['sun', 'smilingCloud'], 28, 28, 0.95],
      [SKY.clouds, 110, 28, 1.05],
      [['gingerbreadHouse'], 150, 147, 0.92],
      [KITCHEN.tallSweets, 165, 226, 0.83],
      [KITCHEN.tallSweets, 129, 218, 0.7],
      [['gingerbreadBoy', 'gingerbreadGirl'], 64, 246, 0.85],
      [KITCHEN.cookies, 128, 254, 0.85],
      [KITCHEN.candies, 166, 254, 0.8],
    ],
  },
  detailed: {
    horizonY: 102,
    slots: [
      [['sun', 'smilingCloud'], 161, 26, 0.86],
      [SKY.clouds, 96, 22, 0.9],
      [['cloud'], 30, 22, 0.75],
      [['snowflake', 'cloud'], 84, 60, 0.55],
      [['gingerbreadHouse'], 37, 122, 0.85],
      [KITCHEN.tallSweets, 140, 116, 0.66],
      [KITCHEN.tallSweets, 171, 134, 0.76],
      [KITCHEN.tallSweets, 22, 204, 0.86],
      [KITCHEN.tallSweets, 166, 212, 0.78],
      [['gingerbreadBoy', 'gingerbreadGirl'], 95, 242, 0.74],
      [KITCHEN.cookies, 20, 244, 0.8],
      [KITCHEN.candies, 47, 254, 0.56],
      [KITCHEN.candies, 140, 254, 0.5],
      [['cupcake', 'cocoaMug'], 170, 254, 0.7],
    ],
  },
};

const TREATS_FOR_SANTA: Scene = {
  backdrop: 'table',
  simple: {
    horizonY: 192,
    slots: [
      [INDOOR.wallDecor, 164, 89, 0.95],
      [KITCHEN.trays, 76, 226, 1.1],
      [['bigCookie', 'gingerbreadBoy'], 76, 230, 1.02],
      [KITCHEN.teaThings, 160, 237, 0.9],
    ],
  },
  medium: {
    horizonY: 170,
    slots: [
      [INDOOR.ornaments, 24, 30, 0.9],
      [INDOOR.ornaments, 60, 24, 0.75],
      [INDOOR.windows, 153, 49, 0.9],
      [KITCHEN.jars, 159, 188, 1],
      [KITCHEN.trays, 68, 224, 1],
      [['bigCookie', 'gingerbreadBoy'], 68, 227, 0.85],
      [KITCHEN.guests, 164, 240, 0.76],
      [KITCHEN.cookies, 129, 242, 0.74],
    ],
  },
  detailed: {
    horizonY: 158,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [['wallClock', 'picture'], 97, 51, 0.54],
      [INDOOR.windows, 34, 68, 0.8],
      [['wreath', 'stocking'], 164, 62, 0.8],
      [KITCHEN.jars, 24, 174, 0.77],
      [KITCHEN.teaThings, 164, 172, 0.74],
      [KITCHEN.trays, 96, 207, 0.86],
      [['bigCookie', 'gingerbreadBoy'], 96, 213, 0.72],
      [KITCHEN.guests, 22, 222, 0.68],
      [KITCHEN.teaThings, 165, 218, 0.72],
      [KITCHEN.cookies, 53, 243, 0.7],
      [KITCHEN.candies, 95, 243, 0.58],
      [KITCHEN.cookies, 137, 243, 0.7],
      [KITCHEN.cookies, 170, 242, 0.66],
    ],
  },
};

export const COOKIE_SCENES = [BAKERY, COCOA_TABLE, CANDY_LAND, TREATS_FOR_SANTA];
