import type { Scene } from '../scene';
import { INDOOR, KITCHEN, SKY } from './candidates';

const BAKERY: Scene = {
  backdrop: 'table',
  simple: {
    horizonY: 186,
    slots: [
      [KITCHEN.racks, 152, 42, 0.9],
      [KITCHEN.ingredients, 161, 204, 1],
      [['gingerbreadBaker', 'gingerbreadGirl'], 74, 238, 1.04],
      [KITCHEN.cookies, 152, 241, 1.1],
    ],
  },
  medium: {
    horizonY: 172,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [KITCHEN.racks, 150, 70, 0.92],
      [KITCHEN.ingredients, 164, 186, 0.9],
      [KITCHEN.trays, 66, 224, 0.98],
      [['gingerbreadBaker', 'gingerbreadGirl'], 64, 228, 0.85],
      [KITCHEN.bakes, 136, 206, 0.8],
      [KITCHEN.cookies, 170, 224, 0.8],
      [KITCHEN.cookies, 144, 242, 0.8],
    ],
  },
  detailed: {
    horizonY: 156,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [KITCHEN.racks, 36, 66, 0.85],
      [KITCHEN.racks, 154, 66, 0.85],
      [['wallClock', 'wreath'], 95, 56, 0.68],
      [KITCHEN.ingredients, 24, 172, 0.82],
      [KITCHEN.ingredients, 166, 172, 0.82],
      [KITCHEN.trays, 95, 216, 0.85],
      [['gingerbreadBaker', 'gingerbreadGirl'], 95, 220, 0.72],
      [KITCHEN.bakes, 28, 208, 0.76],
      [KITCHEN.bakes, 162, 208, 0.76],
      [KITCHEN.cookies, 18, 240, 0.72],
      [KITCHEN.cookies, 46, 241, 0.72],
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
      [INDOOR.ornaments, 160, 36, 1.2],
      [KITCHEN.jars, 163, 200, 0.92],
      [['gingerbreadInCocoa'], 72, 240, 1.04],
      [KITCHEN.cookies, 160, 241, 1.1],
    ],
  },
  medium: {
    horizonY: 176,
    slots: [
      [INDOOR.windows, 36, 48, 0.88],
      [INDOOR.wallDecor, 158, 42, 0.95],
      [INDOOR.ornaments, 100, 26, 0.8],
      [KITCHEN.jars, 22, 192, 0.75],
      [['teapot', 'cupcake'], 166, 188, 0.72],
      [['gingerbreadInCocoa'], 92, 236, 0.85],
      [KITCHEN.cookies, 22, 240, 0.9],
      [KITCHEN.cookies, 166, 240, 0.9],
    ],
  },
  detailed: {
    horizonY: 154,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [INDOOR.windows, 148, 72, 0.92],
      [INDOOR.wallDecor, 26, 58, 0.75],
      [INDOOR.ornaments, 88, 54, 0.72],
      [KITCHEN.jars, 168, 172, 0.78],
      [['teapot', 'cupcake'], 128, 168, 0.74],
      [['gingerbreadInCocoa'], 60, 222, 0.74],
      [KITCHEN.guests, 166, 220, 0.7],
      [['teapot', 'cupcake'], 128, 212, 0.72],
      [KITCHEN.cookies, 18, 242, 0.7],
      [KITCHEN.candies, 62, 243, 0.62],
      [KITCHEN.cookies, 104, 242, 0.72],
      [KITCHEN.cookies, 138, 242, 0.7],
      [KITCHEN.candies, 170, 242, 0.62],
    ],
  },
};

