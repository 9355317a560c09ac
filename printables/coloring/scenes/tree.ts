import type { Scene } from '../scene';
import { INDOOR, OUTDOOR, SKY } from './candidates';

const PARLOR: Scene = {
  backdrop: 'room',
  simple: {
    horizonY: 204,
    slots: [
      [INDOOR.ornaments, 28, 36, 1.15],
      [INDOOR.windows, 154, 50, 0.88],
      [['pottedTree', 'wavingTree'], 82, 251, 1.06],
      [INDOOR.gifts, 165, 254, 0.88],
    ],
  },
  medium: {
    horizonY: 196,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 36, 74, 0.85],
      [INDOOR.wallDecor, 156, 70, 1],
      [INDOOR.rugs, 96, 233, 0.92],
      [['pottedTree', 'wavingTree'], 96, 235, 0.88],
      [INDOOR.gifts, 21, 228, 0.72],
      [INDOOR.smallToys, 36, 255, 0.66],
      [INDOOR.pets, 164, 255, 0.78],
    ],
  },
  detailed: {
    horizonY: 150,
    slots: [
      [INDOOR.ornaments, 95, 60, 0.74],
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 27, 62, 0.66],
      [['wreath', 'picture'], 148, 56, 0.72],
      [['fireplace'], 150, 160, 0.85],
      [INDOOR.rugs, 64, 210, 0.89],
      [['pottedTree', 'wavingTree'], 65, 216, 0.74],
      [INDOOR.pets, 134, 210, 0.66],
      [INDOOR.gifts, 170, 204, 0.62],
      [['gift'], 19, 255, 0.6],
      [INDOOR.smallToys, 54, 254, 0.62],
      [INDOOR.smallToys, 88, 254, 0.62],
      [INDOOR.toys, 124, 254, 0.62],
      [INDOOR.toys, 166, 254, 0.66],
    ],
  },
};

const FOREST: Scene = {
  backdrop: 'mountains',
  simple: {
    horizonY: 158,
    slots: [
      [SKY.day, 158, 32, 1.1],
      [SKY.clouds, 32, 28, 0.9],
      [['bundledTree', 'wavingTree'], 77, 248, 1.04],
      [OUTDOOR.animals, 160, 254, 0.84],
    ],
  },
  medium: {
    horizonY: 132,
    slots: [
      [SKY.day, 30, 28, 1],
      [SKY.clouds, 152, 30, 1.1],
      [OUTDOOR.trees, 27, 174, 0.85],
      [OUTDOOR.trees, 165, 170, 0.78],
      [['bundledTree', 'wavingTree'], 94, 236, 0.88],
      [OUTDOOR.animals, 23, 254, 0.76],
      [OUTDOOR.animals, 162, 254, 0.78],
      [OUTDOOR.undergrowth, 126, 255, 0.7],
    ],
  },
  detailed: {
    horizonY: 106,
    slots: [
      [SKY.day, 162, 24, 0.85],
      [SKY.clouds, 96, 22, 0.9],
      [['snowflake', 'cloud'], 26, 22, 0.62],
      [['snowflake'], 126, 46, 0.5],
      [OUTDOOR.trees, 21, 119, 0.61],
      [OUTDOOR.trees, 123, 123, 0.6],
      [OUTDOOR.trees, 168, 138, 0.64],
      [['reindeer'], 147, 207, 0.81, { isFlipped: true }],
      [['bundledTree', 'wavingTree'], 65, 226, 0.77],
      [OUTDOOR.animals, 20, 255, 0.61],
      [OUTDOOR.undergrowth, 60, 255, 0.68],
      [OUTDOOR.animals, 107, 255, 0.61],
      [OUTDOOR.undergrowth, 136, 237, 0.61],
      [OUTDOOR.animals, 166, 255, 0.64],
    ],
  },
};

const TOWN_SQUARE: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 150,
    slots: [
      [SKY.night, 28, 30, 1.05],
      [OUTDOOR.towers, 157, 167, 1],
      [['pottedTree', 'bundledTree'], 77, 251, 1.04],
      [OUTDOOR.neighbors, 162, 254, 0.83],
    ],
  },
  medium: {
    horizonY: 138,
    slots: [
      [SKY.night, 28, 28, 1],
      [SKY.nightClouds, 150, 26, 1.05],
      [OUTDOOR.houses, 33, 146, 0.74],
      [OUTDOOR.towers, 160, 150, 0.89],
      [OUTDOOR.posts, 168, 239, 0.84],
      [['pottedTree', 'bundledTree'], 96, 235, 0.85],
      [OUTDOOR.neighbors, 24, 255, 0.69],
      [['gift', 'bird'], 141, 255, 0.64],
    ],
  },
  detailed: {
    horizonY: 112,
    slots: [
      [['stringLights', 'bunting'], 95, 3, 1],
      [SKY.night, 112, 56, 0.66],
      [SKY.sparkles, 65, 51, 0.5],
      [OUTDOOR.towers, 24, 124, 0.7],
      [OUTDOOR.trees, 59, 120, 0.5],
      [OUTDOOR.houses, 155, 124, 0.76],
      [SKY.sparkles, 160, 48, 0.44],
      [OUTDOOR.posts, 21, 206, 0.72],
      [['littleSnowman', 'penguin'], 165, 192, 0.72],
      [['pottedTree', 'bundledTree'], 98, 234, 0.76],
      [OUTDOOR.neighbors, 23, 254, 0.64],
      [INDOOR.gifts, 58, 255, 0.54],
      [OUTDOOR.smallThings, 131, 254, 0.62],
      [OUTDOOR.neighbors, 166, 253, 0.66],
    ],
  },
};

const PLAYROOM: Scene = {
  backdrop: 'room',
  simple: {
    horizonY: 196,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [['wavingTree', 'pottedTree'], 95, 240, 1],
      [INDOOR.toys, 29, 254, 0.9],
      [INDOOR.pets, 162, 254, 0.83],
    ],
  },
  medium: {
    horizonY: 182,
    slots: [
      [INDOOR.ornaments, 22, 30, 0.9],
      [INDOOR.ornaments, 102, 34, 0.9],
      [INDOOR.wallDecor, 156, 32, 0.85],
      [INDOOR.tallFurniture, 155, 196, 0.92],
      [['wavingTree', 'pottedTree'], 67, 234, 0.86],
      [INDOOR.toys, 24, 255, 0.72],
      [INDOOR.toys, 119, 253, 0.76],
      [INDOOR.pets, 163, 254, 0.8],
    ],
  },
  detailed: {
    horizonY: 140,
    slots: [
      [INDOOR.ornaments, 80, 24, 0.75],
      [INDOOR.ornaments, 114, 38, 0.75],
      [INDOOR.shelves, 34, 50, 0.8],
      [INDOOR.wallDecor, 160, 24, 0.62],
      [['armchair', 'bookcase'], 29, 154, 0.62],
      [INDOOR.tallFurniture, 164, 156, 0.67],
      [INDOOR.rugs, 98, 210, 0.89],
      [['wavingTree', 'pottedTree'], 98, 213, 0.74],
      [INDOOR.smallToys, 24, 192, 0.7],
      [INDOOR.gifts, 168, 202, 0.64],
      [INDOOR.pets, 22, 250, 0.68],
      [INDOOR.toys, 62, 255, 0.52],
      [INDOOR.smallToys, 122, 254, 0.66],
      [INDOOR.toys, 165, 253, 0.7],
    ],
  },
};

export const TREE_SCENES = [PARLOR, FOREST, TOWN_SQUARE, PLAYROOM];
