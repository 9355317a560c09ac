import type { Scene } from '../scene';
import { OUTDOOR, SKY } from './candidates';

const HILLSIDE: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 122,
    slots: [
      [SKY.day, 159, 28, 1],
      [OUTDOOR.houses, 155, 134, 0.85],
      [['wavingSnowman', 'snowmanWithBroom'], 75, 251, 1.04],
      [OUTDOOR.neighbors, 161, 253, 0.85],
    ],
  },
  medium: {
    horizonY: 112,
    slots: [
      [SKY.day, 28, 28, 1],
      [SKY.clouds, 104, 24, 1],
      [OUTDOOR.towers, 168, 120, 0.78],
      [OUTDOOR.houses, 122, 122, 0.68],
      [OUTDOOR.houses, 156, 196, 0.78],
      [['wavingSnowman', 'snowmanWithBroom'], 63, 249, 0.85],
      [OUTDOOR.smallThings, 126, 254, 0.78],
      [OUTDOOR.neighbors, 164, 254, 0.76],
    ],
  },
  detailed: {
    horizonY: 92,
    slots: [
      [SKY.day, 26, 22, 0.8],
      [SKY.clouds, 100, 16, 0.72],
      [['snowflake', 'cloud'], 168, 16, 0.55],
      [OUTDOOR.trees, 20, 106, 0.62],
      [OUTDOOR.houses, 62, 100, 0.64],
      [OUTDOOR.towers, 112, 106, 0.68],
      [OUTDOOR.houses, 160, 108, 0.68],
      [OUTDOOR.trees, 122, 168, 0.56],
      [OUTDOOR.houses, 160, 184, 0.72],
      [['wavingSnowman', 'snowmanWithBroom'], 60, 248, 0.75],
      [OUTDOOR.posts, 124, 238, 0.7],
      [OUTDOOR.wideThings, 164, 212, 0.66],
      [OUTDOOR.neighbors, 167, 255, 0.62],
      [OUTDOOR.smallThings, 136, 256, 0.58],
    ],
  },
};

const MAIN_STREET: Scene = {
  backdrop: 'street',
  simple: {
    horizonY: 136,
    slots: [
      [OUTDOOR.towers, 26, 146, 1],
      [OUTDOOR.towers, 164, 146, 1],
      [SKY.sparkles, 134, 22, 0.75],
      [['wavingSnowman', 'snowmanWithBroom'], 95, 252, 1.04],
    ],
  },
  medium: {
    horizonY: 128,
    slots: [
      [['stringLights', 'bunting'], 95, 3, 1],
      [OUTDOOR.towers, 26, 140, 0.9],
      [OUTDOOR.houses, 156, 138, 0.8],
      [SKY.sparkles, 150, 52, 0.65],
      [OUTDOOR.posts, 18, 236, 0.8],
      [['wavingSnowman', 'snowmanWithBroom'], 95, 249, 0.85],
      [OUTDOOR.neighbors, 166, 253, 0.74],
      [OUTDOOR.smallThings, 40, 256, 0.66],
    ],
  },
  detailed: {
    horizonY: 106,
    slots: [
      [SKY.night, 96, 22, 0.78],
      [SKY.sparkles, 56, 20, 0.5],
      [SKY.nightClouds, 146, 18, 0.74],
      [OUTDOOR.towers, 21, 118, 0.78],
      [OUTDOOR.houses, 64, 112, 0.66],
      [OUTDOOR.houses, 128, 114, 0.66],
      [OUTDOOR.towers, 170, 120, 0.76],
      [OUTDOOR.posts, 20, 206, 0.78],
      [OUTDOOR.trees, 168, 192, 0.76],
      [['wavingSnowman', 'snowmanWithBroom'], 95, 248, 0.74],
      [OUTDOOR.wideThings, 164, 212, 0.64],
      [OUTDOOR.neighbors, 24, 254, 0.68],
      [OUTDOOR.smallThings, 50, 256, 0.55],
      [OUTDOOR.neighbors, 162, 255, 0.64],
    ],
  },
};