const CANDY_LAND: Scene = {
  backdrop: 'frostedHills',
  simple: {
    horizonY: 170,
    slots: [
      [['sun', 'smilingCloud'], 159, 30, 1.05],
      [KITCHEN.tallSweets, 162, 222, 1.1],
      [['gingerbreadBoy', 'gingerbreadGirl'], 75, 250, 1.04],
      [KITCHEN.cookies, 150, 255, 1],
    ],
  },
  medium: {
    horizonY: 126,
    slots: [
      [['sun', 'smilingCloud'], 28, 28, 0.95],
      [SKY.clouds, 110, 28, 1.05],
      [['gingerbreadHouse'], 151, 148, 0.92],
      [KITCHEN.tallSweets, 168, 226, 0.85],
      [KITCHEN.tallSweets, 134, 218, 0.7],
      [['gingerbreadBoy', 'gingerbreadGirl'], 64, 246, 0.85],
      [KITCHEN.cookies, 128, 255, 0.85],
      [KITCHEN.candies, 166, 254, 0.8],
    ],
  },
  detailed: {
    horizonY: 102,
    slots: [
      [['sun', 'smilingCloud'], 162, 25, 0.88],
      [SKY.clouds, 96, 24, 0.9],
      [['cloud'], 30, 22, 0.75],
      [['gingerbreadHouse'], 38, 130, 0.88],
      [KITCHEN.tallSweets, 140, 124, 0.68],
      [KITCHEN.tallSweets, 170, 138, 0.8],
      [KITCHEN.tallSweets, 20, 212, 0.78],
      [['cupcake', 'cocoaMug'], 166, 206, 0.8],
      [['gingerbreadBoy', 'gingerbreadGirl'], 95, 244, 0.74],
      [KITCHEN.candies, 48, 220, 0.6],
      [KITCHEN.cookies, 20, 252, 0.8],
      [KITCHEN.cookies, 50, 255, 0.62],
      [KITCHEN.candies, 142, 232, 0.6],
      [KITCHEN.cookies, 168, 253, 0.82],
    ],
  },
};

const TREATS_FOR_SANTA: Scene = {
  backdrop: 'table',
  simple: {
    horizonY: 192,
    slots: [
      [INDOOR.wallDecor, 162, 92, 0.95],
      [KITCHEN.trays, 76, 226, 1.1],
      [['bigCookie', 'gingerbreadBoy'], 76, 230, 1.02],
      [KITCHEN.teaThings, 162, 238, 0.9],
    ],
  },
  medium: {
    horizonY: 170,
    slots: [
      [INDOOR.ornaments, 24, 30, 0.9],
      [INDOOR.ornaments, 60, 22, 0.75],
      [INDOOR.windows, 152, 52, 0.92],
      [KITCHEN.jars, 160, 188, 1],
      [KITCHEN.trays, 68, 224, 1],
      [['bigCookie', 'gingerbreadBoy'], 68, 227, 0.85],
      [KITCHEN.guests, 164, 240, 0.76],
      [KITCHEN.cookies, 130, 243, 0.74],
    ],
  },
  detailed: {
    horizonY: 158,
    slots: [
      [INDOOR.ornaments, 82, 22, 0.72],
      [INDOOR.ornaments, 114, 32, 0.72],
      [INDOOR.windows, 36, 50, 0.88],
      [INDOOR.wallDecor, 162, 54, 0.85],
      [KITCHEN.jars, 22, 174, 0.8],
      [KITCHEN.teaThings, 167, 172, 0.74],
      [KITCHEN.trays, 95, 216, 0.88],
      [['bigCookie', 'gingerbreadBoy'], 95, 219, 0.74],
      [KITCHEN.guests, 24, 222, 0.68],
      [KITCHEN.teaThings, 166, 216, 0.72],
      [KITCHEN.cookies, 54, 243, 0.7],
      [KITCHEN.candies, 95, 243, 0.58],
      [KITCHEN.cookies, 136, 243, 0.7],
      [KITCHEN.cookies, 170, 243, 0.66],
    ],
  },
};

export const COOKIE_SCENES = [BAKERY, COCOA_TABLE, CANDY_LAND, TREATS_FOR_SANTA];
