import type { Scene } from '../scene';
import { OUTDOOR, SKY } from './candidates';

const HILLSIDE: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 108,
    slots: [
      [SKY.day, 157, 28, 0.95],
      [OUTDOOR.houses, 155, 120, 0.8],
      [['wavingSnowman', 'snowmanWithBroom'], 80, 251, 1.04, { isFlipped: true }],
      [OUTDOOR.neighbors, 163, 253, 0.8],
    ],
  },
  medium: {
    horizonY: 112,
    slots: [
      [SKY.day, 29, 28, 1],
      [SKY.clouds, 104, 24, 1],
      [OUTDOOR.towers, 164, 120, 0.76],
      [OUTDOOR.houses, 119, 122, 0.68],
      [OUTDOOR.houses, 155, 196, 0.78],
      [['wavingSnowman', 'snowmanWithBroom'], 62, 249, 0.85],
      [OUTDOOR.smallThings, 128, 254, 0.76],
      [OUTDOOR.neighbors, 164, 255, 0.74],
    ],
  },
  detailed: {
    horizonY: 102,
    slots: [
      [SKY.day, 26, 24, 0.8],
      [SKY.clouds, 100, 17, 0.72],
      [['snowflake', 'cloud'], 166, 20, 0.6],
      [SKY.clouds, 62, 58, 0.66],
      [OUTDOOR.towers, 21, 116, 0.6],
      [OUTDOOR.towers, 114, 112, 0.7],
      [OUTDOOR.houses, 160, 110, 0.64],
      [OUTDOOR.trees, 117, 156, 0.48],
      [OUTDOOR.houses, 159, 174, 0.68],
      [['wavingSnowman', 'snowmanWithBroom'], 62, 249, 0.78, { isFlipped: true }],
      [OUTDOOR.posts, 130, 238, 0.6],
      [OUTDOOR.wideThings, 167, 204, 0.62],
      [OUTDOOR.neighbors, 166, 254, 0.62],
      [OUTDOOR.smallThings, 112, 255, 0.52],
    ],
  },
};

const MAIN_STREET: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 104,
    slots: [
      [OUTDOOR.towers, 27, 114, 0.84],
      [OUTDOOR.towers, 163, 114, 0.84],
      [SKY.clouds, 95, 21, 0.85],
      [['wavingSnowman'], 95, 252, 1.04],
    ],
  },
  medium: {
    horizonY: 128,
    slots: [
      [['stringLights', 'bunting'], 95, 3, 1],
      [OUTDOOR.towers, 30, 140, 0.9],
      [OUTDOOR.houses, 154, 136, 0.8],
      [SKY.sparkles, 150, 52, 0.65],
      [OUTDOOR.posts, 21, 235, 0.78],
      [['wavingSnowman', 'snowmanWithBroom'], 92, 252, 0.83],
      [OUTDOOR.neighbors, 166, 254, 0.69],
      [OUTDOOR.smallThings, 34, 255, 0.64],
    ],
  },
  detailed: {
    horizonY: 104,
    slots: [
      [SKY.night, 96, 24, 0.8],
      [SKY.sparkles, 22, 20, 0.56],
      [SKY.nightClouds, 158, 19, 0.74],
      [OUTDOOR.trees, 17, 111, 0.48],
      [OUTDOOR.towers, 47, 110, 0.68],
      [OUTDOOR.towers, 139, 113, 0.68],
      [OUTDOOR.trees, 173, 110, 0.48],
      [OUTDOOR.houses, 29, 161, 0.6],
      [OUTDOOR.houses, 163, 161, 0.58],
      [['wavingSnowman', 'snowmanWithBroom'], 89, 249, 0.74],
      [OUTDOOR.posts, 20, 238, 0.68],
      [OUTDOOR.wideThings, 167, 203, 0.6],
      [OUTDOOR.smallThings, 40, 255, 0.55],
      [OUTDOOR.neighbors, 166, 254, 0.64],
    ],
  },
};

