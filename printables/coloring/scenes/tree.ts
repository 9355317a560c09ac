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
      [INDOOR.gifts, 162, 253, 0.9],
    ],
  },
  medium: {
    horizonY: 196,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 36, 74, 0.85],
      [INDOOR.wallDecor, 156, 70, 1],
      [INDOOR.rugs, 95, 238, 1],
      [['pottedTree', 'wavingTree'], 95, 240, 0.88],
      [INDOOR.gifts, 24, 240, 0.8],
      [INDOOR.smallToys, 52, 255, 0.8],
      [INDOOR.pets, 162, 253, 0.85],
    ],
  },
  detailed: {
    horizonY: 170,
    slots: [
      [INDOOR.garlands, 95, 4, 1],
      [INDOOR.windows, 34, 66, 0.8],
      [['wreath', 'picture'], 152, 60, 0.9],
      [INDOOR.ornaments, 96, 56, 0.8],
      [['fireplace'], 146, 178, 0.95],
      [INDOOR.rugs, 64, 230, 0.95],
      [['pottedTree', 'wavingTree'], 62, 232, 0.78],
      [INDOOR.pets, 134, 222, 0.68],
      [INDOOR.gifts, 170, 218, 0.68],
      [['gift'], 22, 248, 0.68],
      [INDOOR.smallToys, 54, 255, 0.62],
      [INDOOR.toys, 94, 255, 0.68],
      [INDOOR.smallToys, 132, 255, 0.62],
      [INDOOR.toys, 166, 255, 0.66],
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
      [['bundledTree', 'wavingTree'], 78, 248, 1.04],
      [OUTDOOR.animals, 160, 253, 0.9],
    ],
  },
  medium: {
    horizonY: 132,
    slots: [
      [SKY.day, 30, 28, 1],
      [SKY.clouds, 152, 30, 1.1],
      [OUTDOOR.trees, 24, 172, 0.85],
      [OUTDOOR.trees, 166, 168, 0.8],
      [['bundledTree', 'wavingTree'], 95, 238, 0.88],
      [OUTDOOR.animals, 28, 252, 0.8],
      [OUTDOOR.animals, 162, 252, 0.8],
      [OUTDOOR.undergrowth, 122, 256, 0.72],
    ],
  },
  detailed: {
    horizonY: 106,
    slots: [
      [SKY.day, 162, 24, 0.85],
      [SKY.clouds, 96, 22, 0.9],
      [['snowflake', 'cloud'], 26, 22, 0.62],
      [['snowflake'], 126, 46, 0.5],
      [OUTDOOR.trees, 18, 140, 0.62],
      [OUTDOOR.trees, 116, 136, 0.6],
      [OUTDOOR.trees, 172, 140, 0.66],
      [['reindeer'], 148, 204, 0.82, { isFlipped: true }],
      [['bundledTree', 'wavingTree'], 64, 228, 0.78],
      [OUTDOOR.animals, 24, 254, 0.66],
      [OUTDOOR.undergrowth, 60, 256, 0.68],
      [OUTDOOR.animals, 108, 254, 0.66],
      [OUTDOOR.undergrowth, 138, 244, 0.62],
      [OUTDOOR.animals, 167, 254, 0.66],
    ],
  },
};

const TOWN_SQUARE: Scene = {
  backdrop: 'street',
  simple: {
    horizonY: 150,
    slots: [
      [SKY.night, 28, 30, 1.05],
      [OUTDOOR.towers, 160, 166, 1],
      [['pottedTree', 'bundledTree'], 78, 251, 1.04],
      [OUTDOOR.neighbors, 162, 253, 0.85],
    ],
  },
  medium: {
    horizonY: 138,
    slots: [
      [SKY.night, 28, 28, 1],
      [SKY.nightClouds, 150, 26, 1.05],
      [OUTDOOR.houses, 34, 150, 0.8],
      [OUTDOOR.towers, 162, 152, 0.9],
      [OUTDOOR.posts, 170, 238, 0.85],
      [['pottedTree', 'bundledTree'], 92, 244, 0.86],
      [OUTDOOR.neighbors, 26, 253, 0.76],
      [['gift', 'bird'], 138, 255, 0.72],
    ],
  },
  detailed: {
    horizonY: 118,
    slots: [
      [['stringLights', 'bunting'], 95, 3, 1],
      [SKY.night, 128, 52, 0.7],
      [SKY.sparkles, 62, 50, 0.55],
      [OUTDOOR.towers, 22, 130, 0.8],
      [OUTDOOR.houses, 62, 126, 0.66],
      [OUTDOOR.houses, 132, 128, 0.66],
      [OUTDOOR.towers, 170, 132, 0.76],
      [OUTDOOR.posts, 20, 212, 0.76],
      [['littleSnowman', 'penguin'], 166, 200, 0.72],
      [['pottedTree', 'bundledTree'], 95, 240, 0.76],
      [OUTDOOR.neighbors, 24, 255, 0.66],
      [INDOOR.gifts, 58, 254, 0.64],
      [OUTDOOR.smallThings, 132, 255, 0.68],
      [OUTDOOR.neighbors, 166, 254, 0.68],
    ],
  },
};

const PLAYROOM: Scene = {
  backdrop: 'room',
  simple: {
    horizonY: 196,
    slots: [
      [INDOOR.garlands, 95, 3, 1],
      [['wavingTree', 'pottedTree'], 95, 242, 1],
      [INDOOR.toys, 30, 253, 0.9],
      [INDOOR.pets, 161, 253, 0.85],
    ],
  },
  medium: {
    horizonY: 182,
    slots: [
      [INDOOR.ornaments, 22, 30, 0.9],
      [INDOOR.ornaments, 102, 34, 0.9],
      [INDOOR.wallDecor, 156, 32, 0.85],
      [INDOOR.tallFurniture, 158, 196, 0.92],
      [['wavingTree', 'pottedTree'], 66, 234, 0.86],
      [INDOOR.toys, 26, 255, 0.74],
      [INDOOR.toys, 118, 254, 0.76],
      [INDOOR.pets, 164, 254, 0.8],
    ],
  },
  detailed: {
    horizonY: 168,
    slots: [
      [INDOOR.ornaments, 78, 24, 0.75],
      [INDOOR.ornaments, 112, 38, 0.75],
      [INDOOR.shelves, 34, 56, 0.8],
      [INDOOR.wallDecor, 160, 28, 0.75],
      [['armchair', 'bookcase'], 32, 178, 0.76],
      [INDOOR.tallFurniture, 164, 180, 0.85],
      [INDOOR.rugs, 95, 224, 0.92],
      [['wavingTree', 'pottedTree'], 96, 226, 0.76],
      [INDOOR.smallToys, 22, 208, 0.7],
      [INDOOR.gifts, 168, 218, 0.64],
      [INDOOR.toys, 22, 254, 0.7],
      [INDOOR.pets, 60, 255, 0.64],
      [INDOOR.toys, 130, 255, 0.68],
      [INDOOR.toys, 168, 255, 0.62],
    ],
  },
};

export const TREE_SCENES = [PARLOR, FOREST, TOWN_SQUARE, PLAYROOM];
