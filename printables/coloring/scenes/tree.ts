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
      [INDOOR.rugs, 95, 238, 1],
      [['pottedTree', 'wavingTree'], 95, 239, 0.88],
      [INDOOR.gifts, 22, 237, 0.78],
      [INDOOR.smallToys, 50, 254, 0.78],
      [INDOOR.pets, 163, 254, 0.79],
    ],
  },
  detailed: {
    horizonY: 170,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 30, 64, 0.74],
      [['wreath', 'picture'], 153, 60, 0.9],
      [INDOOR.ornaments, 95, 61, 0.78],
      [['fireplace'], 146, 178, 0.93],
      [INDOOR.rugs, 64, 230, 0.95],
      [['pottedTree', 'wavingTree'], 62, 232, 0.78],
      [INDOOR.pets, 132, 224, 0.68],
      [INDOOR.gifts, 170, 218, 0.68],
      [['gift'], 19, 254, 0.66],
      [INDOOR.smallToys, 54, 255, 0.62],
      [INDOOR.toys, 102, 255, 0.66],
      [INDOOR.smallToys, 133, 255, 0.62],
      [INDOOR.toys, 166, 255, 0.64],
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
      [OUTDOOR.trees, 21, 135, 0.62],
      [OUTDOOR.trees, 120, 129, 0.6],
      [OUTDOOR.trees, 169, 140, 0.64],
      [['reindeer'], 147, 206, 0.82, { isFlipped: true }],
      [['bundledTree', 'wavingTree'], 64, 227, 0.78],
      [OUTDOOR.animals, 21, 255, 0.64],
      [OUTDOOR.undergrowth, 60, 255, 0.68],
      [OUTDOOR.animals, 106, 255, 0.62],
      [OUTDOOR.undergrowth, 137, 241, 0.62],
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
      [OUTDOOR.houses, 35, 147, 0.78],
      [OUTDOOR.towers, 160, 151, 0.9],
      [OUTDOOR.posts, 168, 240, 0.85],
      [['pottedTree', 'bundledTree'], 93, 243, 0.86],
      [OUTDOOR.neighbors, 25, 255, 0.72],
      [['gift', 'bird'], 139, 255, 0.68],
    ],
  },
  detailed: {
    horizonY: 118,
    slots: [
      [['stringLights', 'bunting'], 95, 3, 1],
      [SKY.night, 130, 55, 0.7],
      [SKY.sparkles, 60, 51, 0.55],
      [OUTDOOR.towers, 26, 129, 0.76],
      [OUTDOOR.houses, 63, 126, 0.64],
      [OUTDOOR.houses, 129, 127, 0.64],
      [OUTDOOR.towers, 165, 131, 0.72],
      [OUTDOOR.posts, 20, 208, 0.76],
      [['littleSnowman', 'penguin'], 165, 200, 0.72],
      [['pottedTree', 'bundledTree'], 96, 239, 0.76],
      [OUTDOOR.neighbors, 23, 255, 0.64],
      [INDOOR.gifts, 57, 255, 0.6],
      [OUTDOOR.smallThings, 133, 254, 0.68],
      [OUTDOOR.neighbors, 166, 253, 0.68],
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
    horizonY: 168,
    slots: [
      [INDOOR.ornaments, 78, 24, 0.75],
      [INDOOR.ornaments, 112, 38, 0.75],
      [INDOOR.shelves, 34, 56, 0.8],
      [INDOOR.wallDecor, 160, 28, 0.75],
      [['armchair', 'bookcase'], 34, 178, 0.72],
      [INDOOR.tallFurniture, 159, 179, 0.81],
      [INDOOR.rugs, 95, 224, 0.92],
      [['wavingTree', 'pottedTree'], 96, 225, 0.76],
      [INDOOR.smallToys, 22, 208, 0.7],
      [INDOOR.gifts, 168, 217, 0.64],
      [INDOOR.toys, 23, 254, 0.7],
      [INDOOR.pets, 58, 255, 0.62],
      [INDOOR.toys, 134, 255, 0.66],
      [INDOOR.toys, 169, 255, 0.62],
    ],
  },
};

export const TREE_SCENES = [PARLOR, FOREST, TOWN_SQUARE, PLAYROOM];