const COZY_HOME: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 150,
    slots: [
      [SKY.day, 29, 28, 1],
      [OUTDOOR.trees, 162, 170, 0.9],
      [['smilingHouse'], 73, 246, 1.02],
      [['littleSnowman', 'penguin', 'puppy'], 161, 253, 0.88],
    ],
  },
  medium: {
    horizonY: 132,
    slots: [
      [SKY.day, 29, 28, 1],
      [SKY.clouds, 154, 26, 1],
      [OUTDOOR.towers, 25, 147, 0.73],
      [OUTDOOR.trees, 164, 146, 0.81],
      [['smilingHouse'], 95, 235, 0.86],
      [['littleSnowman', 'penguin'], 26, 253, 0.76],
      [OUTDOOR.posts, 169, 235, 0.8],
      [OUTDOOR.smallThings, 145, 255, 0.66],
    ],
  },
  detailed: {
    horizonY: 102,
    slots: [
      [SKY.night, 24, 24, 0.85],
      [SKY.nightClouds, 92, 22, 0.9],
      [SKY.sparkles, 166, 18, 0.55],
      [SKY.sparkles, 130, 40, 0.45],
      [OUTDOOR.trees, 22, 112, 0.66],
      [OUTDOOR.houses, 121, 115, 0.64],
      [OUTDOOR.towers, 164, 120, 0.76],
      [OUTDOOR.trees, 126, 176, 0.62],
      [['smilingHouse'], 60, 228, 0.76],
      [OUTDOOR.posts, 170, 204, 0.76],
      [['littleSnowman'], 130, 240, 0.8],
      [OUTDOOR.wideThings, 26, 255, 0.7],
      [OUTDOOR.smallThings, 94, 255, 0.68],
      [OUTDOOR.neighbors, 167, 255, 0.64],
    ],
  },
};

const MOUNTAIN_VILLAGE: Scene = {
  backdrop: 'mountains',
  simple: {
    horizonY: 60,
    slots: [
      [OUTDOOR.homes, 124, 88, 0.7],
      [OUTDOOR.towers, 162, 174, 0.8],
      [['wavingSnowman', 'smilingHouse'], 67, 251, 0.9, { isFlipped: true }],
      [OUTDOOR.houses, 153, 252, 0.8],
    ],
  },
  medium: {
    horizonY: 104,
    slots: [
      [SKY.night, 96, 25, 0.9],
      [SKY.sparkles, 26, 22, 0.65],
      [SKY.nightClouds, 158, 22, 0.85],
      [OUTDOOR.homes, 30, 142, 0.68],
      [OUTDOOR.homes, 160, 142, 0.68],
      [['wavingSnowman'], 95, 249, 0.85],
      [OUTDOOR.trees, 25, 250, 0.76],
      [OUTDOOR.animals, 166, 253, 0.7],
    ],
  },
  detailed: {
    horizonY: 88,
    slots: [
      [SKY.night, 96, 20, 0.7],
      [SKY.sparkles, 60, 20, 0.48],
      [SKY.nightClouds, 156, 16, 0.72],
      [SKY.sparkles, 16, 16, 0.45],
      [OUTDOOR.houses, 30, 130, 0.66],
      [OUTDOOR.trees, 64, 114, 0.45],
      [OUTDOOR.trees, 135, 117, 0.5],
      [OUTDOOR.towers, 165, 141, 0.72],
      [OUTDOOR.houses, 161, 211, 0.64],
      [OUTDOOR.trees, 24, 204, 0.74],
      [['wavingSnowman', 'smilingHouse'], 91, 247, 0.74],
      [OUTDOOR.animals, 24, 254, 0.66],
      [OUTDOOR.smallThings, 141, 255, 0.58],
      [OUTDOOR.animals, 168, 254, 0.58],
    ],
  },
};

export const SNOW_VILLAGE_SCENES = [HILLSIDE, MAIN_STREET, COZY_HOME, MOUNTAIN_VILLAGE];