const COZY_HOME: Scene = {
  backdrop: 'hills',
  simple: {
    horizonY: 178,
    slots: [
      [SKY.day, 28, 28, 1],
      [OUTDOOR.trees, 163, 196, 1.2],
      [['smilingHouse'], 76, 246, 1.02],
      [['littleSnowman', 'penguin', 'puppy'], 161, 253, 0.88],
    ],
  },
  medium: {
    horizonY: 132,
    slots: [
      [SKY.day, 28, 28, 1],
      [SKY.clouds, 154, 26, 1],
      [OUTDOOR.towers, 22, 146, 0.75],
      [OUTDOOR.trees, 168, 148, 0.85],
      [['smilingHouse'], 95, 236, 0.86],
      [['littleSnowman', 'penguin'], 25, 250, 0.8],
      [OUTDOOR.posts, 168, 238, 0.8],
      [OUTDOOR.smallThings, 142, 256, 0.66],
    ],
  },
  detailed: {
    horizonY: 102,
    slots: [
      [SKY.night, 24, 24, 0.85],
      [SKY.nightClouds, 92, 22, 0.9],
      [SKY.sparkles, 166, 18, 0.55],
      [SKY.sparkles, 130, 40, 0.45],
      [OUTDOOR.trees, 16, 116, 0.66],
      [OUTDOOR.houses, 122, 114, 0.64],
      [OUTDOOR.towers, 168, 120, 0.76],
      [OUTDOOR.trees, 126, 176, 0.62],
      [['smilingHouse'], 60, 228, 0.76],
      [OUTDOOR.posts, 170, 204, 0.76],
      [['littleSnowman'], 130, 240, 0.8],
      [OUTDOOR.wideThings, 26, 256, 0.7],
      [OUTDOOR.smallThings, 94, 256, 0.68],
      [OUTDOOR.neighbors, 168, 255, 0.64],
    ],
  },
};

const MOUNTAIN_VILLAGE: Scene = {
  backdrop: 'mountains',
  simple: {
    horizonY: 128,
    slots: [
      [SKY.night, 161, 28, 1.05],
      [OUTDOOR.homes, 158, 178, 0.8],
      [['wavingSnowman', 'smilingHouse'], 75, 249, 1.02],
      [OUTDOOR.wideThings, 160, 250, 0.9],
    ],
  },
  medium: {
    horizonY: 108,
    slots: [
      [SKY.night, 96, 26, 0.95],
      [SKY.sparkles, 26, 22, 0.65],
      [SKY.nightClouds, 158, 24, 0.85],
      [OUTDOOR.homes, 30, 148, 0.7],
      [OUTDOOR.homes, 161, 148, 0.7],
      [['wavingSnowman', 'smilingHouse'], 95, 247, 0.85],
      [OUTDOOR.trees, 22, 248, 0.8],
      [OUTDOOR.animals, 166, 253, 0.74],
    ],
  },
  detailed: {
    horizonY: 88,
    slots: [
      [SKY.night, 96, 20, 0.72],
      [SKY.sparkles, 60, 20, 0.48],
      [SKY.nightClouds, 156, 16, 0.74],
      [SKY.sparkles, 16, 16, 0.45],
      [OUTDOOR.houses, 30, 130, 0.66],
      [OUTDOOR.trees, 62, 116, 0.45],
      [OUTDOOR.trees, 134, 118, 0.5],
      [OUTDOOR.towers, 166, 142, 0.72],
      [OUTDOOR.houses, 162, 210, 0.64],
      [OUTDOOR.trees, 22, 204, 0.74],
      [['wavingSnowman', 'smilingHouse'], 92, 247, 0.74],
      [OUTDOOR.animals, 24, 254, 0.66],
      [OUTDOOR.smallThings, 140, 256, 0.58],
      [OUTDOOR.animals, 169, 255, 0.6],
    ],
  },
};

export const SNOW_VILLAGE_SCENES = [HILLSIDE, MAIN_STREET, COZY_HOME, MOUNTAIN_VILLAGE];
